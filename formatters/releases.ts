import { hasCurrentCheck, type Artist } from '../model/artist';
import type { PlatformCode } from '../model/platform';
import {
  hasUnplayableTracks,
  isAwaitingFirstCheck,
  isLiveUnconfirmed,
  isPartlyUnavailable,
  listPlatforms,
  type ListingSummary,
  type Release,
  type ReleaseType,
} from '../model/release';
import type { ColorName } from '../theme/palettes';
import { formatReleaseDate } from './dates';
import { formatPlatformSummary, formatUncheckedPlatforms } from './platforms';
import { preventLineBreaks } from './text';

export const RELEASE_TYPE_LABELS: Record<ReleaseType, string> = {
  single: 'Single',
  ep: 'EP',
  album: 'Album',
};

interface CoverageNote {
  appliesTo(listing: ListingSummary): boolean;
  format(platforms: PlatformCode[], release: Release): string;
}

const COVERAGE_NOTES: CoverageNote[] = [
  {
    appliesTo: ({ state }) => state === 'missing',
    format: platforms => `missing on ${formatPlatformSummary(platforms)}`,
  },
  {
    appliesTo: hasUnplayableTracks,
    format: platforms =>
      `not every track plays on ${formatPlatformSummary(platforms)}`,
  },
  {
    appliesTo: ({ state }) => state === 'changed',
    format: platforms => `changed on ${formatPlatformSummary(platforms)}`,
  },
  {
    appliesTo: ({ unknownReason }) => unknownReason === 'confirming',
    format: platforms => `checking ${formatPlatformSummary(platforms)} again`,
  },
  {
    appliesTo: ({ unknownReason }) => unknownReason === 'not_checked_yet',
    format: (platforms, release) =>
      `not checked yet on ${formatUncheckedPlatforms(platforms, release.monitoredCount)}`,
  },
  {
    appliesTo: ({ unknownReason }) =>
      unknownReason !== undefined &&
      unknownReason !== 'confirming' &&
      unknownReason !== 'not_checked_yet',
    format: (platforms, release) =>
      `couldn't check ${formatUncheckedPlatforms(platforms, release.monitoredCount)}`,
  },
];

/** "Album · 18 Sep 2026" */
export function formatTypeAndDate(release: Release): string {
  return `${RELEASE_TYPE_LABELS[release.type]} · ${preventLineBreaks(formatReleaseDate(release.originalDate))}`;
}

/** "Live on 7 of 8" */
function formatLiveCount(release: Release): string {
  if (isAwaitingFirstCheck(release)) {
    return 'Not checked yet';
  }
  const counts = `${release.liveCount} of ${release.monitoredCount}`;
  if (!release.isUpcoming) {
    return `Live on ${counts}`;
  }
  return release.liveCount > 0
    ? `Upcoming · already live on ${counts}`
    : 'Upcoming';
}

/** The count without notes: "Live on 7 of 8", or "Last known: 7 of 8" when it rests on earlier results. */
export function formatShortCoverage(release: Release, artist: Artist): string {
  const isCurrent =
    hasCurrentCheck(artist) && !release.coverage.some(isLiveUnconfirmed);
  return isCurrent || release.liveCount === 0
    ? formatLiveCount(release)
    : `Last known: ${release.liveCount} of ${release.monitoredCount}`;
}

/** "Live on 6 of 8 · missing on Deezer · couldn't check TIDAL" */
export function formatCoverage(release: Release): string {
  if (isAwaitingFirstCheck(release)) {
    return formatLiveCount(release);
  }
  const notes = COVERAGE_NOTES.flatMap(({ appliesTo, format }) => {
    const platforms = listPlatforms(release, appliesTo);
    return platforms.length > 0 ? format(platforms, release) : [];
  });
  return [formatLiveCount(release), ...notes].join(' · ');
}

export function getCoverageColor(release: Release): ColorName {
  if (isPartlyUnavailable(release)) {
    return 'danger';
  }
  if (release.coverage.some(({ state }) => state === 'changed')) {
    return 'warning';
  }
  return release.isUpcoming ? 'link' : 'textSecondary';
}
