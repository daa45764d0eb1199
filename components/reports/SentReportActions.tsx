import { useState, type ReactElement } from 'react';
import { useIsReadOnly } from '../../hooks/usePlan';
import { useReportWrites } from '../../hooks/useReports';
import { getReportStatus, type Report } from '../../model/report';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { RestrictionNote } from '../common/RestrictionNote';
import { ScreenFooter } from '../layout/ScreenContainer';

export function SentReportActions({
  report,
  onFollowUp,
}: {
  report: Report;
  onFollowUp(): void;
}): ReactElement {
  const { saveReport } = useReportWrites();
  const isReadOnly = useIsReadOnly();
  const [isConfirming, setIsConfirming] = useState(false);
  const status = getReportStatus(report);
  const closeReport = (): void => saveReport({ ...report, state: 'closed' });

  return (
    <ScreenFooter>
      <RestrictionNote
        restriction={isReadOnly ? 'read_only' : undefined}
        action="update this report"
      />
      {status === 'follow_up_due' && (
        <Button
          variant="filled"
          icon="reply-outline"
          label="Draft a follow-up"
          isDisabled={isReadOnly}
          onPress={onFollowUp}
        />
      )}
      <Button
        variant={status === 'fixed' ? 'filled' : 'subtle'}
        label="Close report"
        isDisabled={isReadOnly}
        onPress={status === 'fixed' ? closeReport : () => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Close this report?"
        message="We haven't seen the problem end. A closed report gets no follow-up and can't be reopened."
        cancelLabel="Keep it open"
        confirmLabel="Close it"
        onConfirm={closeReport}
        onClose={() => setIsConfirming(false)}
      />
    </ScreenFooter>
  );
}
