import { getHeading } from './support/app';
import { ARTIST_EMAIL, signIn } from './support/session';
import { expect, test } from './support/test';
import { getInAppBrowserLink } from './support/website';

test("a dashboard opens the platform's site without a password field", async ({
  page,
}) => {
  await signIn(page, ARTIST_EMAIL);
  await page.goto('/tools');
  await page.getByRole('radio', { name: 'Dashboards' }).click();

  await page.getByRole('link', { name: 'Spotify for Artists' }).click();

  await expect(getHeading(page, 'artists.spotify.com')).toBeVisible();
  await expect(getInAppBrowserLink(page)).toHaveAttribute(
    'href',
    /^https:\/\/artists\.spotify\.com(\/|$)/,
  );
  await expect(page.locator('input[type=password]')).toHaveCount(0);
});
