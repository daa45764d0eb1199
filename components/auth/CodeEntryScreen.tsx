import { useState, type ReactElement } from 'react';
import { formatSignInError } from '../../formatters/signIn';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSecondsUntil } from '../../hooks/useSecondsUntil';
import { useRequestCode, useVerifyCode } from '../../hooks/useSignIn';
import { CODE_DIGIT_COUNT } from '../../model/signInCode';
import type { AuthScreenProps } from '../../navigation/routes';
import { getErrorBody } from '../../services/api/ApiError';
import { Column } from '../../theme/layout';
import { Body, Heading } from '../../theme/typography';
import { Button } from '../common/Button';
import { ResultMessage } from '../common/ResultMessage';
import { ScrollContent } from '../common/ScrollContent';
import { BackButton } from '../layout/BackButton';
import { HeaderBar, ScreenContainer } from '../layout/ScreenContainer';
import { CodeInput } from './CodeInput';
import { OfflineNotice } from './OfflineNotice';

/** A longer wait is only stated as a time, in the error message. */
const MAX_COUNTDOWN_SECONDS = 120;

export function CodeEntryScreen({
  route,
}: AuthScreenProps<'CodeEntry'>): ReactElement {
  const { email } = route.params;
  const isOnline = useIsOnline();
  const verification = useVerifyCode(email);
  const codeRequest = useRequestCode();
  const [code, setCode] = useState('');
  const nextAllowedAt = getErrorBody(verification.error)?.nextAllowedAt;
  const waitSeconds = useSecondsUntil(nextAllowedAt);
  const isLocked = waitSeconds > 0;
  const hasLockEnded = nextAllowedAt !== undefined && !isLocked;
  const hasError = verification.isError && !hasLockEnded;
  const canVerify = isOnline && !isLocked && !verification.isPending;

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (!canVerify) {
      return;
    }
    verification.reset();
    if (nextCode.length === CODE_DIGIT_COUNT) {
      codeRequest.reset();
      verification.mutate(nextCode);
    }
  }

  return (
    <ScreenContainer>
      <HeaderBar>
        <BackButton />
      </HeaderBar>
      <ScrollContent>
        <Heading>Check your email</Heading>
        <Column>
          <Body $color="textSecondary">Enter the 6-digit code we sent to</Body>
          <Body>{email}</Body>
        </Column>
        {!isOnline && <OfflineNotice />}
        <CodeInput code={code} hasError={hasError} onChange={changeCode} />
        {hasError && (
          <ResultMessage
            tone="danger"
            {...formatSignInError('sign you in', verification.error)}
          />
        )}
        {codeRequest.isSuccess && (
          <ResultMessage tone="success" title="We sent a new code." />
        )}
        {codeRequest.error && (
          <ResultMessage
            tone="danger"
            {...formatSignInError('send the code', codeRequest.error)}
          />
        )}
        <Button
          variant="filled"
          label={
            isLocked && waitSeconds <= MAX_COUNTDOWN_SECONDS
              ? `Try again in ${waitSeconds} s`
              : 'Sign in'
          }
          isDisabled={!canVerify || code.length < CODE_DIGIT_COUNT}
          isBusy={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
        <Button
          variant="text"
          label="Send a new code"
          isDisabled={!isOnline}
          isBusy={codeRequest.isPending}
          onPress={() =>
            codeRequest.mutate(email, { onSuccess: () => changeCode('') })
          }
        />
      </ScrollContent>
    </ScreenContainer>
  );
}
