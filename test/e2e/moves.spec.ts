import type { ApiClient } from '../../services/api/client';
import {
  getAlertRows,
  getButton,
  getText,
  openRelease,
  openTab,
} from './support/app';
import {
  applyScenario,
  getSeedRelease,
  runCheck,
  runTwoChecks,
  type SeedRelease,
} from './support/devConsole';
import { createMove } from './support/moves';
import { ARTIST_EMAIL, signIn } from './support/session';
import { expect, test } from './support/test';

/** These expose neither a UPC nor an ISRC, so the user confirms the new version. */
const UNVERIFIABLE_PLATFORM_ROWS = [/^YouTube Music, Found/, /^Pandora, Found/];

let api: ApiClient;
let release: SeedRelease;

test.beforeEach(async ({ page }) => {
  api = await signIn(page, ARTIST_EMAIL);
  release = await getSeedRelease('Glasshouse');
});

test('a new move keeps waiting while only the old version is live', async ({
  page,
}) => {
  await openRelease(page, 'Glasshouse');
  await getButton(page, 'Start move').click();
  await page.getByLabel('New distributor').selectOption('CD Baby');
  await getButton(page, 'Start move').click();
  await getText(page, 'Move kit').waitFor();

  await runCheck(release.artistId);

  const { items: moves } = await api.get('/artists/{id}/moves', {
    path: { id: release.artistId },
  });
  expect(moves.flatMap(move => Object.values(move.perPlatform))).toEqual(
    Array(8).fill('waiting'),
  );
  await expect(getButton(page, /, Waiting/)).toHaveCount(8);
});

test('a new version with another UPC and other ISRCs is a mismatch', async ({
  page,
}) => {
  const move = await createMove(api, release);
  await page.goto(`/moves/${move.id}`);
  await expect(getButton(page, /, Waiting/)).toHaveCount(8);

  await applyScenario('move_mismatch', { upc: release.upc, platform: 'tidal' });
  await runCheck(release.artistId);

  await expect(getButton(page, /, Mismatch/)).toHaveText([/TIDAL/]);
  await getButton(page, 'Go back').click();
  await openTab(page, 'Alerts');
  await expect(getAlertRows(page)).toHaveText([/Move mismatch · High/]);
});

test('a complete move adopts the new listings without any alert', async ({
  page,
}) => {
  const { artistId, upc } = release;
  const move = await createMove(api, release);
  await page.goto(`/moves/${move.id}`);

  await applyScenario('move_match', { upc });
  await runCheck(artistId);
  for (const rowName of UNVERIFIABLE_PLATFORM_ROWS) {
    await getButton(page, rowName).click();
    await getButton(page, 'I see the new version').click();
    await getButton(page, 'I see the new version').waitFor({ state: 'hidden' });
    await getButton(page, 'Close sheet').click();
  }
  await applyScenario('move_old_removed', { upc });
  await runTwoChecks(artistId);
  await getText(page, 'The old version is already gone.').waitFor();
  await getButton(page, 'Finish move').click();
  await getText(page, 'You finished this move').waitFor();
  await runTwoChecks(artistId);

  const { platforms } = await api.get('/moves/{id}', { path: { id: move.id } });
  expect(
    await api.get('/releases/{id}', { path: { id: release.id } }),
  ).toMatchObject({
    distributorId: 'cdbaby',
    liveCount: 8,
    listings: platforms.map(({ url }) => ({ state: 'live', url })),
  });
  expect((await api.get('/alert-groups')).items).toEqual([]);
});
