import type { Report, ReportText } from '../../model/report';
import { resolveFacts } from '../../model/drafts/reportFacts';
import {
  listReportedReleases,
  type ReportSources,
} from '../../model/drafts/reportSources';
import { draftCopyNotice } from './copyNotice';
import { draftMissingRelease } from './missingRelease';
import { draftWrongDetails } from './wrongDetails';
import { draftForeignRelease, draftMisfiledRelease } from './wrongProfile';

/** Writes the subject and body of a report whose first two steps are valid. */
export function draftReport(
  report: Report,
  sources: ReportSources,
): ReportText {
  const facts = resolveFacts(report, sources);
  const [release] = listReportedReleases(report, sources);
  if (!release) {
    return draftForeignRelease(report, facts, sources);
  }
  switch (report.kind) {
    case 'missing_release':
      return draftMissingRelease(report, facts, sources);
    case 'copy':
      return draftCopyNotice(release, report, facts, sources);
    case 'wrong_profile':
      return draftMisfiledRelease(release, report, facts, sources);
    case 'wrong_details':
      return draftWrongDetails(release, report, facts, sources);
  }
}
