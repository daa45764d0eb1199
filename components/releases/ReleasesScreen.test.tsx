import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import type { Release } from '../../model/release';
import * as releaseSearch from '../../model/releaseSearch';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { buildPage } from '../../test/fixtures/page';
import { buildRelease } from '../../test/fixtures/releases';
import { advanceTime, renderApp } from '../../test/renderApp';

const SEARCH_LABEL = 'Search title, track, UPC, ISRC';
const TYPING_PAUSE_MS = 500;
const RELEASES = [
  buildRelease({ id: 'release-1', title: 'Paper Mountains' }),
  buildRelease({
    id: 'release-2',
    title: 'Undertow',
    listingOverrides: { deezer: { state: 'missing' } },
  }),
  buildRelease({ id: 'release-3', title: 'Half Light' }),
];

async function renderReleases(releases: Release[] = RELEASES) {
  const services = createFakeServices();
  services.api.respond('get', '/artists/{id}/releases', buildPage(releases));
  const user = await renderApp(services, 'releases');
  return { api: services.api, user };
}

function listRowTitles() {
  return screen
    .getAllByLabelText(/, Album · /)
    .map(row => row.props.accessibilityLabel.split(',')[0]);
}

it("shows each release's type, date and coverage", async () => {
  await renderReleases();

  expect(
    screen.getByLabelText(
      'Undertow, Album · 18 Sep 2026, Live on 7 of 8 · missing on Deezer',
    ),
  ).toBeOnTheScreen();
});

it('limits the list to the search results', async () => {
  const { user } = await renderReleases();

  await user.paste(screen.getByLabelText(SEARCH_LABEL), 'paper montains');
  await advanceTime(TYPING_PAUSE_MS);

  expect(listRowTitles()).toEqual(['Paper Mountains']);
});

it('announces the number of search results', async () => {
  const { user } = await renderReleases();

  await user.paste(screen.getByLabelText(SEARCH_LABEL), 'xylophone');
  await advanceTime(TYPING_PAUSE_MS);

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith('0 matching releases', { queue: true });
});

it('does not rebuild the search index while the user types', async () => {
  const createSearch = jest.spyOn(releaseSearch, 'createReleaseSearch');
  const { user } = await renderReleases();

  await user.type(screen.getByLabelText(SEARCH_LABEL), 'half');
  await advanceTime(TYPING_PAUSE_MS);

  expect(createSearch).toHaveBeenCalledTimes(1);
});

it('offers to show all releases after a search without results', async () => {
  const { user } = await renderReleases();
  await user.paste(screen.getByLabelText(SEARCH_LABEL), 'xylophone');

  await user.press(await screen.findByLabelText('Show all releases'));
  await advanceTime(TYPING_PAUSE_MS);

  expect(listRowTitles()).toHaveLength(3);
});

it('limits the list to releases that are missing somewhere', async () => {
  const { user } = await renderReleases();

  await user.press(screen.getByLabelText('Missing somewhere 1'));

  expect(listRowTitles()).toEqual(['Undertow']);
});

it('leads from an empty catalog to the import page', async () => {
  const { api, user } = await renderReleases([]);
  api.respond('post', '/web-links', {
    url: 'https://api.example.test/web/import',
  });
  expect(screen.getByText('No releases imported yet')).toBeOnTheScreen();

  await user.press(screen.getByLabelText('Import on the website'));
  await advanceTime();

  expect(api.getRequests('post', '/web-links')).toMatchObject([
    { body: { page: 'import', artistId: 'artist-1' } },
  ]);
});

it('says that the releases could not be loaded', async () => {
  const services = createFakeServices();
  services.api.respondWithError('get', '/artists/{id}/releases');

  await renderApp(services, 'releases');

  expect(
    await screen.findByText("Couldn't load your releases"),
  ).toBeOnTheScreen();
});

it('brings a release from the end of the list into view when sorted by title', async () => {
  const newerReleases = Array.from({ length: 50 }, (_, index) =>
    buildRelease({ id: `newer-${index}`, title: `Volume ${index}` }),
  );
  const { user } = await renderReleases([
    ...newerReleases,
    buildRelease({ title: 'Afterglow' }),
  ]);

  await user.press(screen.getByLabelText('Sort by: Date'));
  await user.press(screen.getByLabelText('Title'));

  expect(listRowTitles()).toContain('Afterglow');
});
