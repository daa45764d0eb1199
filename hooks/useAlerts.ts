import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import type {
  Alert,
  AlertFilter,
  AlertGroup,
  AlertGroupPage,
} from '../model/alert';
import { applyWriteToAlertGroup } from '../model/queuedWrite';
import { fetchAllPages } from '../services/api/fetchAllPages';
import { queryKeys } from '../services/cache/queryKeys';

function flattenPages(
  data: InfiniteData<AlertGroupPage> | undefined,
): AlertGroup[] {
  return data?.pages.flatMap(page => page.items) ?? [];
}

export function useAlertGroups(
  filter: AlertFilter,
): UseInfiniteQueryResult<AlertGroup[]> {
  const { api, writeQueue } = useSession();
  return useInfiniteQuery({
    queryKey: queryKeys.alertGroups(filter),
    queryFn: async ({ pageParam }): Promise<AlertGroupPage> => {
      const page = await api.get('/alert-groups', {
        query: { ...filter, cursor: pageParam || undefined },
      });
      const writes = writeQueue.getUnsyncedWrites();
      return {
        ...page,
        items: page.items.map(group =>
          writes.reduce(applyWriteToAlertGroup, group),
        ),
      };
    },
    initialPageParam: '',
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  });
}

/** Starts from the group's row in a cached list, so that it opens at once and offline. */
export function useAlertGroup(groupId: string): UseQueryResult<AlertGroup> {
  const { api, queryClient, writeQueue } = useSession();

  function findListedGroup():
    { group: AlertGroup; updatedAt: number } | undefined {
    const lists = queryClient.getQueriesData<InfiniteData<AlertGroupPage>>({
      queryKey: ['alertGroups'],
    });
    return lists
      .flatMap(([queryKey, data]) => {
        const group = flattenPages(data).find(({ id }) => id === groupId);
        return group
          ? {
              group,
              updatedAt:
                queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
            }
          : [];
      })
      .sort((a, b) => b.updatedAt - a.updatedAt)[0];
  }

  return useQuery({
    queryKey: queryKeys.alertGroup(groupId),
    queryFn: async () => {
      const group = await api.get('/alert-groups/{id}', {
        path: { id: groupId },
      });
      return writeQueue
        .getUnsyncedWrites()
        .reduce(applyWriteToAlertGroup, group);
    },
    initialData: () => findListedGroup()?.group,
    initialDataUpdatedAt: () => findListedGroup()?.updatedAt,
    refetchOnMount: 'always',
  });
}

/** Every alert of a group, open or closed. */
export function useGroupAlerts({
  id,
  artistId,
}: AlertGroup): UseQueryResult<Alert[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.groupAlerts(artistId, id),
    queryFn: () =>
      fetchAllPages(query =>
        api.get('/artists/{id}/alerts', {
          path: { id: artistId },
          query: { ...query, groupId: id },
        }),
      ),
  });
}
