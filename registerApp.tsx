import { useEffect, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import {
  registerHeadlessFetch,
  scheduleBackgroundFetch,
} from './services/native/backgroundFetch';
import type { Services } from './services/types';

/** Registers the root component and the background task with the native app. */
export function registerApp(services: Services): void {
  function Root(): ReactElement {
    // In an effect, so that a headless launch does not reschedule the task that it runs.
    useEffect(() => scheduleBackgroundFetch(services), []);

    return <App services={services} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
  registerHeadlessFetch(services);
}
