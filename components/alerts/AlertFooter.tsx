import type { ReactElement } from 'react';
import { describeClosedGroup } from '../../formatters/alerts';
import type { CloseAlertGroup } from '../../hooks/useAlerts';
import { useWriteRestriction } from '../../hooks/usePlan';
import { hasEnded, type AlertGroup } from '../../model/alert';
import { Button, ButtonRow } from '../common/Button';
import { RestrictionNote } from '../common/RestrictionNote';
import { ResultMessage, WriteError } from '../common/ResultMessage';
import { ScreenFooter } from '../layout/ScreenContainer';
import { NextStepButtons } from './NextStepButtons';

const CLOSURE_OPTIONS = [
  { state: 'resolved', label: 'Mark resolved' },
  { state: 'dismissed', label: 'Dismiss' },
] as const;

interface AlertFooterProps {
  group: AlertGroup;
  closeGroup: CloseAlertGroup;
}

export function AlertFooter({
  group,
  closeGroup,
}: AlertFooterProps): ReactElement {
  const restriction = useWriteRestriction();

  if (group.state !== 'open') {
    // The message takes the position of the close buttons, so a second tap starts nothing.
    return (
      <ScreenFooter>
        <NextStepButtons group={group} />
        <ResultMessage
          tone={hasEnded(group) ? 'success' : 'neutral'}
          {...describeClosedGroup(group)}
        />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter>
      <WriteError action="close the alert" error={closeGroup.error} />
      {closeGroup.data?.state === 'open' && (
        <ResultMessage
          tone="warning"
          title="A check just found something new, so this alert stays open."
        />
      )}
      <RestrictionNote
        restriction={restriction}
        action={
          restriction === 'offline' ? 'close this alert' : 'act on this alert'
        }
      />
      <NextStepButtons group={group} />
      <ButtonRow>
        {CLOSURE_OPTIONS.map(({ state, label }) => (
          <Button
            key={state}
            variant="subtle"
            label={label}
            isBusy={
              closeGroup.isPending && closeGroup.variables.state === state
            }
            isDisabled={restriction !== undefined || closeGroup.isPending}
            onPress={() =>
              closeGroup.mutate({ state, detectedUntil: group.detectedAt })
            }
          />
        ))}
      </ButtonRow>
    </ScreenFooter>
  );
}
