import type { Page } from '@playwright/test';
import {
  getButton,
  getHeading,
  getText,
  openTab,
  signInWithCode,
} from './support/app';
import { API_URL } from './support/environment';
import { NEW_EMAIL, signIn } from './support/session';
import { expect, test } from './support/test';
import {
  addArtist,
  findImportableReleases,
  openInAppBrowserPage,
  startTrial,
  verifyEmail,
} from './support/website';

test('an account without an artist sees four pending items', async ({
  page,
}) => {
  await page.goto('/');

  await signInWithCode(page, NEW_EMAIL);

  await expect(page.getByRole('link', { name: 'Pending' })).toContainText([
    'Start your plan',
    'Add an artist',
    'Choose your distributor',
    'Import your releases',
  ]);
});

test('a pending item opens its page on the website, signed in', async ({
  page,
}) => {
  await signIn(page, NEW_EMAIL);
  await page.goto('/');

  await page.getByRole('link', { name: 'Start your plan' }).click();

  const website = await openInAppBrowserPage(page);
  await expect(getHeading(website, 'Your plan')).toBeVisible();
  await expect(getText(website, 'Signed in as new@example.com')).toBeVisible();
});

test('a new user signs up, finishes setup and sees their releases live', async ({
  page,
}) => {
  await page.goto(`${API_URL}/web/sign-up`);
  await verifyEmail(page, 'saffron@example.com');
  await getText(page, 'Signed in as saffron@example.com').waitFor();
  await page.goto('/');
  await signInWithCode(page, 'saffron@example.com');
  const pendingItems = page.getByRole('link', { name: 'Pending' });
  await expect(pendingItems).toHaveCount(4);

  await completeItem(page, 'Start your plan', startTrial);
  await expect(pendingItems).toHaveCount(3);
  await completeItem(page, 'Add an artist', website =>
    addArtist(website, 'Saffron Transit'),
  );
  await expect(pendingItems).toHaveCount(2);
  await completeItem(page, 'Choose your distributor', chooseDistributor);
  await expect(pendingItems).toHaveCount(1);
  await completeItem(page, 'Import your releases', importReleases);

  await expect(getHeading(page, 'All releases are live')).toBeVisible();
  await openTab(page, 'Releases');
  await expect(getButton(page, /Live on 8 of 8$/)).toHaveCount(6);
});

/** Opens a checklist item, runs `submitForm` on its web page and returns to the app. */
async function completeItem(
  page: Page,
  name: string,
  submitForm: (website: Page) => Promise<void>,
): Promise<void> {
  await page.getByRole('link', { name }).click();
  const website = await openInAppBrowserPage(page);
  await submitForm(website);
  await page.bringToFront();
  await getButton(page, 'Close').click();
}

async function chooseDistributor(website: Page): Promise<void> {
  await website.getByLabel('Distributor').selectOption('CD Baby');
  await getButton(website, 'Save and continue').click();
}

async function importReleases(website: Page): Promise<void> {
  await findImportableReleases(website);
  await getButton(website, 'Import ticked releases').click();
  await getHeading(website, '6 releases imported').waitFor();
}
