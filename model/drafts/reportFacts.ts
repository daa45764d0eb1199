import type { Report, ReportFacts } from '../report';
import { findAlert, type ReportSources } from './reportSources';

/**
 * Returns the user's entries over what is already known. Only the entries are stored,
 * so the other values follow a change of release or platforms.
 */
export function resolveFacts(
  report: Report,
  sources: ReportSources,
): ReportFacts {
  const knownFacts =
    report.kind === 'copy'
      ? getPreviousContactDetails(report, sources)
      : getAlertFacts(report, sources);
  return {
    distributorAccount: sources.accountEmail,
    ...knownFacts,
    ...report.facts,
  };
}

// The sworn statements and the signature are never carried over.
function getPreviousContactDetails(
  report: Report,
  { reports }: ReportSources,
): ReportFacts {
  const { legalName, postalAddress, phoneNumber } =
    reports.find(({ id, facts }) => id !== report.id && facts.legalName)
      ?.facts ?? {};
  return { legalName, postalAddress, phoneNumber };
}

function getAlertFacts(report: Report, sources: ReportSources): ReportFacts {
  const evidenceList = report.platforms.flatMap(
    platform =>
      findAlert(sources, report.releaseIds[0], platform)?.evidence ?? [],
  );

  function joinUrls(key: 'url' | 'profileUrl' | 'foundProfileUrl'): string {
    return evidenceList.flatMap(evidence => evidence[key] ?? []).join('\n');
  }

  // Some platforms expose no identifiers, so prefer the evidence of one that does.
  const { recordings, changes } =
    evidenceList.find(({ foundIsrc }) => foundIsrc) ?? evidenceList[0] ?? {};
  return {
    profileUrl: joinUrls('profileUrl'),
    wrongProfileUrl: joinUrls('foundProfileUrl'),
    contentUrl: joinUrls('url'),
    contentUpc: evidenceList.find(({ foundUpc }) => foundUpc)?.foundUpc,
    recordings,
    corrections: changes,
  };
}
