import { workspacePlanService } from '../../services/planService';
import type { Services } from '../../services/types';
import { FakePushService } from '../FakePushService';
import { browserNetworkStatus, openBrowserEventSocket } from './browserNetwork';
import { browserPasskeyService } from './browserPasskeys';
import { browserKeyValueStorage, browserTokenStorage } from './browserStorage';
import { PreviewDatePicker } from './PreviewDatePicker';
import { PreviewWebView } from './PreviewWebView';

export const previewPushService = new FakePushService();

/** Browser stand-ins for the services that need a phone. */
export const previewServices: Services = {
  apiUrl: API_URL,
  openEventSocket: openBrowserEventSocket,
  tokenStorage: browserTokenStorage,
  keyValueStorage: browserKeyValueStorage,
  networkStatus: browserNetworkStatus,
  clipboard: { copyText: text => navigator.clipboard.writeText(text) },
  linkOpener: {
    openUrl: async url => {
      window.open(url, '_blank', 'noopener');
    },
    // The dev panel stands in for the system's notification settings.
    openSystemSettings: async () =>
      document.querySelector('details')?.setAttribute('open', ''),
  },
  shareSheet: { shareText: text => navigator.clipboard.writeText(text) },
  splashScreen: { hide: () => {} },
  crashReporter: { reportError: error => window.reportError(error) },
  push: previewPushService,
  plan: workspacePlanService,
  passkeys: browserPasskeyService,
  WebView: PreviewWebView,
  DatePicker: PreviewDatePicker,
};
