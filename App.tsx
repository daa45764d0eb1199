import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { AppThemeProvider } from './components/root/AppThemeProvider';
import { CrashScreen } from './components/root/CrashScreen';
import { UnreadableWritesGate } from './components/root/UnreadableWritesGate';
import { RuntimeContext } from './contexts/RuntimeContext';
import { useAccountLinking } from './navigation/linking';
import { RootNavigator } from './navigation/RootNavigator';
import { startRuntime, type Runtime } from './services/runtime';
import type { Services } from './services/types';

export function App({ services }: { services: Services }): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime>();
  const linking = useAccountLinking(services.apiUrl);

  useEffect(() => {
    const runtimePromise = startRuntime(services);
    runtimePromise.then(setRuntime);
    return () => {
      runtimePromise.then(({ stop }) => stop());
    };
  }, [services]);

  // The splash screen covers the app until the stored theme and session are on screen.
  useEffect(() => runtime?.services.splashScreen.hide(), [runtime]);

  if (!runtime) {
    return null;
  }
  return (
    <RuntimeContext value={runtime}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <AppThemeProvider>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={error => services.crashReporter.reportError(error)}
            >
              <UnreadableWritesGate>
                <RootNavigator linking={linking} />
              </UnreadableWritesGate>
            </ErrorBoundary>
          </AppThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </RuntimeContext>
  );
}
