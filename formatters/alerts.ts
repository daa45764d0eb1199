import type {
  AlertClassification,
  AlertGroup,
  AlertKind,
  AlertSeverity,
  AlertState,
  AlertType,
} from '../model/alert';
import type { Release } from '../model/release';
import type { ColorName } from '../theme/palettes';
import { formatDayAndTime } from './dates';
import { formatPlatformSummary } from './platforms';
import { formatCoverage } from './releases';
import { formatCount } from './text';

export const ALERT_TYPE_LABELS: Record<AlertType, string> = {
  takedown: 'Takedown',
  wrong_credit: 'Wrong credit',
  detail_change: 'Detail change',
  move_mismatch: 'Move mismatch',
};

export const ALERT_STATE_LABELS: Record<AlertState, string> = {
  open: 'Open',
  resolved: 'Resolved',
  dismissed: 'Dismissed',
};

const SEVERITY_LABELS: Record<AlertSeverity, string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
};

export const SEVERITY_COLORS: Record<AlertSeverity, ColorName> = {
  low: 'warning',
  medium: 'warning',
  high: 'danger',
};

const PROBLEM_PREFIXES: Record<AlertKind, string> = {
  release_removed: 'Taken down from',
  market_blocked: 'Blocked in your country on',
  track_unplayable: 'Not every track plays on',
  release_no_show: "Hasn't arrived on",
  foreign_release: 'Unexpected credit on',
  misfiled_release: 'On the wrong profile on',
  details_changed: 'Details changed on',
  move_mismatch: 'New version differs on',
};

/** What a group is about: a title, or "23 releases". */
export function formatAlertSubject(group: AlertGroup): string {
  const { releaseTitle, evidence } = group.firstAlert;
  if (group.releaseCount > 1) {
    return formatCount(group.releaseCount, 'release');
  }
  return releaseTitle ?? evidence.foundTitle ?? 'An unknown release';
}

/** "Taken down from Deezer" */
export function formatAlertProblem({ kind, platforms }: AlertGroup): string {
  return `${PROBLEM_PREFIXES[kind]} ${formatPlatformSummary(platforms)}`;
}

/** "Takedown · High" while open, then "Takedown · Resolved". */
export function formatAlertLabel({
  type,
  severity,
  state,
}: AlertClassification): string {
  const status =
    state === 'open' ? SEVERITY_LABELS[severity] : ALERT_STATE_LABELS[state];
  return `${ALERT_TYPE_LABELS[type]} · ${status}`;
}

/** Where the group's only release is live now. */
export function formatRemainingCoverage(
  group: AlertGroup,
  release: Release,
): string {
  const { liveCount, monitoredCount, coverage } = release;
  const missingCount = coverage.filter(
    ({ platform, state }) =>
      state === 'missing' && group.platforms.includes(platform),
  ).length;
  const isLiveElsewhere =
    missingCount > 0 &&
    liveCount > 1 &&
    liveCount + missingCount === monitoredCount;
  return group.kind === 'release_removed' && isLiveElsewhere
    ? `Still live on the other ${liveCount} platforms`
    : formatCoverage(release);
}

export function describeClosedGroup({ type, state, firstAlert }: AlertGroup): {
  title: string;
  detail: string;
} {
  const { causeEndedAt, closedAt } = firstAlert;
  if (causeEndedAt) {
    return {
      title: `Ended ${formatDayAndTime(causeEndedAt)}`,
      detail: "If it happens again, you'll get a new alert.",
    };
  }
  const action = state === 'dismissed' ? 'Dismissed' : 'Marked resolved';
  return {
    title: closedAt ? `${action} ${formatDayAndTime(closedAt)}` : action,
    detail:
      type === 'takedown'
        ? "Closing the alert doesn't bring your music back."
        : 'It stays closed unless something changes.',
  };
}
