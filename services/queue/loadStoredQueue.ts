import { createStore, type StoreApi } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import { createPersistedStore } from '../../stores/createPersistedStore';
import type { Services } from '../types';
import { EMPTY_QUEUE_STATE, type WriteQueueState } from './WriteQueue';

export interface QueueStorageState {
  /** The queue's last change is only in memory. */
  hasSaveFailed: boolean;
}

interface StoredQueue {
  store: StoreApi<WriteQueueState>;
  storageStatus: StoreApi<QueueStorageState>;
  /** `store` is empty although storage can hold writes, which its first change overwrites. */
  isUnreadable: boolean;
}

export async function loadStoredQueue(
  { keyValueStorage, crashReporter }: Services,
  queueKey: string,
): Promise<StoredQueue> {
  const storageStatus = createStore<QueueStorageState>(() => ({
    hasSaveFailed: false,
  }));
  const monitoredStorage: StateStorage = {
    getItem: key => keyValueStorage.getItem(key),
    removeItem: key => keyValueStorage.removeItem(key),
    setItem: async (key, value) => {
      try {
        await keyValueStorage.setItem(key, value);
        storageStatus.setState({ hasSaveFailed: false });
      } catch (error) {
        storageStatus.setState({ hasSaveFailed: true });
        crashReporter.reportError(error);
      }
    },
  };

  let isUnreadable = false;
  const store = await createPersistedStore(
    monitoredStorage,
    queueKey,
    EMPTY_QUEUE_STATE,
    error => {
      isUnreadable = true;
      crashReporter.reportError(error);
    },
  );
  return { store, storageStatus, isUnreadable };
}
