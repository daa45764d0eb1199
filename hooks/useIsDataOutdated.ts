import type { UseQueryResult } from '@tanstack/react-query';
import { useIsOnline } from './useIsOnline';

/** The default interval between scheduled checks. */
const MAX_CURRENT_AGE_MS = 60 * 60_000;

/** Whether the server may know of a problem that one of the cached results does not show. */
export function useIsDataOutdated(queries: UseQueryResult[]): boolean {
  const isOnline = useIsOnline();
  return !isOnline || queries.some(isResultOutdated);
}

function isResultOutdated({
  dataUpdatedAt,
  isFetching,
  isRefetchError,
}: UseQueryResult): boolean {
  const isOld = Date.now() - dataUpdatedAt > MAX_CURRENT_AGE_MS;
  return isRefetchError || (isOld && isFetching);
}
