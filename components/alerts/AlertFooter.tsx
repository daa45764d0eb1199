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

interface AlertFooterProps {
  group: AlertGroup;
  closeGroup: CloseAlertGroup;
}

export function AlertFooter({
  group,
  closeGroup,
}: AlertFooterProps): ReactElement {
  return (
    <ScreenFooter>
      <NextStepButtons group={group} />
      {group.state === 'open' ? (
        <CloseButtons group={group} closeGroup={closeGroup} />
      ) : (
        <ResultMessage
          tone={hasEnded(group) ? 'success' : 'neutral'}
          {...describeClosedGroup(group)}
        />
      )}
    </ScreenFooter>
  );
}

function CloseButtons({ group, closeGroup }: AlertFooterProps): ReactElement {
  const restriction = useWriteRestriction();
  const { isPending, data, variables, error, mutate } = closeGroup;
  const detectedUntil = group.detectedAt;
  const isDisabled = restriction !== undefined || isPending;
  return (
    <>
      <ButtonRow>
        <Button
          variant="subtle"
          label="Mark resolved"
          isBusy={isPending && variables.state === 'resolved'}
          isDisabled={isDisabled}
          onPress={() => mutate({ state: 'resolved', detectedUntil })}
        />
        <Button
          variant="subtle"
          label="Dismiss"
          isBusy={isPending && variables.state === 'dismissed'}
          isDisabled={isDisabled}
          onPress={() => mutate({ state: 'dismissed', detectedUntil })}
        />
      </ButtonRow>
      <RestrictionNote restriction={restriction} action="act on this alert" />
      <WriteError action="close the alert" error={error} />
      {data?.state === 'open' && (
        <ResultMessage
          tone="warning"
          title="A check just found something new, so this alert stays open."
        />
      )}
    </>
  );
}
