import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { formatSignInError, SIGN_OUT_MESSAGES } from '../../formatters/signIn';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useOpenSignUp,
  usePasskeySignIn,
  useRequestCode,
} from '../../hooks/useSignIn';
import { isEmailAddress } from '../../model/email';
import type { AuthScreenProps } from '../../navigation/routes';
import { hasErrorCode } from '../../services/api/ApiError';
import { CenteredRow } from '../../theme/layout';
import { Caption } from '../../theme/typography';
import { Button } from '../common/Button';
import { ResultMessage, WriteError } from '../common/ResultMessage';
import { ScrollContent } from '../common/ScrollContent';
import { TextLink } from '../common/TextLink';
import { TextField } from '../fields/TextField';
import { ScreenContainer } from '../layout/ScreenContainer';
import { BrandHeader } from './BrandHeader';
import { OfflineNotice } from './OfflineNotice';

export function SignInScreen({
  navigation,
}: AuthScreenProps<'SignIn'>): ReactElement {
  const { services, sessionManager } = useRuntime();
  const signOutMessage = useStore(
    sessionManager.store,
    ({ signOutReason }) => signOutReason && SIGN_OUT_MESSAGES[signOutReason],
  );
  const isOnline = useIsOnline();
  const codeRequest = useRequestCode();
  const passkeySignIn = usePasskeySignIn();
  const signUp = useOpenSignUp();
  const [emailText, setEmailText] = useState('');
  const [emailError, setEmailError] = useState<string>();
  const isAccountUnknown = hasErrorCode(codeRequest.error, 'account_not_found');

  function changeEmail(text: string): void {
    setEmailText(text);
    setEmailError(undefined);
    codeRequest.reset();
  }

  function requestCode(): void {
    const email = emailText.trim();
    if (!isEmailAddress(email)) {
      setEmailError('Enter your email address, like you@example.com.');
    } else if (isOnline) {
      codeRequest.mutate(email, {
        onSuccess: () => navigation.navigate('CodeEntry', { email }),
      });
    }
  }

  return (
    <ScreenContainer>
      <ScrollContent>
        <BrandHeader />
        {!isOnline && <OfflineNotice />}
        {signOutMessage && <ResultMessage tone="neutral" {...signOutMessage} />}
        <TextField
          label="Email"
          icon="email-outline"
          placeholder="you@example.com"
          value={emailText}
          error={emailError}
          onChangeText={changeEmail}
          onSubmitEditing={requestCode}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
        {codeRequest.error && (
          <ResultMessage
            tone="danger"
            {...formatSignInError('send the code', codeRequest.error)}
            actions={
              isAccountUnknown
                ? [
                    {
                      label: 'Open in browser',
                      icon: 'open-in-new',
                      onPress: signUp.mutate,
                    },
                  ]
                : undefined
            }
          />
        )}
        <Button
          variant="filled"
          label="Email me a code"
          isDisabled={!isOnline}
          isBusy={codeRequest.isPending}
          onPress={requestCode}
        />
        {services.passkeys.isSupported() && (
          <Button
            icon="key-variant"
            label="Use a passkey"
            isDisabled={!isOnline}
            isBusy={passkeySignIn.isPending}
            onPress={passkeySignIn.mutate}
          />
        )}
        {passkeySignIn.error && (
          <ResultMessage
            tone="danger"
            {...formatSignInError(
              'sign in with a passkey',
              passkeySignIn.error,
            )}
          />
        )}
        <WriteError action="open the website" error={signUp.error} />
        <CenteredRow $gap="xs">
          <Caption>New here?</Caption>
          <TextLink
            label="Create an account on the website"
            onPress={signUp.mutate}
          />
        </CenteredRow>
      </ScrollContent>
    </ScreenContainer>
  );
}
