import type { Locator, Page } from '@playwright/test';
import type { WebPage } from '../../../model/workspace';
import type { ApiClient } from '../../../services/api/client';
import { getButton, submitEmail } from './app';
import { getImportableArtistLink, receiveSignInCode } from './devConsole';

/** The preview's in-app browser shows a link to its page in place of the page. */
export function getInAppBrowserLink(page: Page): Locator {
  return page.getByRole('link', { name: 'Open in a new tab' });
}

export async function openInAppBrowserPage(page: Page): Promise<Page> {
  const [website] = await Promise.all([
    page.context().waitForEvent('page'),
    getInAppBrowserLink(page).click(),
  ]);
  return website;
}

export async function openWebsite(
  page: Page,
  api: ApiClient,
  webPage: WebPage,
): Promise<void> {
  const { url } = await api.post('/web-links', { body: { page: webPage } });
  await page.goto(url);
}

/** Completes the sign-in or sign-up form. */
export async function verifyEmail(page: Page, email: string): Promise<void> {
  const code = await receiveSignInCode(email, () => submitEmail(page, email));
  await page.getByLabel('Code').fill(code);
  await page.getByLabel('Code').press('Enter');
}

export async function startTrial(page: Page): Promise<void> {
  await getButton(page, 'Start free trial').click();
}

export async function addArtist(page: Page, name: string): Promise<void> {
  await page.getByLabel('Artist name').fill(name);
  await getButton(page, 'Add artist').click();
}

export async function findImportableReleases(page: Page): Promise<void> {
  const link = await getImportableArtistLink();
  await page.getByLabel('Artist or album link').fill(link);
  await getButton(page, 'Find releases').click();
}
