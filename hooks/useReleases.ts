import {
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import { useCurrentArtist } from '../contexts/WorkspaceContext';
import {
  expandListItem,
  hasSameCoverage,
  type PartialReleaseDetail,
  type Release,
  type ReleaseDetail,
} from '../model/release';
import { hasErrorCode } from '../services/api/ApiError';
import type { ApiClient } from '../services/api/client';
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

export function getReleaseQuery(
  api: ApiClient,
  releaseId: string,
): UseQueryOptions<ReleaseDetail> {
  return {
    queryKey: queryKeys.release(releaseId),
    queryFn: () => api.get('/releases/{id}', { path: { id: releaseId } }),
  };
}

type PartialReleaseQuery = Pick<
  UseQueryResult<PartialReleaseDetail>,
  'data' | 'dataUpdatedAt' | 'error' | 'isRefetchError' | 'refetch'
>;

/** Uses the release's list item while the detail is absent or outdated, so that it opens at once and offline. */
export function usePartialRelease(releaseId: string): PartialReleaseQuery {
  const detailQuery = useQuery(getReleaseQuery(useSession().api, releaseId));
  const listQuery = useReleases(useCurrentArtist().id);
  const { data: detail, error, refetch } = detailQuery;
  const listItem = listQuery.data?.find(({ id }) => id === releaseId);

  if (hasErrorCode(error, 'not_found')) {
    return { ...detailQuery, data: undefined };
  }
  if (!listItem) {
    return detailQuery;
  }
  const isListNewer = listQuery.dataUpdatedAt > detailQuery.dataUpdatedAt;
  if (detail && (!isListNewer || hasSameCoverage(detail, listItem))) {
    return detailQuery;
  }
  return {
    data: expandListItem(listItem),
    dataUpdatedAt: listQuery.dataUpdatedAt,
    error,
    isRefetchError: error !== null,
    refetch,
  };
}
