import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';
import { getWrittenReportId } from '../../model/queuedWrite';
import { loadUiStore, type UiState } from '../../stores/uiStore';
import type { ApiClient } from '../api/client';
import { createQueryClient } from '../cache/queryClient';
import { QueryPersister } from '../cache/QueryPersister';
import {
  applyWriteToCache,
  invalidateWrittenQueries,
} from '../queue/cacheUpdates';
import {
  loadStoredQueue,
  type QueueStorageState,
} from '../queue/loadStoredQueue';
import { sendWrite } from '../queue/sendWrite';
import { WriteQueue } from '../queue/WriteQueue';
import type { Credentials, Services } from '../types';
import { getAccountKeyPrefix } from './accountStorage';
import { LiveUpdates } from './LiveUpdates';

/** Everything that belongs to one signed-in account. Nothing is shared between sessions. */
export interface Session extends Credentials {
  api: ApiClient;
  queryClient: QueryClient;
  writeQueue: WriteQueue;
  /** The stored queue could not be read. The next enqueued write would overwrite it. */
  hasUnreadableWrites: boolean;
  queueStorageStatus: StoreApi<QueueStorageState>;
  liveUpdates: LiveUpdates;
  uiStore: StoreApi<UiState>;
  close(): void;
}

/** Restores the account's stored data and starts syncing it. It awaits no request. */
export async function openSession(
  services: Services,
  { accountId, token }: Credentials,
  api: ApiClient,
): Promise<Session> {
  const { keyValueStorage, crashReporter } = services;
  const keyPrefix = getAccountKeyPrefix(accountId);
  const queryClient = createQueryClient();
  const persister = new QueryPersister(
    queryClient,
    keyValueStorage,
    `${keyPrefix}query/`,
    crashReporter.reportError,
  );

  const [uiStore, storedQueue] = await Promise.all([
    loadUiStore(keyValueStorage, `${keyPrefix}ui`),
    loadStoredQueue(services, `${keyPrefix}writes`),
    // An unreadable cache is fetched again.
    persister.restoreQueries().catch(crashReporter.reportError),
  ]);

  const writeQueue = new WriteQueue(storedQueue.store, {
    send: write => sendWrite(api, write),
    onEnqueued: write => applyWriteToCache(queryClient, write),
    onSettled: write => invalidateWrittenQueries(queryClient, write),
  });
  // A draft that was saved after its session ended is only in the queue.
  writeQueue
    .getUnsyncedWrites()
    .filter(write => getWrittenReportId(write) !== undefined)
    .forEach(write => applyWriteToCache(queryClient, write));

  const liveUpdates = new LiveUpdates(
    services,
    token,
    queryClient,
    () => uiStore.getState().currentArtistId,
  );
  const stopCallbacks = [
    persister.start(),
    writeQueue.start(),
    liveUpdates.start(),
  ];

  return {
    accountId,
    token,
    api,
    queryClient,
    writeQueue,
    hasUnreadableWrites: storedQueue.isUnreadable,
    queueStorageStatus: storedQueue.storageStatus,
    liveUpdates,
    uiStore,
    close: () => stopCallbacks.forEach(stop => stop()),
  };
}
