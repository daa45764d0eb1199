import { workspacePlanService } from '../planService';
import type { Services } from '../types';
import type { BuildConfig } from './buildConfig';
import { clipboard } from './clipboard';
import { createCrashReporter } from './crashReporter';
import { keyValueStorage } from './keyValueStorage';
import { linkOpener } from './linkOpener';
import { NativeDatePicker } from './NativeDatePicker';
import { NativeWebView } from './NativeWebView';
import { createNetworkStatus } from './networkStatus';
import { NotifeePushService } from './NotifeePushService';
import { openEventSocket } from './openEventSocket';
import { passkeyService } from './passkeyService';
import { shareSheet } from './shareSheet';
import { splashScreen } from './splashScreen';
import { tokenStorage } from './tokenStorage';

/** Call once, from the entry point: it starts Sentry and subscribes to notification events. */
export function createNativeServices({
  apiUrl,
  sentryDsn,
}: BuildConfig): Services {
  return {
    apiUrl,
    crashReporter: createCrashReporter(sentryDsn),
    openEventSocket,
    tokenStorage,
    keyValueStorage,
    networkStatus: createNetworkStatus(),
    clipboard,
    linkOpener,
    shareSheet,
    splashScreen,
    push: new NotifeePushService(keyValueStorage),
    plan: workspacePlanService,
    passkeys: passkeyService,
    WebView: NativeWebView,
    DatePicker: NativeDatePicker,
  };
}
