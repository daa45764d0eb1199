import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../types';

export function createNetworkStatus(): NetworkStatus {
  // The default probe requests a Google URL. ConnectivityMonitor probes the API instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe: listener => {
      // `isConnected` is null while unknown, which must not disable writes.
      const unsubscribe = NetInfo.addEventListener(({ isConnected }) =>
        listener(isConnected !== false),
      );
      // iOS sends no network events to a suspended app.
      const appStateSubscription = AppState.addEventListener(
        'change',
        state => {
          if (state === 'active') {
            NetInfo.refresh();
          }
        },
      );
      return () => {
        unsubscribe();
        appStateSubscription.remove();
      };
    },
  };
}
