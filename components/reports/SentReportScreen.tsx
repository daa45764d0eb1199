import { useState, type ReactElement } from 'react';
import { formatDayAndTime } from '../../formatters/dates';
import {
  formatReportProgress,
  formatReportStatus,
  formatReportSummary,
  formatReportTitle,
} from '../../formatters/reports';
import { capitalizeText } from '../../formatters/text';
import { useReportCatalog } from '../../hooks/useReportSources';
import {
  getReportStatus,
  type Report,
  type ReportStatus,
} from '../../model/report';
import type { AccountScreenProps } from '../../navigation/routes';
import { Fill, Row } from '../../theme/layout';
import { Caption, Title } from '../../theme/typography';
import { EmptyState } from '../common/EmptyState';
import { ListPanel } from '../common/ListPanel';
import { ListRow } from '../common/ListRow';
import { QueryFallback } from '../common/QueryFallback';
import { ResultMessage, type MessageTone } from '../common/ResultMessage';
import { ScrollContent } from '../common/ScrollContent';
import { Section } from '../common/Section';
import { StateLabel } from '../common/StateLabel';
import { StackScreen } from '../layout/StackScreen';
import { FollowUpDraft } from './FollowUpDraft';
import { MessagePreview } from './MessagePreview';
import { REPORT_STATUS_STYLES } from './reportAppearance';
import { ReportArtwork } from './ReportArtwork';
import { SentReportActions } from './SentReportActions';

const TONES_BY_STATUS: Partial<Record<ReportStatus, MessageTone>> = {
  follow_up_due: 'warning',
  fixed: 'success',
};

export function SentReportScreen({
  route,
}: AccountScreenProps<'SentReport'>): ReactElement {
  const { catalog, query } = useReportCatalog();
  const [isFollowingUp, setIsFollowingUp] = useState(false);
  const report = catalog?.reports.find(
    ({ id }) => id === route.params.reportId,
  );

  if (!catalog) {
    return (
      <StackScreen title="Report" query={query}>
        <QueryFallback query={query} subject="this report" />
      </StackScreen>
    );
  }
  if (!report) {
    return (
      <StackScreen title="Report" query={query}>
        <EmptyState
          icon="file-remove-outline"
          iconColor="neutral"
          title="This report is gone"
          message="It was deleted on another device. Go back to see your other reports."
        />
      </StackScreen>
    );
  }
  return (
    <StackScreen title="Report" query={query}>
      {isFollowingUp ? (
        <FollowUpDraft
          report={report}
          catalog={catalog}
          onDone={() => setIsFollowingUp(false)}
        />
      ) : (
        <>
          <ReportDetails report={report} />
          {report.state === 'sent_by_user' && (
            <SentReportActions
              report={report}
              onFollowUp={() => setIsFollowingUp(true)}
            />
          )}
        </>
      )}
    </StackScreen>
  );
}

function ReportDetails({ report }: { report: Report }): ReactElement {
  const status = getReportStatus(report);
  const statusStyle = REPORT_STATUS_STYLES[status];
  return (
    <ScrollContent isRefreshable>
      <Row $gap="md">
        <ReportArtwork report={report} size={72} />
        <Fill>
          <StateLabel label={formatReportStatus(report)} {...statusStyle} />
          <Title role="heading" numberOfLines={3}>
            {formatReportTitle(report)}
          </Title>
          <Caption>{formatReportSummary(report)}</Caption>
        </Fill>
      </Row>
      <ResultMessage
        tone={TONES_BY_STATUS[status] ?? 'neutral'}
        {...formatReportProgress(report)}
      />
      <ListPanel>
        <ListRow
          title="Sent"
          value={capitalizeText(formatDayAndTime(report.sentAt))}
        />
        {report.followedUpAt ? (
          <ListRow
            title="Followed up"
            value={capitalizeText(formatDayAndTime(report.followedUpAt))}
          />
        ) : null}
      </ListPanel>
      <Section title="What you sent">
        <MessagePreview message={report} />
      </Section>
    </ScrollContent>
  );
}
