import { getCheckProblem, type Artist } from '../model/artist';
import {
  countReleased,
  getOverviewCondition,
  listConfirmingPlatforms,
  listMissingPlatforms,
  listUncheckedPlatforms,
  type Overview,
  type OverviewFacts,
  type PlatformOverview,
} from '../model/overview';
import { CHECK_PROBLEM_LABELS } from './artistStatus';
import { formatTime } from './dates';
import {
  formatPlatformSummary,
  formatUncheckedPlatforms,
  UNKNOWN_REASON_LABELS,
} from './platforms';
import { formatCount, NO_BREAK_SPACE, preventLineBreaks } from './text';

interface Headline {
  title: string;
  detail: string;
}

export function describeOverview(facts: OverviewFacts): Headline {
  const { artist, overview } = facts;
  const detail = formatCoverageDetail(facts);
  const condition = getOverviewCondition(facts);
  switch (condition) {
    case 'no_releases':
      return {
        title: 'Nothing to watch yet',
        detail: 'Import releases on the website to start checks',
      };
    case 'monitoring_off':
      return {
        title: 'Checks are paused',
        detail: "You won't be told of a takedown",
      };
    case 'taken_down':
      return {
        title: `${formatReleasesAre(overview.takenDownCount)} down`,
        detail,
      };
    case 'open_alerts':
      return {
        title: `${formatCount(artist.openAlertCount, 'alert needs', 'alerts need')} ${artist.status === 'red' ? 'action' : 'a look'}`,
        detail,
      };
    case 'check_failed':
    case 'check_overdue':
      return {
        title: CHECK_PROBLEM_LABELS[condition],
        detail: "We can't confirm your music is live",
      };
    case 'not_checked_yet':
      return {
        title: artist.isChecking ? 'First check running' : 'Not checked yet',
        detail: 'Results appear here as the platforms answer',
      };
    case 'confirming':
      return {
        title: 'Double-checking',
        detail: `Something wasn't found once on ${formatPlatformSummary(listConfirmingPlatforms(overview))}`,
      };
    case 'missing_somewhere':
      return {
        title: `${formatReleasesAre(overview.missingSomewhereCount)} missing somewhere`,
        detail,
      };
    case 'unplayable_tracks':
      return { title: 'Not every track plays', detail };
    case 'partly_checked':
      return { title: 'Not fully checked', detail };
    case 'only_upcoming':
      return {
        title: 'Ready for release day',
        detail: `Watching ${formatCount(overview.upcomingCount, 'upcoming release')}`,
      };
    case 'outdated':
      return {
        title: 'Live at the last sync',
        detail: 'This may have changed since',
      };
    case 'all_live':
      return {
        title: 'All releases are live',
        detail: formatWatchedCounts(overview),
      };
  }
}

function formatReleasesAre(releaseCount: number): string {
  return formatCount(releaseCount, 'release is', 'releases are');
}

function formatCoverageDetail({ artist, overview }: OverviewFacts): string {
  const checkProblem = getCheckProblem(artist);
  if (checkProblem) {
    return `${CHECK_PROBLEM_LABELS[checkProblem]}, so there may be more`;
  }
  const uncheckedPlatforms = listUncheckedPlatforms(overview);
  if (uncheckedPlatforms.length === 0) {
    return `${overview.liveEverywhereCount} of ${formatReleasesAre(countReleased(overview))} live everywhere`;
  }
  const missingPlatforms = listMissingPlatforms(overview);
  const uncheckedText = `No current result from ${formatUncheckedPlatforms(uncheckedPlatforms, overview.platforms.length)}`;
  return missingPlatforms.length > 0
    ? `Missing on ${formatPlatformSummary(missingPlatforms)}\n${uncheckedText}`
    : uncheckedText;
}

function formatWatchedCounts(overview: Overview): string {
  const text = `Watching ${formatCount(countReleased(overview), 'release')} on ${formatCount(overview.platforms.length, 'platform')}`;
  return overview.upcomingCount > 0
    ? `${text}\n${overview.upcomingCount} more upcoming`
    : text;
}

/** "Last check 14:05 · next 15:05" */
export function formatCheckSchedule(artist: Artist): string {
  return [formatLastCheck(artist), formatNextCheck(artist)]
    .filter(Boolean)
    .join(' · ');
}

function formatLastCheck({ lastCheckAt, hasCheckFailed }: Artist): string {
  if (!lastCheckAt) {
    return 'No check yet';
  }
  const time = formatTime(lastCheckAt);
  return hasCheckFailed ? `Last check failed ${time}` : `Last check ${time}`;
}

function formatNextCheck(artist: Artist): string | undefined {
  if (artist.isCheckOverdue) {
    return preventLineBreaks('next overdue');
  }
  if (artist.isChecking) {
    return preventLineBreaks('checking now');
  }
  return (
    artist.nextCheckAt &&
    `next${NO_BREAK_SPACE}${formatTime(artist.nextCheckAt)}`
  );
}

/** The platform's counts and why any result is lacking, one per line. */
export function formatPlatformNotes(platform: PlatformOverview): string[] {
  const { liveCount, missingCount, unknownCount } = platform;
  const { unknownReason, scanFailureReason, hasProfile } = platform;
  const liveLabel = unknownReason ? 'last seen live' : 'live';
  const counts = [
    liveCount > 0 && `${formatCount(liveCount, 'release')} ${liveLabel}`,
    missingCount > 0 && `${missingCount} missing`,
    unknownCount > 0 && `${unknownCount} unknown`,
  ]
    .filter(Boolean)
    .join(' · ');
  return [
    counts || 'No releases here yet',
    unknownReason && UNKNOWN_REASON_LABELS[unknownReason],
    hasProfile &&
      !unknownReason &&
      scanFailureReason &&
      `Profile not scanned. ${UNKNOWN_REASON_LABELS[scanFailureReason]}`,
  ].filter(note => typeof note === 'string');
}
