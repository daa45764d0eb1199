import { FakePushService } from '../../dev/FakePushService';
import type { Services } from '../../services/types';
import { buildPage } from '../fixtures/page';
import { DISTRIBUTORS, PLATFORMS } from '../fixtures/referenceData';
import { buildRelease } from '../fixtures/releases';
import { buildWorkspace } from '../fixtures/workspace';
import { buildOverview } from '../fixtures/overview';
import { FakeApi } from './FakeApi';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeEventSocket } from './FakeEventSocket';
import { FakeNetworkStatus } from './FakeNetworkStatus';
import { FakePlanService } from './FakePlanService';
import { FakeKeyValueStorage, FakeTokenStorage } from './FakeStorage';
import { FakeWebView } from './FakeWebView';

/** The services of a signed-in phone whose account has one artist with one live release. */
export function createFakeServices() {
  const api = createDefaultApi();
  const eventSocket = new FakeEventSocket();
  const services = {
    apiUrl: 'https://api.example.test',
    httpAdapter: api.adapter,
    openEventSocket: eventSocket.open,
    tokenStorage: new FakeTokenStorage({
      accountId: 'account-1',
      token: 'token-1',
    }),
    keyValueStorage: new FakeKeyValueStorage(),
    networkStatus: new FakeNetworkStatus(),
    clipboard: { copyText: jest.fn() },
    linkOpener: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSystemSettings: jest.fn().mockResolvedValue(undefined),
    },
    shareSheet: { shareText: jest.fn().mockResolvedValue(undefined) },
    splashScreen: { hide: jest.fn() },
    crashReporter: { reportError: jest.fn() },
    push: new FakePushService(),
    plan: new FakePlanService(),
    passkeys: {
      isSupported: jest.fn(() => true),
      createCredential: jest.fn(),
      getCredential: jest.fn(),
    },
    WebView: FakeWebView,
    DatePicker: FakeDatePicker,
  } satisfies Services;
  return { ...services, api, eventSocket };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

function createDefaultApi() {
  const api = new FakeApi();
  api.respond('get', '/healthz');
  api.respond('get', '/workspace', buildWorkspace());
  api.respond('patch', '/prefs', buildWorkspace().prefs);
  api.respond('get', '/distributors', buildPage(DISTRIBUTORS));
  api.respond('get', '/platforms', buildPage(PLATFORMS));
  api.respond('get', '/artists/{id}/overview', buildOverview());
  api.respond('get', '/artists/{id}/releases', buildPage([buildRelease()]));
  api.respond('get', '/releases/{id}', buildRelease());
  api.respond('get', '/alert-groups', buildPage([]));
  api.respond('get', '/artists/{id}/reports', buildPage([]));
  api.respond('get', '/artists/{id}/moves', buildPage([]));
  api.respond('get', '/passkeys', buildPage([]));
  return api;
}
