import {
  isMoveComplete,
  listMovePlatforms,
  type Move,
  type MovePlatformState,
} from '../model/move';
import { formatDay } from './dates';
import { formatPlatformSummary } from './platforms';

interface VerdictText {
  title: string;
  detail: string;
}

const KEEP_OLD_VERSION = 'Keep the old version up for now.';
const REUPLOAD_IS_LIVE = 'The re-upload is live everywhere.';

const TITLES: Record<Move['reason'], Record<Move['verdict'], string>> = {
  distributor_switch: {
    mismatch: KEEP_OLD_VERSION,
    isrc_warning: KEEP_OLD_VERSION,
    waiting: KEEP_OLD_VERSION,
    overlapping: KEEP_OLD_VERSION,
    old_version_removed: 'The old version is already gone.',
    ready: 'Ready to take the old version down.',
  },
  reupload: {
    mismatch: 'The re-upload needs a correction.',
    isrc_warning: 'The re-upload has different ISRCs.',
    waiting: 'Waiting for the re-upload.',
    overlapping: REUPLOAD_IS_LIVE,
    old_version_removed: REUPLOAD_IS_LIVE,
    ready: REUPLOAD_IS_LIVE,
  },
};

const EARLY_FINISH_ADVICE: Record<Move['reason'], string> = {
  distributor_switch:
    'Compare both versions on each platform before you take anything down.',
  reupload:
    "Check the re-upload yourself on the platforms that didn't fully match.",
};

export function formatMoveVerdict(move: Move): VerdictText {
  switch (move.state) {
    case 'canceled':
      return {
        title: `You canceled this move on ${formatDay(move.endedAt)}.`,
        detail: 'The release was left unchanged.',
      };
    case 'done':
      return {
        title: `You finished this move on ${formatDay(move.endedAt)}.`,
        detail: isMoveComplete(move)
          ? 'Checks now follow the new version.'
          : `It wasn't complete then. ${EARLY_FINISH_ADVICE[move.reason]}`,
      };
    default:
      return {
        title: TITLES[move.reason][move.verdict],
        detail: formatVerdictReason(move),
      };
  }
}

/** Why an incomplete move should not be finished yet, and what finishing does. */
export function formatFinishWarning(move: Move): string {
  return `${formatVerdictReason(move)} If you finish now, we'll stop comparing the two versions and monitor the new one as it is.`;
}

/** "TIDAL doesn't match; 2 more are waiting." */
function formatUnmatchedPlatforms(move: Move): string {
  const problemClauses = [
    ...formatStateClause(move, 'mismatch', "doesn't match", "don't match"),
    ...formatStateClause(
      move,
      'found',
      'needs your confirmation',
      'need your confirmation',
    ),
  ];
  const waitingCount = listMovePlatforms(
    move,
    row => row.state === 'waiting',
  ).length;
  const waitingClauses =
    problemClauses.length > 0 && waitingCount > 1
      ? [`${waitingCount} more are waiting`]
      : formatStateClause(
          move,
          'waiting',
          'is waiting for the new version',
          'are waiting for the new version',
        );
  const clauses = [...problemClauses, ...waitingClauses];
  return clauses.length > 0
    ? `${clauses.join('; ')}.`
    : 'No monitored platform carries this release.';
}

function formatVerdictReason(move: Move): string {
  switch (move.verdict) {
    case 'mismatch':
    case 'waiting':
      return formatUnmatchedPlatforms(move);
    case 'isrc_warning':
      return `The ISRCs differ on ${formatPlatformSummary(listMovePlatforms(move, row => row.hasIsrcWarning))}.`;
    case 'overlapping':
      return `The new version matches everywhere. Leave both versions up until ${formatDay(move.readyAt)}, so that play counts have five days to link.`;
    case 'old_version_removed':
      return 'The new version matches everywhere. Check your play counts, then finish the move.';
    case 'ready':
      return move.reason === 'reupload'
        ? 'Check that your play counts came back, then finish the move.'
        : 'First compare the play counts of both versions on Spotify. Equal counts show that they are linked.';
  }
}

function formatStateClause(
  move: Move,
  state: MovePlatformState,
  singular: string,
  plural: string,
): string[] {
  const platforms = listMovePlatforms(move, row => row.state === state);
  const predicate = platforms.length === 1 ? singular : plural;
  return platforms.length > 0
    ? [`${formatPlatformSummary(platforms)} ${predicate}`]
    : [];
}
