import { getButton, getHeading, getText } from './support/app';
import { API_URL } from './support/environment';
import { ARTIST_EMAIL, LAPSED_EMAIL, signIn } from './support/session';
import { expect, test } from './support/test';
import { verifyEmail } from './support/website';

test('typing DELETE records the deletion request and signs out', async ({
  page,
}) => {
  const api = await signIn(page, ARTIST_EMAIL);
  await page.goto('/plan');
  await getButton(page, 'Delete my account').click();

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await getButton(page, 'Delete account').click();

  await expect(getText(page, 'Deletion requested')).toBeVisible();
  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await expect(api.get('/workspace')).rejects.toMatchObject({ status: 401 });
  await page.goto(`${API_URL}/web/sign-in`);
  await verifyEmail(page, ARTIST_EMAIL);
  await expect(getHeading(page, 'Your account is being deleted')).toBeVisible();
});

test('a canceled plan shows its releases read-only', async ({ page }) => {
  await signIn(page, LAPSED_EMAIL);
  await page.goto('/');

  await getButton(page, 'View my releases read-only').click();
  await getButton(page, /^Hedgerow/).click();

  await expect(getButton(page, 'Check now')).toBeDisabled();
  await expect(getButton(page, 'Renew on website')).toBeVisible();
});
