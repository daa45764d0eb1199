import {
  addVirtualAuthenticator,
  getButton,
  getHeading,
  getText,
  signInWithCode,
  submitEmail,
} from './support/app';
import { receiveSignInCode } from './support/devConsole';
import { ARTIST_EMAIL, signIn } from './support/session';
import { expect, test } from './support/test';

test('an emailed code signs in and opens Overview', async ({ page }) => {
  await page.goto('/');

  await signInWithCode(page, ARTIST_EMAIL);

  await expect(getHeading(page, 'All releases are live')).toBeVisible();
});

test('a wrong code is refused with the remaining tries', async ({ page }) => {
  await page.goto('/');
  const code = await receiveSignInCode(ARTIST_EMAIL, () =>
    submitEmail(page, ARTIST_EMAIL),
  );

  await page
    .getByRole('textbox', { name: 'Sign-in code' })
    .fill(code === '000000' ? '111111' : '000000');

  await expect(getText(page, "Code didn't match; try again")).toBeVisible();
  await expect(getText(page, '4 tries left')).toBeVisible();
});

test('an unknown email is sent to the website', async ({ page }) => {
  await page.goto('/');

  await submitEmail(page, 'unknown@example.com');

  await expect(
    getText(page, 'No account found — create one on the website'),
  ).toBeVisible();
  await expect(getButton(page, 'Open in browser')).toBeVisible();
});

test('a passkey added in Settings signs in and opens Overview', async ({
  page,
}) => {
  await addVirtualAuthenticator(page);
  await signIn(page, ARTIST_EMAIL);
  await page.goto('/settings');
  await getButton(page, /^Passkeys/).click();
  await getButton(page, 'Add a passkey').click();
  await getText(page, 'Passkey added.').waitFor();
  await getButton(page, 'Go back').click();
  await getButton(page, 'Sign out').click();

  await getButton(page, 'Use a passkey').click();

  await expect(getHeading(page, 'All releases are live')).toBeVisible();
});
