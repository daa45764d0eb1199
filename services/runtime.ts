import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { StoreApi } from 'zustand';
import { loadThemeStore, type ThemeState } from '../stores/themeStore';
import { ConnectivityMonitor } from './session/ConnectivityMonitor';
import { SessionManager } from './session/SessionManager';
import type { Services } from './types';

/** The state that lives as long as the app's UI does. */
export interface Runtime {
  services: Services;
  sessionManager: SessionManager;
  themeStore: StoreApi<ThemeState>;
  stop(): void;
}

/** Reads everything that the first frame needs from the phone's storage. */
export async function startRuntime(services: Services): Promise<Runtime> {
  const connectivity = new ConnectivityMonitor(services);
  const stopConnectivity = connectivity.start();
  // iOS also launches the app in the background, for background fetch.
  focusManager.setFocused(AppState.currentState !== 'background');
  const appStateSubscription = AppState.addEventListener('change', state =>
    focusManager.setFocused(state !== 'background'),
  );

  const sessionManager = new SessionManager(services, connectivity);
  const [themeStore] = await Promise.all([
    loadThemeStore(services.keyValueStorage),
    // With an unreadable keychain, the user signs in again.
    sessionManager.restoreSession().catch(services.crashReporter.reportError),
  ]);

  return {
    services,
    sessionManager,
    themeStore,
    stop: () => {
      sessionManager.closeSession();
      appStateSubscription.remove();
      stopConnectivity();
    },
  };
}
