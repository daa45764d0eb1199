import moment from 'moment';
import { formatCheckCooldown } from '../../formatters/checks';
import { PLATFORM_NAMES } from '../../formatters/platforms';
import { PLATFORM_CODES } from '../../model/platform';
import {
  getAlertRows,
  getButton,
  getHeading,
  openRelease,
  openTab,
} from './support/app';
import {
  applyScenario,
  getSeedRelease,
  runCheck,
  runTwoChecks,
} from './support/devConsole';
import { ARTIST_EMAIL, signIn } from './support/session';
import { expect, test } from './support/test';

for (const platform of PLATFORM_CODES) {
  const platformName = PLATFORM_NAMES[platform];

  test(`two misses on ${platformName} show as a takedown in the open app`, async ({
    page,
  }) => {
    const { artistId, upc } = await getSeedRelease('Glasshouse');
    await signIn(page, ARTIST_EMAIL);
    await page.goto('/releases');
    const releaseRow = getButton(page, /^Glasshouse/);
    await expect(releaseRow).toContainText('Live on 8 of 8');

    await applyScenario('takedown', { upc, platform });
    await runTwoChecks(artistId);

    await expect(releaseRow).toContainText(
      `Live on 7 of 8 · missing on ${platformName}`,
    );
    await openTab(page, 'Alerts');
    await expect(getAlertRows(page)).toHaveText([/Takedown · High/]);
    await openTab(page, 'Overview');
    await expect(
      page.getByRole('img', { name: 'Status light: red' }),
    ).toBeVisible();
  });
}

test('one miss is double-checked without an alert', async ({ page }) => {
  const { artistId, upc } = await getSeedRelease('Glasshouse');
  await signIn(page, ARTIST_EMAIL);
  await applyScenario('takedown', { upc, platform: 'deezer' });
  await runCheck(artistId);

  await page.goto('/');

  await expect(getHeading(page, 'Double-checking')).toBeVisible();
  await expect(getButton(page, '0 open alerts')).toBeVisible();
});

test('an outage over three checks raises no alert and changes no listing', async ({
  page,
}) => {
  const { artistId, upc } = await getSeedRelease('Glasshouse');
  await signIn(page, ARTIST_EMAIL);
  await applyScenario('outage', { upc, platform: 'spotify' });
  await runTwoChecks(artistId);
  await runCheck(artistId);

  await page.goto('/');

  await expect(getButton(page, '0 open alerts')).toBeVisible();
  await expect(getButton(page, 'Glasshouse, Last known: 8 of 8')).toBeVisible();
});

test('Check now shows its result', async ({ page }) => {
  await signIn(page, ARTIST_EMAIL);
  await openRelease(page, 'Glasshouse');

  await getButton(page, 'Check now').click();

  await expect(page.getByRole('alert')).toContainText('Found on 8 of 8.');
});

test('Check now within 15 minutes is blocked and creates no check', async ({
  page,
}) => {
  const { id } = await getSeedRelease('Glasshouse');
  const api = await signIn(page, ARTIST_EMAIL);
  const firstCheck = await api.post('/releases/{id}/checks', { path: { id } });
  await expect
    .poll(() => api.get('/checks/{id}', { path: { id: firstCheck.id } }))
    .toMatchObject({ state: 'done' });
  await openRelease(page, 'Glasshouse');

  await getButton(page, 'Check now').click();

  const nextAllowedAt = moment.utc(firstCheck.startedAt).add(15, 'minutes');
  await expect(page.getByRole('alert')).toContainText(
    formatCheckCooldown(nextAllowedAt),
  );
  const { lastUserCheck } = await api.get('/releases/{id}', { path: { id } });
  expect(lastUserCheck?.id).toBe(firstCheck.id);
});
