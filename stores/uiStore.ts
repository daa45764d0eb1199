import type { StoreApi } from 'zustand';
import type { KeyValueStorage } from '../services/types';
import { createPersistedStore } from './createPersistedStore';

/** One account's choices on this phone. */
export interface UiState {
  /** Starts as the account's pref, once the workspace has loaded. */
  currentArtistId: string | null;
  /** The user chose the read-only tabs over Finish setup. */
  hasChosenReadOnly: boolean;
}

export function loadUiStore(
  storage: KeyValueStorage,
  key: string,
): Promise<StoreApi<UiState>> {
  return createPersistedStore<UiState>(storage, key, {
    currentArtistId: null,
    hasChosenReadOnly: false,
  });
}
