import { denyNotifications, getHeading, getText } from './support/app';
import {
  applyScenario,
  getSeedRelease,
  runTwoChecks,
} from './support/devConsole';
import { API_URL } from './support/environment';
import { ARTIST_EMAIL, LABEL_EMAIL, signIn } from './support/session';
import { expect, test } from './support/test';

test('push stays off with a hint when its permission is denied', async ({
  page,
}) => {
  const api = await signIn(page, ARTIST_EMAIL);
  await page.goto('/settings');
  await denyNotifications(page);
  const pushToggle = page.getByRole('switch', { name: 'Push alerts' });

  await pushToggle.click();

  await expect(
    getText(page, 'Allow notifications in system settings'),
  ).toBeVisible();
  await expect(pushToggle).not.toBeChecked();
  expect((await api.get('/workspace')).prefs.pushOn).toBe(false);
});

test('a push message opens its alert under its own artist', async ({
  page,
}) => {
  const { artistId, upc } = await getSeedRelease('Porch Light');
  await signIn(page, LABEL_EMAIL);
  await page.goto('/settings');
  await Promise.all([
    page.waitForResponse(`${API_URL}/devices`),
    page.getByRole('switch', { name: 'Push alerts' }).click(),
  ]);
  await applyScenario('takedown', { upc, platform: 'tidal' });
  await runTwoChecks(artistId);

  await page
    .getByLabel('Dev panel')
    .getByRole('button', { name: 'Porch Light is gone from TIDAL' })
    .click();

  await expect(
    getHeading(page, 'Porch Light is gone from TIDAL'),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Switch artist, North of June' }),
  ).toBeVisible();
});
