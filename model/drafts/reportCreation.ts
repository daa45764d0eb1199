import type { Alert, AlertGroup, AlertType } from '../alert';
import { PLATFORM_CODES, type PlatformCode } from '../platform';
import type { Release } from '../release';
import {
  isReportUnsent,
  REPORT_STEPS,
  type Report,
  type ReportKind,
  type ReportScope,
} from '../report';
import { isUnavailableOn } from './reportAbsences';
import { getDefaultDelivery, getDestination } from './reportDestination';
import { listReportedReleases, type ReportCatalog } from './reportSources';

/** No alert leads to a copyright notice, because no check can tell that a track is a copy. */
const REPORT_KINDS_BY_ALERT_TYPE: Partial<Record<AlertType, ReportKind>> = {
  takedown: 'missing_release',
  wrong_credit: 'wrong_profile',
  detail_change: 'wrong_details',
};

/** The user swears to the notice about one release on one platform, not to a later one. */
const UNSWORN_FACTS: Report['facts'] = {
  hasGoodFaithBelief: false,
  isAccurateAndAuthorized: false,
};

type ReportOrigin = ReportScope &
  Pick<Report, 'alertGroupId'> &
  Partial<Pick<Report, 'facts'>>;

/** Finds the report to reopen: the one with `reportId`, or the unsent one of an alert group. */
export function findUnsentReport(
  reports: Report[],
  { reportId, alertGroupId }: { reportId?: string; alertGroupId?: string },
): Report | undefined {
  return reports
    .filter(isReportUnsent)
    .find(report =>
      alertGroupId
        ? report.alertGroupId === alertGroupId
        : report.id === reportId,
    );
}

/** Returns a draft to its first step when one of its releases has left the catalog. */
export function reopenReport(report: Report, catalog: ReportCatalog): Report {
  const releaseIds = listReportedReleases(report, catalog).map(({ id }) => id);
  return releaseIds.length === report.releaseIds.length
    ? report
    : {
        ...changeScope(report, { releaseIds }, catalog),
        step: REPORT_STEPS.scope,
        state: 'draft',
      };
}

/**
 * Covers a group's open alerts or, once it is closed, those whose cause has not ended.
 * Undefined when none calls for a report.
 */
export function getAlertOrigin(alerts: Alert[]): ReportOrigin | undefined {
  const openAlerts = alerts.filter(alert => alert.state === 'open');
  const currentAlerts =
    openAlerts.length > 0
      ? openAlerts
      : alerts.filter(alert => !alert.causeEndedAt);
  const [firstAlert] = currentAlerts;
  const kind = firstAlert && REPORT_KINDS_BY_ALERT_TYPE[firstAlert.type];
  if (!kind) {
    return undefined;
  }
  return {
    kind,
    alertGroupId: firstAlert.groupId,
    releaseIds: [
      ...new Set(currentAlerts.flatMap(alert => alert.releaseId ?? [])),
    ],
    platforms: PLATFORM_CODES.filter(code =>
      currentAlerts.some(alert => alert.platform === code),
    ),
    facts: firstAlert.releaseId
      ? {}
      : { contentTitle: firstAlert.evidence.foundTitle },
  };
}

/** Links the report to the release's open alert of the same kind, if it has one. */
export function getReleaseOrigin(
  kind: ReportKind,
  release: Release | undefined,
  openGroups: AlertGroup[],
): ReportOrigin {
  if (!release) {
    return { kind, releaseIds: [], platforms: [] };
  }
  const group = openGroups.find(
    ({ type, releaseCount, firstAlert }) =>
      REPORT_KINDS_BY_ALERT_TYPE[type] === kind &&
      releaseCount === 1 &&
      firstAlert.releaseId === release.id,
  );
  return {
    kind,
    alertGroupId: group?.id,
    releaseIds: [release.id],
    platforms: group?.platforms ?? suggestPlatforms(kind, [release]),
  };
}

export function createReport(
  id: string,
  origin: ReportOrigin,
  catalog: ReportCatalog,
): Report {
  return {
    id,
    artistId: catalog.artist.id,
    step: REPORT_STEPS.scope,
    state: 'draft',
    facts: {},
    subject: '',
    body: '',
    isBodyEdited: false,
    problemState: 'unknown',
    updatedAt: new Date().toISOString(),
    ...origin,
    ...describeFirstRelease(origin, catalog),
    ...getDefaultDelivery(getDestination(origin, catalog)),
  };
}

/** Keeps a typed recipient unless the report now goes to someone else. */
export function changeScope(
  report: Report,
  changes: Partial<ReportScope>,
  catalog: ReportCatalog,
): Report {
  const changed: Report = { ...report, ...changes, problemState: 'unknown' };
  if (changes.releaseIds && report.platforms.length === 0) {
    changed.platforms = suggestPlatforms(
      report.kind,
      listReportedReleases(changed, catalog),
    );
  }
  if (report.kind === 'copy' && !hasSameSubject(report, changed)) {
    changed.facts = { ...report.facts, ...UNSWORN_FACTS };
  }
  const previous = getDestination(report, catalog);
  const next = getDestination(changed, catalog);
  const isSameDestination =
    previous.platform === next.platform &&
    previous.distributor === next.distributor;
  return {
    ...changed,
    ...describeFirstRelease(changed, catalog),
    ...(isSameDestination ? {} : getDefaultDelivery(next)),
  };
}

function hasSameSubject(a: ReportScope, b: ReportScope): boolean {
  return (
    a.releaseIds[0] === b.releaseIds[0] && a.platforms[0] === b.platforms[0]
  );
}

function suggestPlatforms(
  kind: ReportKind,
  releases: Release[],
): PlatformCode[] {
  return kind === 'missing_release'
    ? PLATFORM_CODES.filter(code =>
        releases.some(release => isUnavailableOn(release, code)),
      )
    : [];
}

// The server derives the same fields; the list needs them before the report has synced.
function describeFirstRelease(
  scope: ReportScope,
  catalog: ReportCatalog,
): Pick<Report, 'releaseId' | 'releaseTitle' | 'coverUrl'> {
  const [release] = listReportedReleases(scope, catalog);
  return {
    releaseId: release?.id,
    releaseTitle: release?.title,
    coverUrl: release?.coverUrl,
  };
}
