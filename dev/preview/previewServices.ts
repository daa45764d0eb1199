import { workspacePlanService } from '../../services/planService';
import type { Services } from '../../services/types';
import { browserNetworkStatus, openBrowserEventSocket } from './browserNetwork';
import { browserKeyValueStorage, browserTokenStorage } from './browserStorage';
import { PreviewDatePicker } from './PreviewDatePicker';
import { PreviewWebView } from './PreviewWebView';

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
    openSystemSettings: async () => {},
  },
  shareSheet: { shareText: text => navigator.clipboard.writeText(text) },
  splashScreen: { hide: () => {} },
  crashReporter: { reportError: error => window.reportError(error) },
  push: {
    register: async () => null,
    permission: async () => 'denied',
    onMessage: () => () => {},
    displayMessage: async () => {},
  },
  plan: workspacePlanService,
  passkeys: {
    isSupported: () => false,
    createCredential: async () => null,
    getCredential: async () => null,
  },
  WebView: PreviewWebView,
  DatePicker: PreviewDatePicker,
};
