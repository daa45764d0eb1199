import type { PlatformCode } from './platform';
import { listPlatforms, type Release } from './release';
import type { Schemas } from './schemas';

export type Check = Schemas['Check'];
export type CheckPlatform = Schemas['CheckPlatform'];

export type LookupOutcome = 'pending' | 'found' | 'absent' | 'inconclusive';

export function isInProgress({ state }: Check | CheckPlatform): boolean {
  return state === 'queued' || state === 'running';
}

/** The outcome of a check of one release on one platform. */
export function getLookupOutcome(
  check: Check,
  platform: PlatformCode,
): LookupOutcome {
  const part = check.platforms.find(other => other.platform === platform);
  if (!part) {
    return 'inconclusive';
  }
  if (isInProgress(part)) {
    return 'pending';
  }
  if (part.foundCount > 0) {
    return 'found';
  }
  return part.absentCount > 0 ? 'absent' : 'inconclusive';
}

/** The monitored platforms with `outcome`, without those marked as not delivered. */
export function listPlatformsByOutcome(
  check: Check,
  release: Release,
  outcome: LookupOutcome,
): PlatformCode[] {
  return listPlatforms(
    release,
    ({ platform, state }) =>
      state !== 'not_delivered' &&
      getLookupOutcome(check, platform) === outcome,
  );
}
