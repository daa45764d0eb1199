import type { KeyValueStorage } from '../types';

const ACCOUNT_KEY_PREFIX = 'account/';

/** Every stored value of an account has a key with this prefix. */
export function getAccountKeyPrefix(accountId: string): string {
  return `${ACCOUNT_KEY_PREFIX}${accountId}/`;
}

/** Erases the cache, write queue and UI state of every account except `keptAccountId`. */
export async function eraseAccountData(
  storage: KeyValueStorage,
  keptAccountId?: string,
): Promise<void> {
  const keys = await storage.getAllKeys();
  const isKept = (key: string): boolean =>
    keptAccountId !== undefined &&
    key.startsWith(getAccountKeyPrefix(keptAccountId));
  await storage.removeMany(
    keys.filter(key => key.startsWith(ACCOUNT_KEY_PREFIX) && !isKept(key)),
  );
}
