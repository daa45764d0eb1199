import BackgroundFetch from 'react-native-background-fetch';
import { ApiError } from '../api/ApiError';
import { createApiClient } from '../api/client';
import { deliverPushMessages } from '../push/deliverPushMessages';
import type { Services } from '../types';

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

export async function scheduleBackgroundFetch(
  services: Services,
): Promise<void> {
  // `configure` rejects when the user has turned off Background App Refresh.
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
  const { tokenStorage, push, crashReporter } = services;
  try {
    const credentials = await tokenStorage.load();
    // Without permission, delivery would acknowledge messages that nobody saw.
    if (credentials && (await push.permission()) === 'granted') {
      const api = createApiClient(services, { token: credentials.token });
      await deliverPushMessages(api, push);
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
