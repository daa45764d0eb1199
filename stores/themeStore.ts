import type { StoreApi } from 'zustand';
import type { ThemePreference } from '../model/workspace';
import type { KeyValueStorage } from '../services/types';
import { createPersistedStore } from './createPersistedStore';

/** A copy of the theme pref that is available before sign-in and before the workspace loads. */
export interface ThemeState {
  preference: ThemePreference;
}

export function loadThemeStore(
  storage: KeyValueStorage,
): Promise<StoreApi<ThemeState>> {
  return createPersistedStore<ThemeState>(storage, 'theme', {
    preference: 'system',
  });
}
