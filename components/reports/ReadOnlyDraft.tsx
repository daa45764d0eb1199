import type { ReactElement } from 'react';
import {
  formatReportTitle,
  REPORT_KIND_LABELS,
} from '../../formatters/reports';
import type { Report } from '../../model/report';
import { Heading } from '../../theme/typography';
import { RestrictionNote } from '../common/RestrictionNote';
import { ScrollContent } from '../common/ScrollContent';
import { ModalScreen } from '../layout/ModalScreen';
import { StatusBanners } from '../layout/StatusBanners';
import { MessagePreview } from './MessagePreview';

/** Replaces the wizard while the plan is read-only. The user can still read and copy a draft. */
export function ReadOnlyDraft({
  report,
}: {
  report: Report | undefined;
}): ReactElement {
  return (
    <ModalScreen
      title={report ? REPORT_KIND_LABELS[report.kind] : 'New report'}
    >
      <StatusBanners />
      <ScrollContent>
        {report && <Heading>{formatReportTitle(report)}</Heading>}
        <RestrictionNote restriction="read_only" action="work on this report" />
        {report?.body ? <MessagePreview message={report} /> : null}
      </ScrollContent>
    </ModalScreen>
  );
}
