import { screen } from '@testing-library/react-native';
import type { Artist } from '../../model/artist';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { buildAlert, buildAlertGroup } from '../../test/fixtures/alerts';
import { buildOverview } from '../../test/fixtures/overview';
import { buildPage } from '../../test/fixtures/page';
import { buildRelease } from '../../test/fixtures/releases';
import { buildArtist, buildWorkspace } from '../../test/fixtures/workspace';
import { pressButton } from '../../test/pressButton';
import { advanceTime, renderApp } from '../../test/renderApp';

const ARTISTS = [
  buildArtist({ status: 'amber', openAlertCount: 1 }),
  buildArtist({
    id: 'artist-2',
    name: 'Vélvet Atlas',
    status: 'red',
    openAlertCount: 1,
    openTakedownCount: 1,
    activeMoveCount: 1,
  }),
];
const RELEASES = [
  buildRelease(),
  buildRelease({ id: 'release-2', artistId: 'artist-2', title: 'Half Light' }),
];
const GROUPS = [
  buildAlertGroup(),
  buildAlertGroup({
    firstAlert: buildAlert({
      groupId: 'group-2',
      artistId: 'artist-2',
      releaseTitle: 'Half Light',
      title: 'Half Light is gone from TIDAL',
    }),
  }),
];

async function openSwitcher(path?: string, artists: Artist[] = ARTISTS) {
  const services = createFakeServices();
  const { api } = services;
  api.respond('get', '/workspace', buildWorkspace({ artists }));
  api.respond('get', '/artists/{id}/overview', request =>
    buildOverview({ takenDownCount: request.path.id === 'artist-2' ? 1 : 0 }),
  );
  api.respond('get', '/artists/{id}/releases', request =>
    buildPage(RELEASES.filter(({ artistId }) => artistId === request.path.id)),
  );
  api.respond('get', '/alert-groups', ({ query }) =>
    buildPage(
      GROUPS.filter(
        ({ artistId }) => !query?.artistId || artistId === query.artistId,
      ),
    ),
  );
  const user = await renderApp(services, path);
  await user.press(await screen.findByLabelText(/^Switch artist/));
  return { ...services, user };
}

async function switchToSecondArtist(path: string) {
  const app = await openSwitcher(path);
  await app.user.press(screen.getByRole('radio', { name: /^Vélvet Atlas/ }));
  await advanceTime();
  return app;
}

describe('switching artists on the Alerts tab', () => {
  it.each([
    ['Alerts', 'Half Light is gone from TIDAL'],
    ['Releases', 'Half Light'],
    ['Overview', '1 release is down'],
  ])("shows only the second artist's data on %s", async (tab, expectedText) => {
    const { user } = await switchToSecondArtist('alerts');

    await user.press(screen.getByLabelText(tab));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByText(/Low Tide Radio/)).toBeNull();
  });

  it("saves the choice in the account's prefs", async () => {
    const { api } = await switchToSecondArtist('alerts');

    expect(api.getRequests('patch', '/prefs')).toMatchObject([
      { body: { currentArtistId: 'artist-2' } },
    ]);
  });
});

it("shows an artist's cached releases before any response", async () => {
  const { api, user } = await switchToSecondArtist('releases');
  api.withholdResponse('get', '/workspace');
  api.withholdResponse('patch', '/prefs');
  api.withholdResponse('get', '/artists/{id}/releases');

  await user.press(screen.getByLabelText(/^Switch artist/));
  await user.press(screen.getByRole('radio', { name: /^Harbor Lanterns/ }));

  expect(await screen.findByText('Low Tide Radio')).toBeOnTheScreen();
});

it('returns to the tab after a switch on a pushed screen', async () => {
  await switchToSecondArtist('releases/release-1');

  expect(screen.queryByLabelText('Go back')).toBeNull();
  expect(
    screen.getByLabelText('Switch artist, Vélvet Atlas, Needs action'),
  ).toBeOnTheScreen();
});

it('stays on a pushed screen when the current artist is chosen', async () => {
  const { user } = await openSwitcher('releases/release-1');

  await user.press(screen.getByRole('radio', { name: /^Harbor Lanterns/ }));
  await advanceTime();

  expect(screen.getByLabelText('Check now')).toBeOnTheScreen();
});

it('keeps its artist when another device switches', async () => {
  const { api, eventSocket } = await openSwitcher();
  const workspace = buildWorkspace({ artists: ARTISTS });
  workspace.prefs.currentArtistId = 'artist-2';
  api.respond('get', '/workspace', workspace);

  eventSocket.sendEvent({ topic: 'workspace' });
  await advanceTime();

  expect(screen.getByRole('radio', { name: /^Harbor Lanterns/ })).toBeChecked();
});

it('warns in the header while checks are failing', async () => {
  await openSwitcher('releases', [buildArtist({ hasCheckFailed: true })]);

  expect(screen.getByLabelText(/^Switch artist/)).toHaveAccessibleName(
    'Switch artist, Harbor Lanterns, Checks are failing · no open alerts',
  );
});

it('lists the most severe artist first', async () => {
  await openSwitcher();

  const [first, second] = screen.getAllByRole('radio');
  expect(first).toHaveAccessibleName('Vélvet Atlas, 1 takedown · 1 move');
  expect(second).toHaveAccessibleName('Harbor Lanterns, 1 open alert');
});

it('finds an artist by a name typed without diacritics', async () => {
  const { user } = await openSwitcher();

  await user.paste(screen.getByLabelText('Search artists'), 'velvet');

  expect(screen.getByRole('radio')).toHaveAccessibleName(/^Vélvet Atlas/);
});

it('renders only the visible rows of 200 artists', async () => {
  const artists = Array.from({ length: 200 }, (_, index) =>
    buildArtist({ id: `artist-${index}`, name: `Artist ${index}` }),
  );

  await openSwitcher(undefined, artists);

  expect(screen.getAllByRole('radio').length).toBeLessThan(30);
});

it('opens the alerts of all artists, naming each artist', async () => {
  const { user } = await openSwitcher();

  await user.press(
    screen.getByLabelText('Alerts for all artists, 2 open across 2 artists'),
  );

  expect(
    await screen.findByLabelText(/, Vélvet Atlas, Takedown/),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/, Harbor Lanterns, Takedown/),
  ).toBeOnTheScreen();
});

describe('the alerts of all artists, when they change behind an open alert', () => {
  async function changeAlertsBehindDetail() {
    const { api, eventSocket } = await openSwitcher();
    api.withholdResponse('get', '/alert-groups/{id}');
    api.withholdResponse('patch', '/alert-groups/{id}');
    await pressButton(/^Alerts for all artists/);
    await pressButton(/, Harbor Lanterns, Takedown/);
    eventSocket.sendEvent({ topic: 'alerts' });
    await advanceTime();
    const countListRequests = () =>
      api
        .getRequests('get', '/alert-groups')
        .filter(({ query }) => !query?.artistId).length;
    return { countListRequests };
  }

  it('are not fetched again while hidden', async () => {
    const { countListRequests } = await changeAlertsBehindDetail();

    expect(countListRequests()).toBe(1);
  });

  it('are fetched again on return', async () => {
    const { countListRequests } = await changeAlertsBehindDetail();

    await pressButton('Go back');

    expect(countListRequests()).toBe(2);
  });
});

it('reopens the alerts of all artists with only their first page', async () => {
  const { api } = await openSwitcher();
  api.respond('get', '/alert-groups', ({ query }) =>
    query?.cursor
      ? buildPage(GROUPS.slice(1))
      : { items: GROUPS.slice(0, 1), nextCursor: 'page-2' },
  );
  await pressButton(/^Alerts for all artists/);
  await screen.findByText('Half Light is gone from TIDAL');
  await pressButton('Go back');
  api.withholdResponse('get', '/alert-groups');

  await pressButton(/^Switch artist/);
  await pressButton(/^Alerts for all artists/);

  expect(screen.getByText(/is gone from/)).toHaveTextContent(/^Low Tide Radio/);
});

it('offers no search for a single artist', async () => {
  await openSwitcher(undefined, [buildArtist()]);

  expect(screen.getByRole('radio')).toBeChecked();
  expect(screen.queryByLabelText('Search artists')).toBeNull();
});
