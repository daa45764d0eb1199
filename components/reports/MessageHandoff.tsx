import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/RuntimeContext';
import { useCopy } from '../../hooks/useCopy';
import { createMailtoUrl, isTooLongForMailto } from '../../model/drafts/mailto';
import type { ReportMessage } from '../../model/report';
import { Column } from '../../theme/layout';
import { Button } from '../common/Button';
import { Notice, ResultMessage } from '../common/ResultMessage';

interface MessageHandoffProps {
  message: ReportMessage;
  formUrl: string | undefined;
}

/** Hands a message to the mail app, the clipboard or a support form. It sends nothing. */
export function MessageHandoff({
  message,
  formUrl,
}: MessageHandoffProps): ReactElement {
  const navigation = useNavigation();
  const { isCopied, copyText } = useCopy();
  const copyBody = (): void => copyText(message.body);
  const isEmail = message.deliveryMethod === 'email';

  function openForm(url: string): void {
    copyBody();
    navigation.navigate('Browser', { url });
  }

  return (
    <Column $gap="sm">
      {isEmail && <MailAppButton message={message} onCopyBody={copyBody} />}
      {!isEmail && formUrl ? (
        <Button
          variant="filled"
          icon="open-in-new"
          label="Copy and open the form"
          onPress={() => openForm(formUrl)}
        />
      ) : null}
      <Button
        variant={isEmail || formUrl ? 'subtle' : 'filled'}
        icon={isCopied ? 'check-circle' : 'content-copy'}
        label={isCopied ? 'Copied' : 'Copy'}
        onPress={copyBody}
      />
    </Column>
  );
}

function MailAppButton({
  message,
  onCopyBody,
}: {
  message: ReportMessage;
  onCopyBody(): void;
}): ReactElement {
  const { linkOpener } = useServices();
  const mailLaunch = useMutation({
    mutationFn: (mail: ReportMessage) =>
      linkOpener.openUrl(createMailtoUrl(mail)),
  });
  const isTooLong = isTooLongForMailto(message);

  function openMailApp(): void {
    if (isTooLong) {
      onCopyBody();
    }
    mailLaunch.mutate(isTooLong ? { ...message, body: '' } : message);
  }

  return (
    <>
      {isTooLong && (
        <Notice
          tone="neutral"
          title="This message is too long to fill in for you."
          detail="We'll copy it and open an email with the address and subject. Paste it in before you send."
        />
      )}
      <Button
        variant="filled"
        icon="email-outline"
        label="Open in mail app"
        onPress={openMailApp}
      />
      {mailLaunch.isError && (
        <ResultMessage
          tone="danger"
          title="Couldn't open a mail app on this phone."
          detail="Nothing was sent. Tap Copy and paste the message into your email."
        />
      )}
    </>
  );
}
