import { AppState } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import { buildPage } from '../../test/fixtures/page';
import { buildPushMessage } from '../../test/fixtures/pushMessages';
import {
  registerHeadlessFetch,
  scheduleBackgroundFetch,
} from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  status: jest.fn(async () => 2),
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const MESSAGE = buildPushMessage();

function createServicesWithMessage() {
  const services = createFakeServices();
  services.api.respond('get', '/push-messages', buildPage([MESSAGE]));
  services.api.respond('delete', '/push-messages/{id}');
  return services;
}

async function runHeadlessTask(
  services: FakeServices,
  { timeout = false } = {},
) {
  registerHeadlessFetch(services);
  const runTask = jest.mocked(BackgroundFetch.registerHeadlessTask).mock
    .lastCall?.[0];
  await runTask?.({ taskId: 'task-1', timeout });
}

async function scheduleFetch(services = createFakeServices()) {
  scheduleBackgroundFetch(services);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => jest.clearAllMocks());

describe('scheduleBackgroundFetch', () => {
  it('displays the stored messages on a fetch event', async () => {
    const services = createServicesWithMessage();
    await scheduleFetch(services);
    const emitFetchEvent = jest.mocked(BackgroundFetch.configure).mock
      .lastCall?.[1];

    await emitFetchEvent?.('task-1');

    expect(services.push.store.getState().displayedMessages).toEqual([MESSAGE]);
  });

  it('schedules nothing while Background App Refresh is off', async () => {
    jest
      .mocked(BackgroundFetch.status)
      .mockResolvedValueOnce(BackgroundFetch.STATUS_DENIED);

    await scheduleFetch();

    expect(BackgroundFetch.configure).not.toHaveBeenCalled();
  });

  it('schedules in the foreground after Background App Refresh is turned on', async () => {
    jest
      .mocked(BackgroundFetch.status)
      .mockResolvedValueOnce(BackgroundFetch.STATUS_DENIED);
    await scheduleFetch();
    const emitAppState = jest.mocked(AppState.addEventListener).mock
      .lastCall?.[1];

    emitAppState?.('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1);
  });
});

describe('the headless fetch task', () => {
  it('acknowledges a message with the stored token', async () => {
    const services = createServicesWithMessage();

    await runHeadlessTask(services);

    expect(
      services.api.getRequests('delete', '/push-messages/{id}'),
    ).toMatchObject([{ path: { id: 'message-1' }, token: 'token-1' }]);
  });

  it('sends no request when signed out', async () => {
    const services = createServicesWithMessage();
    await services.tokenStorage.clear();

    await runHeadlessTask(services);

    expect(services.api.getRequests('get', '/push-messages')).toEqual([]);
  });

  it('sends no request without notification permission', async () => {
    const services = createServicesWithMessage();
    services.push.store.setState({ permission: 'denied' });

    await runHeadlessTask(services);

    expect(services.api.getRequests('get', '/push-messages')).toEqual([]);
  });

  it('finishes on a timeout event without waiting for the server', async () => {
    const services = createFakeServices();
    services.api.withholdResponse('get', '/push-messages');

    await runHeadlessTask(services, { timeout: true });

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });

  it('finishes after a failed request', async () => {
    const services = createFakeServices();
    services.api.respondWithTimeout('get', '/push-messages');

    await runHeadlessTask(services);

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });

  it('sends no crash report for a failed request', async () => {
    const services = createFakeServices();
    services.api.respondWithTimeout('get', '/push-messages');

    await runHeadlessTask(services);

    expect(services.crashReporter.reportError).not.toHaveBeenCalled();
  });

  it('reports a notification that cannot be displayed', async () => {
    const services = createServicesWithMessage();
    const error = new Error('display failed');
    jest.spyOn(services.push, 'displayMessage').mockRejectedValue(error);

    await runHeadlessTask(services);

    expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  });
});
