import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { ApiError } from '../api/ApiError';
import { createApiClient } from '../api/client';
import { deliverPushMessages } from '../push/deliverPushMessages';
import type { Services, Unsubscribe } from '../types';

/** The shortest interval that either operating system accepts. */
const FETCH_INTERVAL_MINUTES = 15;

/** Android runs this task, without any UI, after the app was closed. */
export function registerHeadlessFetch(services: Services): void {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
      return;
    }
    await runFetchTask(services, taskId);
  });
}

/** Also schedules on each return to the foreground, because Background App Refresh can be off at launch. */
export function scheduleBackgroundFetch(services: Services): Unsubscribe {
  const scheduleFetch = (): void => {
    configureFetch(services).catch(services.crashReporter.reportError);
  };
  scheduleFetch();
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'active') {
      scheduleFetch();
    }
  });
  return () => subscription.remove();
}

async function configureFetch(services: Services): Promise<void> {
  // `configure` rejects while Background App Refresh is off.
  if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
    return;
  }
  await BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    taskId => runFetchTask(services, taskId),
    taskId => BackgroundFetch.finish(taskId),
  );
}

async function runFetchTask(services: Services, taskId: string): Promise<void> {
  const { tokenStorage, crashReporter } = services;
  try {
    const credentials = await tokenStorage.load();
    if (credentials) {
      const { token } = credentials;
      const api = createApiClient(services, { token });
      await deliverPushMessages(services, { api, token });
    }
  } catch (error) {
    // After a failed request, the server keeps the messages for the next fetch.
    if (!(error instanceof ApiError)) {
      crashReporter.reportError(error);
    }
  } finally {
    BackgroundFetch.finish(taskId);
  }
}
