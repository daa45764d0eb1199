import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import {
  matchesFilter,
  type AlertFilter,
  type AlertGroup,
  type AlertGroupPage,
} from '../../model/alert';
import { queryKeys } from './queryKeys';

interface CachedAlertList {
  filter: AlertFilter;
  groups: AlertGroup[];
  /** Every page is loaded. */
  isComplete: boolean;
  updatedAt: number;
}

/** A group that is read between two page requests is on both pages, and is returned once. */
export function flattenPages({
  pages,
}: InfiniteData<AlertGroupPage>): AlertGroup[] {
  const groups = pages.flatMap(page => page.items);
  return [...new Map(groups.map(group => [group.id, group])).values()];
}

/** Returns the group's row in the newest list that has it. */
export function findCachedGroup(
  queryClient: QueryClient,
  groupId: string,
): { group: AlertGroup; updatedAt: number } | undefined {
  return readListsOldestFirst(queryClient)
    .flatMap(({ groups, updatedAt }) =>
      groups
        .filter(({ id }) => id === groupId)
        .map(group => ({ group, updatedAt })),
    )
    .at(-1);
}

/** Returns the rows of every cached list that match `filter`. The server may have more. */
export function listCachedGroups(
  queryClient: QueryClient,
  filter: AlertFilter,
): AlertGroup[] {
  let groups: AlertGroup[] = [];
  for (const list of readListsOldestFirst(queryClient)) {
    const listedIds = new Set(list.groups.map(({ id }) => id));
    // A group that a newer complete list omits has since left that list's state.
    const isOutdated = (group: AlertGroup): boolean =>
      listedIds.has(group.id) ||
      (list.isComplete && matchesFilter(group, list.filter));
    groups = [...groups.filter(group => !isOutdated(group)), ...list.groups];
  }
  return groups.filter(group => matchesFilter(group, filter));
}

/** Keeps the first page of a list that has left the screen, because a refetch requests every cached page. */
export function discardLaterPages(
  queryClient: QueryClient,
  filter: AlertFilter,
): void {
  const queryKey = queryKeys.alertGroups(filter);
  const { data, dataUpdatedAt } =
    queryClient.getQueryState<InfiniteData<AlertGroupPage>>(queryKey) ?? {};
  if (!data || data.pages.length === 1) {
    return;
  }
  queryClient.setQueryData(
    queryKey,
    { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    { updatedAt: dataUpdatedAt },
  );
  // `setQueryData` clears an earlier invalidation.
  queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
}

function readListsOldestFirst(queryClient: QueryClient): CachedAlertList[] {
  return queryClient
    .getQueriesData<InfiniteData<AlertGroupPage>>({ queryKey: ['alertGroups'] })
    .flatMap(([queryKey, data]) =>
      data
        ? {
            filter: queryKey[1] as AlertFilter,
            groups: flattenPages(data),
            isComplete: !data.pages.at(-1)?.nextCursor,
            updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0,
          }
        : [],
    )
    .sort((a, b) => a.updatedAt - b.updatedAt);
}
