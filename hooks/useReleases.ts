import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import type { Release, ReleaseDetail } from '../model/release';
import { fetchAllPages } from '../services/api/fetchAllPages';
import { queryKeys } from '../services/cache/queryKeys';

/** Loads the whole catalog, so that search and report drafts work offline. */
export function useReleases(artistId: string): UseQueryResult<Release[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.releases(artistId),
    queryFn: () =>
      fetchAllPages(query =>
        api.get('/artists/{id}/releases', { path: { id: artistId }, query }),
      ),
  });
}

export function useRelease(releaseId: string): UseQueryResult<ReleaseDetail> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.release(releaseId),
    queryFn: () => api.get('/releases/{id}', { path: { id: releaseId } }),
  });
}
