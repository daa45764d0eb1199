import type { AlertGroup } from './alert';
import { getCheckProblem, type Artist, type CheckProblem } from './artist';
import type { PlatformCode } from './platform';
import {
  hasUnplayableTracks,
  isPartlyUnavailable,
  type Release,
} from './release';
import type { Schemas } from './schemas';

export type Overview = Schemas['Overview'];
export type PlatformOverview = Schemas['PlatformOverview'];

export interface OverviewFacts {
  artist: Artist;
  overview: Overview;
  releases: readonly Release[];
  /** The data comes from the cache and may no longer be true. */
  isOutdated: boolean;
}

export type OverviewCondition =
  | 'no_releases'
  | 'monitoring_off'
  | 'taken_down'
  | 'open_alerts'
  | CheckProblem
  | 'not_checked_yet'
  | 'confirming'
  | 'missing_somewhere'
  | 'unplayable_tracks'
  | 'partly_checked'
  | 'only_upcoming'
  | 'outdated'
  | 'all_live';

/** Returns the first condition that applies, so `all_live` requires that no other does. */
export function getOverviewCondition(facts: OverviewFacts): OverviewCondition {
  const { artist, overview } = facts;
  if (overview.releaseCount === 0) {
    return 'no_releases';
  }
  if (artist.status === 'grey') {
    return 'monitoring_off';
  }
  if (overview.takenDownCount > 0) {
    return 'taken_down';
  }
  if (artist.openAlertCount > 0) {
    return 'open_alerts';
  }
  return getCheckProblem(artist) ?? getCoverageCondition(facts);
}

function getCoverageCondition({
  artist,
  overview,
  releases,
  isOutdated,
}: OverviewFacts): OverviewCondition {
  if (!artist.lastCheckAt) {
    return 'not_checked_yet';
  }
  if (listConfirmingPlatforms(overview).length > 0) {
    return 'confirming';
  }
  if (overview.missingSomewhereCount > 0) {
    return 'missing_somewhere';
  }
  if (releases.some(({ coverage }) => coverage.some(hasUnplayableTracks))) {
    return 'unplayable_tracks';
  }
  if (
    listUncheckedPlatforms(overview).length > 0 ||
    overview.liveEverywhereCount < countReleased(overview)
  ) {
    return 'partly_checked';
  }
  if (countReleased(overview) === 0) {
    return 'only_upcoming';
  }
  return isOutdated ? 'outdated' : 'all_live';
}

/** A green light says only that no alert is open, which is also true while checks fail. */
export function isAllClear(condition: OverviewCondition): boolean {
  return condition === 'all_live' || condition === 'only_upcoming';
}

export function countReleased(overview: Overview): number {
  return overview.releaseCount - overview.upcomingCount;
}

/** The platforms with a first miss that awaits its confirmation. */
export function listConfirmingPlatforms(overview: Overview): PlatformCode[] {
  return overview.platforms
    .filter(({ unknownReason }) => unknownReason === 'confirming')
    .map(({ platform }) => platform);
}

export function listMissingPlatforms(overview: Overview): PlatformCode[] {
  return overview.platforms
    .filter(({ missingCount }) => missingCount > 0)
    .map(({ platform }) => platform);
}

export function listUncheckedPlatforms(overview: Overview): PlatformCode[] {
  return overview.platforms
    .filter(({ unknownReason }) => unknownReason !== undefined)
    .map(({ platform }) => platform);
}

export type PlatformCondition =
  'high_alert' | 'alert' | 'missing' | 'unknown' | 'paused' | 'empty' | 'live';

const PLATFORM_CONDITION_RANKS: Record<PlatformCondition, number> = {
  high_alert: 0,
  alert: 1,
  missing: 2,
  unknown: 3,
  paused: 4,
  live: 4,
  empty: 5,
};

export function getPlatformCondition({
  status,
  liveCount,
  missingCount,
  unknownReason,
}: PlatformOverview): PlatformCondition {
  if (status === 'red') {
    return 'high_alert';
  }
  if (status === 'amber') {
    return 'alert';
  }
  if (missingCount > 0) {
    return 'missing';
  }
  if (unknownReason) {
    return 'unknown';
  }
  if (status === 'grey') {
    return 'paused';
  }
  return liveCount > 0 ? 'live' : 'empty';
}

export function sortPlatformsByProblem(
  platforms: readonly PlatformOverview[],
): PlatformOverview[] {
  const getRank = (platform: PlatformOverview): number =>
    PLATFORM_CONDITION_RANKS[getPlatformCondition(platform)];
  return [...platforms].sort((a, b) => getRank(a) - getRank(b));
}

/** Releases with a problem but no open takedown, because it was closed or they were never live. */
export function listUnalertedReleases(
  releases: readonly Release[],
  openGroups: readonly AlertGroup[],
): Release[] {
  const takedowns = openGroups.filter(({ type }) => type === 'takedown');
  // A group names only its first release, so a larger group may cover any of them.
  if (takedowns.some(({ releaseCount }) => releaseCount > 1)) {
    return [];
  }
  const alertedIds = new Set(
    takedowns.map(group => group.firstAlert.releaseId),
  );
  return releases.filter(
    release => isPartlyUnavailable(release) && !alertedIds.has(release.id),
  );
}
