import type { Alert } from '../alert';
import type { PlatformCode } from '../platform';
import {
  hasUnplayableTracks,
  type Listing,
  type Recording,
  type Release,
} from '../release';
import type { ReportScope } from '../report';
import {
  findAlert,
  findListing,
  listReportedReleases,
  type ReportEvidence,
  type ReportSources,
} from './reportSources';

/** `not_found` claims no history: the user cannot find the release, or no check ever did. */
export type AbsenceType =
  'removed' | 'blocked' | 'unplayable' | 'no_show' | 'not_found';

/** How one release is unavailable on one platform. */
export interface Absence extends AbsenceDetails {
  release: Release;
  platform: PlatformCode;
  /** False when only the user says so. */
  isObserved: boolean;
}

interface AbsenceDetails {
  type: AbsenceType;
  url?: string;
  lastSeenAt?: string;
  firstMissedAt?: string;
  /** The unplayable tracks. */
  recordings?: Recording[];
}

const ABSENCE_TYPES_BY_ALERT_KIND: Partial<Record<Alert['kind'], AbsenceType>> =
  {
    release_removed: 'removed',
    market_blocked: 'blocked',
    track_unplayable: 'unplayable',
    release_no_show: 'no_show',
  };

export function isUnavailableOn(
  release: Release,
  platform: PlatformCode,
): boolean {
  return release.coverage.some(
    listing =>
      listing.platform === platform &&
      (listing.state === 'missing' || hasUnplayableTracks(listing)),
  );
}

/**
 * Lists what a missing-release report states. Checks decide which release is missing where;
 * a selected release or platform on which they saw no problem is the user's own finding.
 */
export function listAbsences(
  scope: ReportScope,
  sources: ReportSources,
): Absence[] {
  const candidates = listReportedReleases(scope, sources).flatMap(release =>
    scope.platforms.map((platform): Absence => {
      const details = findAbsenceDetails(release, platform, sources);
      return {
        release,
        platform,
        isObserved: details !== undefined,
        type: 'not_found',
        ...details,
      };
    }),
  );
  const observedAbsences = candidates.filter(absence => absence.isObserved);
  const observedReleases = new Set(
    observedAbsences.map(absence => absence.release),
  );
  const observedPlatforms = new Set(
    observedAbsences.map(absence => absence.platform),
  );

  return candidates.filter(
    ({ release, platform, isObserved }) =>
      isObserved ||
      !observedReleases.has(release) ||
      !observedPlatforms.has(platform),
  );
}

function findAbsenceDetails(
  release: Release,
  platform: PlatformCode,
  evidence: ReportEvidence,
): AbsenceDetails | undefined {
  const alert = findAlert(evidence, release.id, platform);
  const type = alert && ABSENCE_TYPES_BY_ALERT_KIND[alert.kind];
  if (type) {
    return { ...alert.evidence, type };
  }
  if (!isUnavailableOn(release, platform)) {
    return undefined;
  }
  const listing = findListing(evidence, release.id, platform);
  return listing ? getListingDetails(listing, evidence) : { type: 'not_found' };
}

function getListingDetails(
  listing: Listing,
  { releaseDetails }: ReportEvidence,
): AbsenceDetails {
  const { url, lastSeenAt, firstMissedAt } = listing;
  if (hasUnplayableTracks(listing)) {
    const recordings = releaseDetails
      .find(release => release.id === listing.releaseId)
      ?.tracks.filter(track => track.unplayableOn.includes(listing.platform));
    return { type: 'unplayable', url, recordings };
  }
  if (listing.isBlockedInMarket) {
    return { type: 'blocked', url, lastSeenAt, firstMissedAt };
  }
  return listing.state === 'missing' && listing.hasBeenLive
    ? { type: 'removed', url, lastSeenAt, firstMissedAt }
    : { type: 'not_found' };
}
