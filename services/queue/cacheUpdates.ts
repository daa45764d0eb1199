import type {
  InfiniteData,
  QueryClient,
  QueryKey,
} from '@tanstack/react-query';
import type { AlertGroup, AlertGroupPage } from '../../model/alert';
import {
  applyWriteToAlertGroup,
  applyWriteToReports,
  applyWriteToWorkspace,
  type QueuedWrite,
} from '../../model/queuedWrite';
import type { Report } from '../../model/report';
import type { Workspace } from '../../model/workspace';
import { invalidateMatchingQueries } from '../cache/invalidation';
import type { ResourceName } from '../cache/queryKeys';

const RESOURCES_BY_WRITE_TYPE: Record<QueuedWrite['type'], ResourceName[]> = {
  markGroupRead: ['workspace', 'alertGroup', 'alertGroups'],
  markAllRead: ['workspace', 'alertGroup', 'alertGroups'],
  saveReport: ['workspace', 'reports'],
  deleteReport: ['workspace', 'reports'],
  updatePrefs: ['workspace'],
};

/** Shows a write in the cached data before the server has it. */
export function applyWriteToCache(
  queryClient: QueryClient,
  write: QueuedWrite,
): void {
  function updateQueries<Data>(
    resource: ResourceName,
    update: (data: Data, queryKey: QueryKey) => Data,
  ): void {
    if (!RESOURCES_BY_WRITE_TYPE[write.type].includes(resource)) {
      return;
    }
    const queries = queryClient
      .getQueryCache()
      .findAll({ queryKey: [resource] });
    for (const { queryKey, state } of queries) {
      // The offline banner shows the time of the last fetch, not of a local write.
      queryClient.setQueryData<Data>(
        queryKey,
        data => data && update(data, queryKey),
        { updatedAt: state.dataUpdatedAt },
      );
    }
  }

  updateQueries<Workspace>('workspace', workspace =>
    applyWriteToWorkspace(workspace, write),
  );
  updateQueries<AlertGroup>('alertGroup', group =>
    applyWriteToAlertGroup(group, write),
  );
  updateQueries<InfiniteData<AlertGroupPage>>('alertGroups', data => ({
    ...data,
    pages: data.pages.map(page => ({
      ...page,
      items: page.items.map(group => applyWriteToAlertGroup(group, write)),
    })),
  }));
  updateQueries<Report[]>('reports', (reports, [, parameters]) =>
    applyWriteToReports(reports, write, parameters?.artistId ?? ''),
  );
}

/** Replaces the local result of a write with the server's. */
export function invalidateWrittenQueries(
  queryClient: QueryClient,
  write: QueuedWrite,
): void {
  invalidateMatchingQueries(queryClient, ({ queryKey: [resource] }) =>
    RESOURCES_BY_WRITE_TYPE[write.type].includes(resource),
  );
}
