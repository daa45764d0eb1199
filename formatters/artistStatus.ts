import {
  countOpenAlerts,
  getCheckProblem,
  type Artist,
  type ArtistStatus,
  type CheckProblem,
} from '../model/artist';
import type { ColorName } from '../theme/palettes';
import { formatCount, NO_BREAK_SPACE } from './text';

export const STATUS_COLORS: Record<ArtistStatus, ColorName> = {
  green: 'success',
  amber: 'warningFill',
  red: 'danger',
  grey: 'neutral',
};

const STATUS_LABELS: Record<ArtistStatus, string> = {
  green: 'No open alerts',
  amber: 'Needs a look',
  red: 'Needs action',
  grey: 'Monitoring is off',
};

export const CHECK_PROBLEM_LABELS: Record<CheckProblem, string> = {
  check_failed: 'Checks are failing',
  check_overdue: 'Checks are overdue',
};

/** The light in words: "Needs action", or "Checks are failing · no open alerts". */
export function formatArtistStatus(artist: Artist): string {
  return prependCheckProblem(artist, STATUS_LABELS[artist.status]);
}

/** "1 takedown · 2 other alerts · 1 move" */
export function formatArtistSummary(artist: Artist): string {
  const summary = prependCheckProblem(artist, formatAlertSummary(artist));
  return artist.activeMoveCount > 0
    ? `${summary} · ${formatNonBreakingCount(artist.activeMoveCount, 'move')}`
    : summary;
}

function prependCheckProblem(artist: Artist, text: string): string {
  const checkProblem = getCheckProblem(artist);
  return checkProblem
    ? `${CHECK_PROBLEM_LABELS[checkProblem]} · ${text.toLowerCase()}`
    : text;
}

function formatAlertSummary(artist: Artist): string {
  const { status, openAlertCount, openTakedownCount } = artist;
  if (status === 'grey') {
    return STATUS_LABELS.grey;
  }
  if (openTakedownCount > 0) {
    const takedowns = formatNonBreakingCount(openTakedownCount, 'takedown');
    const otherCount = openAlertCount - openTakedownCount;
    return otherCount > 0
      ? `${takedowns} · ${formatNonBreakingCount(otherCount, 'other alert')}`
      : takedowns;
  }
  if (openAlertCount > 0) {
    return formatNonBreakingCount(openAlertCount, 'open alert');
  }
  if (artist.releaseCount === 0) {
    return 'No releases yet';
  }
  return artist.lastCheckAt ? STATUS_LABELS.green : 'Not checked yet';
}

function formatNonBreakingCount(count: number, noun: string): string {
  return formatCount(count, noun).replace(' ', NO_BREAK_SPACE);
}

/** "4 open across 2 artists" */
export function formatRosterSummary(artists: readonly Artist[]): string {
  const alertCount = countOpenAlerts(artists);
  if (alertCount === 0) {
    return STATUS_LABELS.green;
  }
  const artistCount = artists.filter(
    artist => artist.openAlertCount > 0,
  ).length;
  return artistCount === 1
    ? `${alertCount} open for 1 artist`
    : `${alertCount} open across ${artistCount} artists`;
}
