import moment, { type MomentInput } from 'moment';
import { listPlatformsByOutcome, type Check } from '../model/check';
import {
  hasUnplayableTracks,
  listPlatforms,
  type Release,
} from '../model/release';
import { formatClockTime } from './dates';
import { formatPlatformNames } from './platforms';

interface CheckResultText {
  tone: 'success' | 'warning' | 'danger' | 'neutral';
  title: string;
  detail: string;
}

/** Describes a finished check of `release`. */
export function describeCheckResult(
  check: Check,
  release: Release,
): CheckResultText {
  if (check.state === 'failed') {
    return {
      tone: 'danger',
      title: 'The check failed. The earlier results still show.',
      detail: check.error ?? 'Nothing was changed.',
    };
  }
  const found = listPlatformsByOutcome(check, release, 'found');
  const absent = listPlatformsByOutcome(check, release, 'absent');
  const unchecked = listPlatformsByOutcome(check, release, 'inconclusive');
  const unplayable = listPlatforms(release, hasUnplayableTracks);
  const changed = listPlatforms(release, ({ state }) => state === 'changed');
  const problems = [
    absent.length > 0 &&
      (release.isUpcoming
        ? "It isn't out yet."
        : `Not found on ${formatPlatformNames(absent)}.`),
    unplayable.length > 0 &&
      `Not every track plays on ${formatPlatformNames(unplayable)}.`,
    changed.length > 0 && `Details changed on ${formatPlatformNames(changed)}.`,
    unchecked.length > 0 && `Couldn't check ${formatPlatformNames(unchecked)}.`,
  ].filter(Boolean);
  const problemTone = release.isUpcoming ? 'neutral' : 'warning';
  return {
    tone: problems.length === 0 ? 'success' : problemTone,
    title: 'Check finished',
    detail: [
      `Found on ${found.length} of ${release.monitoredCount}.`,
      ...problems,
    ].join(' '),
  };
}

/** Rounds up to a whole minute, so that a tap at the time shown is allowed. */
export function formatCheckCooldown(nextAllowedAt: MomentInput): string {
  const time = moment(nextAllowedAt).add({ minutes: 1, milliseconds: -1 });
  return `Checked recently — next allowed at ${formatClockTime(time)}`;
}
