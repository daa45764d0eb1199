import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSession } from '../contexts/SessionContext';
import type {
  Alert,
  AlertClosure,
  AlertFilter,
  AlertGroup,
  AlertGroupPage,
} from '../model/alert';
import { applyWriteToAlertGroup } from '../model/queuedWrite';
import type { ApiClient } from '../services/api/client';
import { fetchAllPages } from '../services/api/fetchAllPages';
import {
  findCachedGroup,
  flattenPages,
  listCachedGroups,
} from '../services/cache/alertLists';
import { queryKeys } from '../services/cache/queryKeys';
import { useWrite, type Write } from './useWrite';

export function useAlertGroups(
  filter: AlertFilter,
  { isSubscribed = true } = {},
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
    subscribed: isSubscribed,
  });
}

/** Answers a filter offline, when only a queued read mark can change the result. */
export function useCachedAlertGroups(filter: AlertFilter): AlertGroup[] {
  const { queryClient, writeQueue } = useSession();
  const writes = useStore(writeQueue.store, state => state.pendingWrites);
  return listCachedGroups(queryClient, filter).map(group =>
    writes.reduce(applyWriteToAlertGroup, group),
  );
}

/** Starts from the group's row in a cached list, so that it opens at once and offline. */
export function useAlertGroup(groupId: string): UseQueryResult<AlertGroup> {
  const { api, queryClient, writeQueue } = useSession();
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
    initialData: () => findCachedGroup(queryClient, groupId)?.group,
    initialDataUpdatedAt: () =>
      findCachedGroup(queryClient, groupId)?.updatedAt,
    refetchOnMount: 'always',
  });
}

/** Every alert of a group, open or closed. */
export function getGroupAlertsQuery(
  api: ApiClient,
  artistId: string,
  groupId: string,
): UseQueryOptions<Alert[]> {
  return {
    queryKey: queryKeys.groupAlerts(artistId, groupId),
    queryFn: () =>
      fetchAllPages(query =>
        api.get('/artists/{id}/alerts', {
          path: { id: artistId },
          query: { ...query, groupId },
        }),
      ),
  };
}

export function useGroupAlerts(group: AlertGroup): UseQueryResult<Alert[]> {
  const { api } = useSession();
  return useQuery(getGroupAlertsQuery(api, group.artistId, group.id));
}

export type CloseAlertGroup = Write<AlertGroup, AlertClosure>;

export function useCloseAlertGroup(groupId: string): CloseAlertGroup {
  const { api, queryClient } = useSession();
  const path = { id: groupId };
  return useWrite({
    topic: 'alerts',
    send: (closure: AlertClosure) =>
      api.patch('/alert-groups/{id}', { path, body: closure }),
    findResult: async () => {
      const group = await api.get('/alert-groups/{id}', { path });
      return group.state === 'open' ? undefined : group;
    },
    onSuccess: group => {
      queryClient.setQueryData(queryKeys.alertGroup(groupId), group);
    },
  });
}
