import notifee, { EventType } from '@notifee/react-native';
import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../test/fakes/createFakeServices';
import { FakeRowStorage } from '../test/fakes/FakeStorage';
import { buildPushMessage } from '../test/fixtures/pushMessages';
// The AsyncStorage rows that release 1.0 wrote. Never edit them: a new format needs a migration.
import storedRows from '../test/fixtures/storageVersion1.json';
import { renderApp } from '../test/renderApp';
import { queryKeys } from './cache/queryKeys';
import { ChunkedStorage } from './native/ChunkedStorage';
import { NotifeePushService } from './native/NotifeePushService';
import { startRuntime, type Runtime } from './runtime';
import type { Session } from './session/openSession';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const READ_AT = '2027-01-08T14:10:00.000Z';

function createStorage() {
  return new ChunkedStorage(new FakeRowStorage(storedRows));
}

function createOfflineServices() {
  const services = createFakeServices();
  services.networkStatus.setHasNetwork(false);
  return { ...services, keyValueStorage: createStorage() };
}

describe('a session on storage of format version 1', () => {
  let services: ReturnType<typeof createOfflineServices>;
  let runtime: Runtime;
  let session: Session;

  beforeEach(async () => {
    services = createOfflineServices();
    runtime = await startRuntime(services);
    session = runtime.sessionManager.store.getState().session as Session;
  });

  afterEach(() => runtime.stop());

  it.each([
    queryKeys.workspace(),
    queryKeys.overview('artist-1'),
    queryKeys.releases('artist-1'),
    queryKeys.release('release-1'),
    queryKeys.listingHistory('release-1', 'deezer'),
    queryKeys.check('check-1'),
    queryKeys.alertGroups({ artistId: 'artist-1', state: 'open' }),
    queryKeys.alertGroup('group-1'),
    queryKeys.groupAlerts('artist-1', 'group-1'),
    queryKeys.moves('artist-1'),
    queryKeys.move('move-1'),
    queryKeys.passkeys(),
    queryKeys.pushPermission(),
    queryKeys.distributors(),
    queryKeys.platforms(),
  ])('restores the %s query', (resource, parameters) => {
    const row = Object.values(storedRows).find(text =>
      text.includes(`"queryKey":["${resource}",`),
    );
    const { data, updatedAt } = JSON.parse(row ?? '');

    expect(
      session.queryClient.getQueryState([resource, parameters]),
    ).toMatchObject({
      data,
      dataUpdatedAt: updatedAt,
    });
  });

  it('restores the reports query with the queued drafts', () => {
    expect(
      session.queryClient.getQueryData(queryKeys.reports('artist-1')),
    ).toMatchObject([
      { id: 'report-1', body: 'Written offline' },
      { id: 'report-2', body: 'Rejected body' },
      { id: 'report-4', state: 'sent_by_user' },
    ]);
  });

  it.each([
    [
      'patch',
      '/alert-groups/{id}',
      { path: { id: 'group-1' }, body: { readAt: READ_AT } },
    ],
    [
      'post',
      '/read-marks',
      {
        body: {
          artistId: 'artist-1',
          readAt: READ_AT,
          detectedUntil: '2027-01-08T13:15:00Z',
        },
      },
    ],
    [
      'patch',
      '/reports/{id}',
      { path: { id: 'report-1' }, body: { body: 'Written offline' } },
    ],
    ['delete', '/reports/{id}', { path: { id: 'report-3' } }],
    ['patch', '/prefs', { body: { theme: 'light' } }],
  ] as const)(
    'replays the queued %s %s',
    async (method, route, expectedRequest) => {
      services.api.respond(method, route);

      services.networkStatus.setHasNetwork(true);
      await jest.advanceTimersByTimeAsync(0);

      expect(services.api.getRequests(method, route)).toMatchObject([
        expectedRequest,
      ]);
    },
  );

  it('restores the rejected write', () => {
    expect(session.writeQueue.store.getState().rejectedWrites).toMatchObject([
      { write: { report: { id: 'report-2' } }, errorCode: 'report_incomplete' },
    ]);
  });

  it('restores the UI state', () => {
    expect(session.uiStore.getState()).toMatchObject({
      currentArtistId: 'artist-1',
      hasChosenReadOnly: true,
    });
  });

  it('restores the theme', () => {
    expect(runtime.themeStore.getState().preference).toBe('light');
  });
});

describe('the app on storage of format version 1', () => {
  it.each([
    { path: 'overview', expectedText: /Low Tide Radio/ },
    { path: 'releases', expectedText: /Low Tide Radio/ },
    { path: 'releases/release-1', expectedText: /Slack Water/ },
    { path: 'alerts', expectedText: /is gone from Deezer/ },
    { path: 'alert-groups/group-1', expectedText: /Ask DistroKid/ },
    { path: 'tools', expectedText: /Low Tide Radio/ },
    { path: 'moves/move-1', expectedText: /198704112335/ },
  ])('shows $path offline', async ({ path, expectedText }) => {
    await renderApp(createOfflineServices(), path);

    expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  });
});

describe('the push service on storage of format version 1', () => {
  it('keeps the device token', async () => {
    const push = new NotifeePushService(createStorage());

    expect(await push.register()).toBe('c52d23ef-46cb-400a-ad15-6b496e6fde02');
  });

  it('ignores a tap that it has already delivered', async () => {
    const listener = jest.fn();
    new NotifeePushService(createStorage()).onMessage(listener);
    const emitEvent = jest.mocked(notifee.onForegroundEvent).mock.lastCall?.[0];
    const newMessage = buildPushMessage({ id: 'message-2' });

    for (const data of [buildPushMessage({ id: 'message-1' }), newMessage]) {
      await emitEvent?.({
        type: EventType.PRESS,
        detail: { notification: { data } },
      });
    }

    expect(listener.mock.calls).toEqual([[newMessage]]);
  });
});
