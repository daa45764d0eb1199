import { screen } from '@testing-library/react-native';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import { buildAlertGroup } from '../../test/fixtures/alerts';
import {
  buildOverview,
  type OverviewOptions,
} from '../../test/fixtures/overview';
import { buildPage } from '../../test/fixtures/page';
import { buildRelease } from '../../test/fixtures/releases';
import { buildArtist, buildWorkspace } from '../../test/fixtures/workspace';
import {
  advanceTime,
  renderApp,
  restartApp,
  setHasNetwork,
} from '../../test/renderApp';

const MISSING_RELEASE = buildRelease({
  listingOverrides: { deezer: { state: 'missing' } },
});

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

function renderOverview(options: OverviewOptions) {
  services.api.respond('get', '/artists/{id}/overview', buildOverview(options));
  return renderApp(services);
}

describe('when a check confirms a takedown', () => {
  async function receiveTakedown() {
    const { api, eventSocket } = services;
    const user = await renderApp(services);
    const artist = buildArtist({ status: 'red', openAlertCount: 1 });
    api.respond('get', '/workspace', buildWorkspace({ artists: [artist] }));
    api.respond('get', '/artists/{id}/releases', buildPage([MISSING_RELEASE]));
    api.respond('get', '/alert-groups', buildPage([buildAlertGroup()]));
    eventSocket.sendEvent({ topic: 'check', artistId: 'artist-1' });
    await advanceTime();
    return user;
  }

  it('turns the light red', async () => {
    await receiveTakedown();

    expect(
      screen.getByLabelText('Status light: red. Needs action'),
    ).toBeOnTheScreen();
  });

  it('lists the release once under Needs attention', async () => {
    await receiveTakedown();

    expect(
      screen.getByLabelText(/^Low Tide Radio.*Deezer/),
    ).toHaveAccessibleName('Low Tide Radio, Taken down from Deezer');
  });

  it('leads from the alert count to a high takedown', async () => {
    const user = await receiveTakedown();

    await user.press(screen.getByLabelText('1 open alert'));

    expect(await screen.findByText('Takedown · High')).toBeOnTheScreen();
  });

  it('shows the release as live on 7 of 8', async () => {
    const user = await receiveTakedown();

    await user.press(screen.getByLabelText('Releases'));

    expect(
      await screen.findByText('Live on 7 of 8 · missing on Deezer'),
    ).toBeOnTheScreen();
  });
});

describe('the status', () => {
  it('is an all-clear when every release is live', async () => {
    await renderApp(services);

    expect(
      await screen.findByRole('heading', { name: 'All releases are live' }),
    ).toBeOnTheScreen();
  });

  it('names a platform that could not be checked, with the reason', async () => {
    await renderOverview({
      platformOverrides: {
        tidal: { status: 'grey', unknownReason: 'timeout' },
      },
    });

    expect(
      await screen.findByText('No current result from TIDAL'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/It took too long to answer/)).toBeOnTheScreen();
  });

  it('says why a profile scan failed', async () => {
    await renderOverview({
      platformOverrides: { deezer: { scanFailureReason: 'rate_limited' } },
    });

    expect(
      await screen.findByText(/Profile not scanned. It asked us to slow down/),
    ).toBeOnTheScreen();
  });

  it('lists a missing release that has no open alert', async () => {
    services.api.respond(
      'get',
      '/artists/{id}/releases',
      buildPage([MISSING_RELEASE]),
    );

    await renderApp(services);

    expect(
      await screen.findByLabelText(
        'Low Tide Radio, Live on 7 of 8 · missing on Deezer',
      ),
    ).toBeOnTheScreen();
  });

  it('shows an error when it cannot be loaded', async () => {
    services.api.respondWithError('get', '/artists/{id}/overview');

    await renderApp(services);

    expect(
      await screen.findByText("Couldn't load this artist's status"),
    ).toBeOnTheScreen();
  });

  it('loads after one retry when two of its requests failed', async () => {
    const { api } = services;
    api.respondWithError('get', '/artists/{id}/overview');
    api.respondWithError('get', '/artists/{id}/releases');
    const user = await renderApp(services);
    const retryButton = await screen.findByLabelText('Try again');
    api.respond('get', '/artists/{id}/overview', buildOverview());
    api.respond('get', '/artists/{id}/releases', buildPage([buildRelease()]));

    await user.press(retryButton);

    expect(await screen.findByText('All releases are live')).toBeOnTheScreen();
  });
});

it.each([
  '/workspace',
  '/artists/{id}/overview',
  '/artists/{id}/releases',
] as const)(
  'withdraws the all-clear after a failed refetch of %s',
  async route => {
    await renderApp(services);
    await screen.findByText('All releases are live');
    services.api.respondWithError('get', route);

    services.eventSocket.sendEvent({ topic: 'check', artistId: 'artist-1' });

    expect(await screen.findByText('Live at the last sync')).toBeOnTheScreen();
    expect(
      screen.getByText("Couldn't refresh — showing data from 14:12"),
    ).toBeOnTheScreen();
  },
);

describe('a platform without a profile', () => {
  const options = { platformOverrides: { pandora: { hasProfile: false } } };

  it('is named as not scanned', async () => {
    await renderOverview(options);

    expect(
      await screen.findByText("Your profile isn't scanned on Pandora"),
    ).toBeOnTheScreen();
  });

  it("leads to the website's profile page", async () => {
    services.api.respond('post', '/web-links', {
      url: 'https://api.example.test/web/profiles',
    });
    const user = await renderOverview(options);

    await user.press(await screen.findByLabelText('Add links on the website'));
    await advanceTime();

    expect(services.api.getRequests('post', '/web-links')).toMatchObject([
      { body: { page: 'profiles', artistId: 'artist-1' } },
    ]);
  });
});

it.each([
  ['0 open reports', 'Reports'],
  ['0 active moves', 'Move Guard'],
])('leads from "%s" to %s', async (countLabel, section) => {
  const user = await renderApp(services);

  await user.press(await screen.findByLabelText(countLabel));

  expect(await screen.findByRole('radio', { name: section })).toBeChecked();
});

describe('the monitoring toggle', () => {
  it('turns monitoring off', async () => {
    const artist = buildArtist({ monitoringOn: false, status: 'grey' });
    const user = await renderApp(services);
    services.api.respond('patch', '/artists/{id}', artist);
    services.api.respond(
      'get',
      '/workspace',
      buildWorkspace({ artists: [artist] }),
    );

    await user.press(await screen.findByRole('switch'));

    expect(await screen.findByText('Checks are paused')).toBeOnTheScreen();
    expect(services.api.getRequests('patch', '/artists/{id}')).toMatchObject([
      { body: { monitoringOn: false } },
    ]);
  });

  it('stays on when the change fails', async () => {
    services.api.respondWithError('patch', '/artists/{id}');
    const user = await renderApp(services);

    await user.press(await screen.findByRole('switch'));

    expect(
      await screen.findByText(
        "Couldn't turn monitoring off. Nothing was changed. Try again.",
      ),
    ).toBeOnTheScreen();
    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('is disabled offline', async () => {
    await renderApp(services);

    await setHasNetwork(services, false);

    expect(screen.getByRole('switch')).toBeDisabled();
  });
});

describe('a cold start offline after a week', () => {
  async function restartOffline(path: string) {
    services.api.respond(
      'get',
      '/alert-groups',
      buildPage([buildAlertGroup()]),
    );
    await renderApp(services);
    await screen.findByText('All releases are live');
    await setHasNetwork(services, false);
    jest.setSystemTime(new Date('2027-01-15T15:00:00Z'));
    await restartApp(services, path);
  }

  it.each([
    ['overview', 'Live at the last sync'],
    ['releases', 'Album · 18 Sep 2026'],
    ['releases/release-1', '198704112335'],
    ['alerts', 'Low Tide Radio is gone from Deezer'],
    ['alert-groups/group-1', 'Not found again'],
  ])('shows the cached %s under the banner', async (path, expectedText) => {
    await restartOffline(path);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(
      screen.getByText('Offline — showing data from 14:12 on 8 Jan'),
    ).toBeOnTheScreen();
  });
});

it('shows cached content on a cold start before any response', async () => {
  await renderApp(services);
  await screen.findByText('All releases are live');
  services.api.withholdResponse('get', '/workspace');
  services.api.withholdResponse('get', '/artists/{id}/overview');
  services.api.withholdResponse('get', '/artists/{id}/releases');

  await restartApp(services, 'releases');

  expect(await screen.findByText('Low Tide Radio')).toBeOnTheScreen();
});

it('gives no all-clear before the releases have loaded', async () => {
  services.api.withholdResponse('get', '/artists/{id}/releases');

  await renderApp(services);

  expect(screen.getByText('Monitoring is on')).toBeOnTheScreen();
  expect(screen.queryByText('All releases are live')).toBeNull();
});
