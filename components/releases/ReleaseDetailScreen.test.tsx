import { screen } from '@testing-library/react-native';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import { buildPage } from '../../test/fixtures/page';
import {
  buildRelease,
  type ReleaseOptions,
} from '../../test/fixtures/releases';
import { advanceTime, renderApp, setHasNetwork } from '../../test/renderApp';

const MISSING_ON_DEEZER: ReleaseOptions = {
  listingOverrides: { deezer: { state: 'missing' } },
};

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

async function renderRelease(options?: ReleaseOptions) {
  const release = buildRelease(options);
  services.api.respond('get', '/releases/{id}', release);
  services.api.respond('get', '/artists/{id}/releases', buildPage([release]));
  const user = await renderApp(services, 'releases/release-1');
  return user;
}

it("shows the release's facts", async () => {
  await renderRelease();

  expect(screen.getByText('Album · 2 tracks · DistroKid')).toBeOnTheScreen();
  expect(screen.getByText('18 Sep 2026')).toBeOnTheScreen();
  expect(screen.getByText('ZZTST2600002')).toBeOnTheScreen();
});

it('copies the UPC', async () => {
  const user = await renderRelease();

  await user.press(screen.getByLabelText('Copy UPC'));

  expect(services.clipboard.copyText).toHaveBeenCalledWith('198704112335');
});

it('lists a platform with a problem first', async () => {
  await renderRelease(MISSING_ON_DEEZER);

  expect(screen.getAllByHintText('Opens its history')[0]).toHaveAccessibleName(
    'Deezer, Missing, Last seen today 14:05',
  );
});

it('marks a track that does not play', async () => {
  await renderRelease({
    tracks: [
      {
        id: 'track-1',
        title: 'Slack Water',
        isrc: '',
        position: 1,
        unplayableOn: ['spotify', 'tidal'],
      },
    ],
  });

  expect(screen.getByText("Won't play on Spotify and TIDAL")).toBeOnTheScreen();
});

it("hands a public link to the platform's app", async () => {
  const user = await renderRelease();

  await user.press(screen.getByLabelText('Open on TIDAL'));

  expect(services.linkOpener.openUrl).toHaveBeenCalledWith(
    'https://music.example.test/tidal/release-1',
  );
});

it('hands no link with another scheme to the system', async () => {
  const user = await renderRelease({
    listingOverrides: { tidal: { url: 'tel:5550100' } },
  });

  await user.press(screen.getByLabelText('Open on TIDAL'));

  expect(services.linkOpener.openUrl).not.toHaveBeenCalled();
});

it.each([
  ['Start report', 'What went wrong?'],
  ['Start move', 'Start a move'],
])('opens the flow of "%s"', async (label, heading) => {
  const user = await renderRelease();

  await user.press(screen.getByLabelText(label));

  expect(await screen.findByText(heading)).toBeOnTheScreen();
});

it('opens the active move instead of starting another', async () => {
  services.api.withholdResponse('get', '/moves/{id}');
  const user = await renderRelease({ activeMoveId: 'move-1' });

  await user.press(screen.getByLabelText('Open move'));
  await advanceTime();

  expect(services.api.getRequests('get', '/moves/{id}')).toMatchObject([
    { path: { id: 'move-1' } },
  ]);
});

it('says that a removed release cannot be loaded', async () => {
  services.api.respondWithError('get', '/releases/{id}', 404, {
    code: 'not_found',
  });

  await renderApp(services, 'releases/release-1');

  expect(
    await screen.findByText("Couldn't load this release"),
  ).toBeOnTheScreen();
});

describe('offline', () => {
  it('opens a release that was never opened, with Check now disabled', async () => {
    const user = await renderApp(services);
    await screen.findByText('Low Tide Radio');
    await setHasNetwork(services, false);

    await user.press(screen.getByLabelText('Releases'));
    await user.press(await screen.findByLabelText(/^Low Tide Radio/));

    expect(
      screen.getByText('Offline — showing data from 14:12'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Check now')).toBeDisabled();
    expect(
      screen.getByText('Go online to start a check or a move.'),
    ).toBeOnTheScreen();
  });

  it('prefers a newer list item to the cached detail', async () => {
    const user = await renderRelease();
    await user.press(screen.getByLabelText('Go back'));
    services.api.respond(
      'get',
      '/artists/{id}/releases',
      buildPage([buildRelease(MISSING_ON_DEEZER)]),
    );
    services.eventSocket.sendEvent({ topic: 'check' });
    await advanceTime();
    await setHasNetwork(services, false);

    await user.press(screen.getByLabelText('Low Tide Radio, Live on 7 of 8'));

    expect(screen.getByLabelText('Deezer, Missing')).toBeOnTheScreen();
  });
});
