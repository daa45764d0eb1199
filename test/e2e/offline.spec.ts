import type { Page } from '@playwright/test';
import {
  getButton,
  getHeading,
  getText,
  goOffline,
  goOnline,
  openRelease,
  openTab,
  signInWithCode,
} from './support/app';
import { getSeedRelease } from './support/devConsole';
import { API_URL } from './support/environment';
import {
  continueToStep,
  draftMissingReleaseReport,
  listReports,
} from './support/reports';
import {
  ARTIST_EMAIL,
  LABEL_EMAIL,
  signIn,
  signInOnOtherDevice,
} from './support/session';
import { expect, test } from './support/test';

const LAST_TEXT = 'Please deliver Glasshouse to Deezer again.';

test('Releases shows the cached list with a banner after an offline restart', async ({
  page,
}) => {
  await signIn(page, ARTIST_EMAIL);
  await page.goto('/');
  await getButton(page, /^Glasshouse/).waitFor();
  await goOffline(page);

  await page.reload();
  await openTab(page, 'Releases');

  await expect(getButton(page, /^Glasshouse, Album/)).toBeVisible();
  await expect(
    getText(page, /^Offline — showing data from .*\d\d:\d\d$/),
  ).toBeVisible();
});

test('Check now is disabled offline', async ({ page }) => {
  await signIn(page, ARTIST_EMAIL);
  await page.goto('/releases');
  await getButton(page, /^Glasshouse/).waitFor();
  await goOffline(page);

  await getButton(page, /^Glasshouse/).click();

  await expect(getButton(page, 'Check now')).toBeDisabled();
});

test('an offline draft syncs once despite a restart and a lost response', async ({
  page,
}) => {
  const { artistId } = await getSeedRelease('Glasshouse');
  const api = await signIn(page, ARTIST_EMAIL);
  await writeDraftOffline(page);
  await page.goto('/tools/reports');
  const draftRow = getButton(page, /^Glasshouse/);
  await expect(draftRow).toContainText('Waiting to sync');
  const lostStatuses: number[] = [];
  await page.route(
    `${API_URL}/reports`,
    async route => {
      lostStatuses.push((await route.fetch()).status());
      await route.abort('connectionreset');
    },
    { times: 1 },
  );

  await goOnline(page);

  await draftRow.click();
  await expect(getText(page, 'Draft saved')).toBeVisible();
  expect(lostStatuses).toEqual([201]);
  expect(await listReports(api, artistId)).toMatchObject([{ body: LAST_TEXT }]);
});

test.describe('after a 401 with an unsynced draft', () => {
  test.beforeEach(async ({ page }) => {
    const api = await signIn(page, ARTIST_EMAIL);
    await writeDraftOffline(page);
    await api.delete('/auth/session');
    await goOnline(page);
    await getText(page, 'Your session ended').waitFor();
  });

  test("another account gets none of the first one's data or writes", async ({
    page,
  }) => {
    const requestBodies: (string | null)[] = [];
    page.on('request', request => requestBodies.push(request.postData()));

    await signInWithCode(page, LABEL_EMAIL);
    await openTab(page, 'Tools');

    await expect(getButton(page, /^Low Tide Radio, Draft/)).toBeVisible();
    const firstAccountData = /Glasshouse|Juniper Vale|artist@example\.com/;
    await expect(page.getByRole('main')).not.toContainText(firstAccountData);
    expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
      firstAccountData,
    );
    expect(requestBodies.join()).not.toMatch(firstAccountData);
  });

  test('the same account syncs the draft', async ({ page }) => {
    const { artistId } = await getSeedRelease('Glasshouse');
    const api = await signInOnOtherDevice(ARTIST_EMAIL);

    await signInWithCode(page, ARTIST_EMAIL);

    await expect
      .poll(() => listReports(api, artistId))
      .toMatchObject([{ body: LAST_TEXT }]);
  });
});

async function writeDraftOffline(page: Page): Promise<void> {
  await openRelease(page, 'Glasshouse');
  // The wizard opens once the data that it needs is in the cache.
  await getButton(page, 'Start report').click();
  await getHeading(page, 'What went wrong?').waitFor();
  await getButton(page, 'Close').click();

  await goOffline(page);
  await draftMissingReleaseReport(page);
  await page.getByRole('textbox', { name: 'Message' }).fill(LAST_TEXT);
  await continueToStep(page, 4);
}
