import {
  getAlertRows,
  getButton,
  getHeading,
  openTab,
  switchArtist,
} from './support/app';
import { LABEL_EMAIL, signIn } from './support/session';
import { expect, test } from './support/test';

test.describe('after the second artist is picked on the Alerts tab', () => {
  test.beforeEach(async ({ page }) => {
    await signIn(page, LABEL_EMAIL);
    await page.goto('/');
    for (const tab of ['Overview', 'Releases', 'Alerts']) {
      await openTab(page, tab);
      await getButton(page, /^Low Tide Radio/)
        .first()
        .waitFor();
    }
    await switchArtist(page, 'Velvet Atlas');
  });

  test("Alerts shows only that artist's alerts", async ({ page }) => {
    await expect(getAlertRows(page)).toHaveText([
      /Rain Sounds for Focus/,
      /Night Bus to Lisbon/,
    ]);
  });

  test("Releases shows only that artist's releases", async ({ page }) => {
    await openTab(page, 'Releases');

    await expect(getButton(page, /Live on \d of 8/)).toHaveText([
      /Meridian Hotel/,
      /Night Bus to Lisbon/,
      /Soft Borders/,
      /Dust and Neon/,
      /Legend Not to Scale/,
    ]);
  });

  test("Overview shows only that artist's status", async ({ page }) => {
    await openTab(page, 'Overview');

    await expect(getHeading(page, '2 alerts need a look')).toBeVisible();
    await expect(
      page.getByRole('img', { name: 'Status light: amber' }),
    ).toBeVisible();
    await expect(getButton(page, /^Low Tide Radio/)).toHaveCount(0);
  });
});
