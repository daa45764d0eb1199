import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { AlertGroup } from '../../model/alert';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import { buildAlert, buildAlertGroup } from '../../test/fixtures/alerts';
import { buildPage } from '../../test/fixtures/page';
import { NOW } from '../../test/fixtures/time';
import { buildArtist, buildWorkspace } from '../../test/fixtures/workspace';
import { advanceTime, renderApp, setHasNetwork } from '../../test/renderApp';
import * as alertArtwork from './AlertArtwork';

function buildNamedGroup(name: string, detectedAt: string) {
  return buildAlertGroup({
    firstAlert: buildAlert({
      groupId: name,
      title: `${name} alert`,
      coverUrl: `/covers/${name}`,
      detectedAt,
    }),
  });
}

const NEWEST = buildNamedGroup('Newest', '2027-01-08T13:00:00Z');
const MIDDLE = buildNamedGroup('Middle', '2027-01-08T12:00:00Z');
const OLDEST = buildNamedGroup('Oldest', '2027-01-08T11:00:00Z');

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
  services.api.respond('post', '/read-marks');
});

function renderAlerts(groups: AlertGroup[]) {
  services.api.respond('get', '/alert-groups', buildPage(groups));
  return renderApp(services, 'alerts');
}

it('lists unread alerts first, newest first', async () => {
  await renderAlerts([{ ...NEWEST, readAt: NOW }, OLDEST, MIDDLE]);

  const texts = screen
    .getAllByText(/^(Unread|Read|\w+ alert)$/)
    .map(text => text.props.children);
  expect(texts).toEqual([
    'Unread',
    'Middle alert',
    'Oldest alert',
    'Read',
    'Newest alert',
  ]);
});

it('shares the prefetched query for its default filter', async () => {
  await renderAlerts([NEWEST]);

  expect(services.api.getRequests('get', '/alert-groups')).toHaveLength(1);
});

it.each([
  [/^State/, 'Dismissed', { artistId: 'artist-1', state: 'dismissed' }],
  [/^State/, 'All states', { artistId: 'artist-1' }],
  [
    /^Type/,
    'Wrong credit',
    { artistId: 'artist-1', state: 'open', type: 'wrong_credit' },
  ],
])('requests the filter %s "%s"', async (chipLabel, option, expectedQuery) => {
  const user = await renderAlerts([NEWEST]);

  await user.press(screen.getByLabelText(chipLabel));
  await user.press(screen.getByLabelText(option));
  await advanceTime();

  expect(
    services.api.getRequests('get', '/alert-groups').at(-1)?.query,
  ).toEqual(expectedQuery);
});

it("resets the filter when Overview's count opens it", async () => {
  const user = await renderAlerts([]);
  await user.press(screen.getByLabelText('See past alerts'));
  await user.press(screen.getByLabelText('Overview'));

  await user.press(await screen.findByLabelText('0 open alerts'));

  expect(await screen.findByLabelText('State: Open 0')).toBeOnTheScreen();
});

it('loads the next page at the end of the list', async () => {
  services.api.respond('get', '/alert-groups', ({ query }) =>
    query?.cursor === 'page-2'
      ? buildPage([OLDEST])
      : buildPage([NEWEST], 'page-2'),
  );

  await renderApp(services, 'alerts');

  expect(await screen.findByText('Oldest alert')).toBeOnTheScreen();
});

it('re-renders only the row of a changed alert, also when it moves', async () => {
  const renderArtwork = jest.spyOn(alertArtwork, 'AlertArtwork');
  await renderAlerts([NEWEST, MIDDLE, OLDEST]);
  renderArtwork.mockClear();
  services.api.respond(
    'get',
    '/alert-groups',
    buildPage([MIDDLE, OLDEST, { ...NEWEST, readAt: NOW }]),
  );

  services.eventSocket.sendEvent({ topic: 'alerts', artistId: 'artist-1' });
  await advanceTime();

  expect(renderArtwork.mock.calls.map(([props]) => props.coverUrl)).toEqual([
    '/covers/Newest',
  ]);
});

it('gives no all-clear for an empty list while monitoring is off', async () => {
  const artists = [buildArtist({ monitoringOn: false, status: 'grey' })];
  services.api.respond('get', '/workspace', buildWorkspace({ artists }));

  await renderAlerts([]);

  expect(screen.getByText("Checks aren't running")).toBeOnTheScreen();
});

it('says that the alerts could not be loaded', async () => {
  services.api.respondWithError('get', '/alert-groups');

  await renderApp(services, 'alerts');

  expect(
    await screen.findByText("Couldn't load your alerts"),
  ).toBeOnTheScreen();
});

describe('a filter that was never loaded, offline', () => {
  async function selectTypeOffline(label: string) {
    const user = await renderAlerts([NEWEST]);
    await setHasNetwork(services, false);
    await user.press(screen.getByLabelText(/^Type/));
    await user.press(screen.getByLabelText(label));
    await advanceTime();
  }

  it('lists the cached alerts that match', async () => {
    await selectTypeOffline('Takedown');

    expect(screen.getByText('Newest alert')).toBeOnTheScreen();
  });

  it('says that the list can be incomplete', async () => {
    await selectTypeOffline('Takedown');

    expect(screen.getByText(/There may be more/)).toBeOnTheScreen();
  });

  it('does not claim that no alert matches', async () => {
    await selectTypeOffline('Wrong credit');

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
  });
});

describe('Mark all read', () => {
  async function markAllReadOffline() {
    const user = await renderAlerts([NEWEST, OLDEST]);
    await setHasNetwork(services, false);
    await user.press(screen.getByLabelText('Mark all read'));
    await advanceTime();
  }

  it('shows the alerts as read while offline', async () => {
    await markAllReadOffline();

    expect(screen.getAllByLabelText(/, read$/)).toHaveLength(2);
  });

  it('announces the result to screen readers', async () => {
    await markAllReadOffline();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Marked as read',
    );
  });

  it('sends the newest detection time that the user saw after reconnecting', async () => {
    await markAllReadOffline();

    await setHasNetwork(services, true);

    expect(services.api.getRequests('post', '/read-marks')).toMatchObject([
      { body: { artistId: 'artist-1', detectedUntil: '2027-01-08T13:00:00Z' } },
    ]);
  });

  it('marks only the listed alerts under a type filter', async () => {
    services.api.respond('patch', '/alert-groups/{id}', NEWEST);
    const user = await renderAlerts([NEWEST]);
    await user.press(screen.getByLabelText(/^Type/));
    await user.press(screen.getByLabelText('Takedown'));

    await user.press(await screen.findByLabelText('Mark all read'));
    await advanceTime();

    expect(services.api.getRequests('post', '/read-marks')).toEqual([]);
    expect(
      services.api.getRequests('patch', '/alert-groups/{id}'),
    ).toMatchObject([{ path: { id: 'Newest' } }]);
  });
});
