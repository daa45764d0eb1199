import { listPlatformsByOutcome, type Check } from '../model/check';
import { isPartlyUnavailable, type Release } from '../model/release';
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
  const sentences = [
    `Found on ${found.length} of ${release.monitoredCount}.`,
    absent.length > 0 &&
      (release.isUpcoming
        ? "It isn't out yet."
        : `Not found on ${formatPlatformNames(absent)}.`),
    unchecked.length > 0 && `Couldn't check ${formatPlatformNames(unchecked)}.`,
  ];
  return {
    tone: getResultTone(found.length, release),
    title: 'Check finished',
    detail: sentences.filter(Boolean).join(' '),
  };
}

function getResultTone(
  foundCount: number,
  release: Release,
): CheckResultText['tone'] {
  if (foundCount === release.monitoredCount && !isPartlyUnavailable(release)) {
    return 'success';
  }
  return release.isUpcoming ? 'neutral' : 'warning';
}
