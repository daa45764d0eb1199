import type { ReactElement } from 'react';
import {
  describeCheckResult,
  formatCheckCooldown,
} from '../../formatters/checks';
import { useReleaseCheck } from '../../hooks/useReleaseCheck';
import { isInProgress } from '../../model/check';
import type { PartialReleaseDetail } from '../../model/release';
import { getErrorBody } from '../../services/api/ApiError';
import { Button } from '../common/Button';
import { ResultMessage, WriteError } from '../common/ResultMessage';
import { CheckProgress } from './CheckProgress';

interface CheckControlProps {
  release: PartialReleaseDetail;
  isDisabled: boolean;
}

/** "Check now", followed by the check's progress, its result or the reason that it did not start. */
export function CheckControl({
  release,
  isDisabled,
}: CheckControlProps): ReactElement {
  const { check, startCheck } = useReleaseCheck(release);
  const isChecking = check !== undefined && isInProgress(check) && !isDisabled;
  const hasResult =
    check !== undefined &&
    !isInProgress(check) &&
    !startCheck.isPending &&
    !startCheck.isError;

  return (
    <>
      <Button
        variant="filled"
        icon="refresh"
        label={isChecking ? 'Checking…' : 'Check now'}
        isBusy={isChecking || startCheck.isPending}
        isDisabled={isDisabled}
        onPress={startCheck.mutate}
      />
      {isChecking && <CheckProgress check={check} />}
      {hasResult && <ResultMessage {...describeCheckResult(check, release)} />}
      {!isChecking && <StartError error={startCheck.error} />}
    </>
  );
}

function StartError({ error }: { error: Error | null }): ReactElement {
  const body = getErrorBody(error);
  if (body?.code === 'checked_recently') {
    return (
      <ResultMessage
        tone="warning"
        icon="clock-outline"
        title={formatCheckCooldown(body.nextAllowedAt)}
      />
    );
  }
  return <WriteError action="start the check" error={error} />;
}
