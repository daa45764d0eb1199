import { createStore, type StoreApi } from 'zustand';
import {
  createJSONStorage,
  persist,
  type StateStorage,
} from 'zustand/middleware';

const FORMAT_VERSION = 1;

/**
 * Returns a store that holds the state saved under `key` and saves every change.
 * After `onReadError`, the store holds `initialState`, and its first change overwrites the saved state.
 */
export async function createPersistedStore<State>(
  storage: StateStorage,
  key: string,
  initialState: State,
  onReadError?: (error: unknown) => void,
): Promise<StoreApi<State>> {
  const store = createStore<State>()(
    persist(() => initialState, {
      name: key,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      migrate: (_state, version) => {
        throw new Error(`no migration for format version ${version} of ${key}`);
      },
      onRehydrateStorage: () => (_state, error) => {
        if (error) {
          onReadError?.(error);
        }
      },
    }),
  );
  await store.persist.rehydrate();
  return store;
}
