import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import type { Overview } from '../model/overview';
import { queryKeys } from '../services/cache/queryKeys';
import { useIsOnline } from './useIsOnline';

/** The default interval between scheduled checks. */
const MAX_CURRENT_AGE_MS = 60 * 60_000;

export function useOverview(artistId: string): UseQueryResult<Overview> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.overview(artistId),
    queryFn: () =>
      api.get('/artists/{id}/overview', { path: { id: artistId } }),
  });
}

/** Whether the server may know of a problem that the cached overview does not show. */
export function useIsOverviewOutdated({
  dataUpdatedAt,
  isFetching,
  isRefetchError,
}: UseQueryResult<Overview>): boolean {
  const isOnline = useIsOnline();
  const isOld = Date.now() - dataUpdatedAt > MAX_CURRENT_AGE_MS;
  return !isOnline || isRefetchError || (isOld && isFetching);
}
