import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatDay } from '../../formatters/dates';
import {
  formatReportStatus,
  formatReportSummary,
  formatReportTitle,
} from '../../formatters/reports';
import { useIsReadOnly } from '../../hooks/usePlan';
import { useReportSyncState } from '../../hooks/useReports';
import {
  getReportStatus,
  isReportUnsent,
  type Report,
} from '../../model/report';
import { Fill, Row } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { Caption, RowTitle } from '../../theme/typography';
import { Icon } from '../common/Icon';
import { StateLabel } from '../common/StateLabel';
import { Touchable } from '../common/Touchable';
import { REPORT_STATUS_STYLES } from './reportAppearance';
import { ReportArtwork } from './ReportArtwork';
import { SAVE_STATE_LABELS } from './SaveStatus';
import { SwipeToDelete } from './SwipeToDelete';

export function ReportRow({
  report,
  onDelete,
}: {
  report: Report;
  onDelete(): void;
}): ReactElement {
  const isReadOnly = useIsReadOnly();

  if (isReadOnly || !isReportUnsent(report)) {
    return <ReportLink report={report} />;
  }
  // The key resets the swipe when the list recycles this row for another report.
  return (
    <SwipeToDelete
      key={report.id}
      testID={`swipe-${report.id}`}
      onDelete={onDelete}
    >
      {isSwiping => (
        <Row>
          <Fill>
            <ReportLink report={report} isPressIgnored={isSwiping} />
          </Fill>
          <DeleteTarget
            aria-label={`Delete draft: ${formatReportTitle(report)}`}
            onPress={onDelete}
          >
            <Icon name="trash-can-outline" size={20} />
          </DeleteTarget>
        </Row>
      )}
    </SwipeToDelete>
  );
}

function ReportLink({
  report,
  isPressIgnored,
}: {
  report: Report;
  isPressIgnored?: boolean;
}): ReactElement {
  const navigation = useNavigation();
  const syncState = useReportSyncState(report.id);
  const syncLabel =
    syncState === 'queued' || syncState === 'rejected'
      ? SAVE_STATE_LABELS[syncState]
      : undefined;
  const title = formatReportTitle(report);
  const status = formatReportStatus(report);
  const date = formatDay(report.sentAt ?? report.updatedAt);
  const summary = `${formatReportSummary(report)} · ${date}`;

  function openReport(): void {
    navigation.navigate(
      isReportUnsent(report) ? 'ReportWizard' : 'SentReport',
      { reportId: report.id },
    );
  }

  return (
    <Link
      aria-label={[title, status, summary, syncLabel?.label]
        .filter(Boolean)
        .join(', ')}
      onPress={isPressIgnored ? undefined : openReport}
    >
      <ReportArtwork report={report} size={56} />
      <Fill>
        <StateLabel
          label={status}
          {...REPORT_STATUS_STYLES[getReportStatus(report)]}
        />
        <RowTitle numberOfLines={2}>{title}</RowTitle>
        <Caption>{summary}</Caption>
        {syncLabel && <StateLabel {...syncLabel} />}
      </Fill>
    </Link>
  );
}

const Link = styled(Touchable)`
  flex-direction: row;
  gap: ${spacing.md}px;
  padding: ${spacing.md}px 0;
`;

const DeleteTarget = styled(Touchable)`
  align-items: center;
`;
