import type { ApiClient } from '../../services/api/client';
import { getAlertRows, getButton } from './support/app';
import {
  applyScenario,
  getSeedRelease,
  listNotificationSubjects,
  runCheck,
  runTwoChecks,
} from './support/devConsole';
import { continueToStep, listReports } from './support/reports';
import { ARTIST_EMAIL, signIn } from './support/session';
import { expect, test } from './support/test';

const TAKEDOWN_SUBJECT = 'Juniper Vale: 20 releases gone from 8 platforms';

test.describe('a takedown of 20 releases on 8 platforms', () => {
  let api: ApiClient;
  let artistId: string;

  test.beforeEach(async ({ page }) => {
    api = await signIn(page, ARTIST_EMAIL);
    ({ artistId } = await getSeedRelease('Glasshouse'));
    await applyScenario('takedown', { artistId });
    await runTwoChecks(artistId);
  });

  test('is one row and one email', async ({ page }) => {
    await page.goto('/alerts');

    await expect(getAlertRows(page)).toHaveText([
      /20 releases gone from 8 platforms/,
    ]);
    expect(await listNotificationSubjects()).toEqual([TAKEDOWN_SUBJECT]);
  });

  test('leads to one report that lists every release', async ({ page }) => {
    const { items: releases } = await api.get('/artists/{id}/releases', {
      path: { id: artistId },
    });
    await page.goto('/alerts');
    await getAlertRows(page).click();

    await getButton(page, 'Start report').click();
    await continueToStep(page, 2);
    await continueToStep(page, 3);

    await expect
      .poll(() => listReports(api, artistId))
      .toMatchObject([{ step: 3 }]);
    const body = await page
      .getByRole('textbox', { name: 'Message' })
      .inputValue();
    expect(releases.filter(({ upc }) => body.includes(upc))).toHaveLength(20);
  });

  test('resolves with one email when the releases are back', async ({
    page,
  }) => {
    await page.goto('/alerts');
    await getAlertRows(page).waitFor();

    await applyScenario('restore', { artistId });
    await runCheck(artistId);

    await getButton(page, 'See past alerts').click();
    await expect(getAlertRows(page)).toHaveText([/Takedown · Resolved/]);
    expect(await listNotificationSubjects()).toEqual([
      'Juniper Vale: 20 releases are back on 8 platforms',
      TAKEDOWN_SUBJECT,
    ]);
  });
});
