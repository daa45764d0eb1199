import type { Locator, Page } from '@playwright/test';
import { getSeedRelease, receiveSignInCode } from './devConsole';
import { PREVIEW_URL } from './environment';

type Name = string | RegExp;

export function getButton(page: Page, name: Name): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: Name): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Ignores the screens that stay mounted behind the current one. */
export function getText(page: Page, text: Name): Locator {
  return page
    .getByText(text)
    .and(page.locator(':visible:not([aria-hidden=true] *)'));
}

export function getAlertRows(page: Page): Locator {
  return getButton(page, /, (un)?read$/);
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function switchArtist(page: Page, name: string): Promise<void> {
  await getButton(page, /^Switch artist/).click();
  await page.getByRole('radio', { name }).click();
}

/** Launches the app through the release's deep link. */
export async function openRelease(page: Page, title: string): Promise<void> {
  const { id } = await getSeedRelease(title);
  await page.goto(`/releases/${id}`);
}

/** The app and the website have the same form. */
export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await getButton(page, 'Email me a code').click();
}

export async function signInWithCode(page: Page, email: string): Promise<void> {
  const code = await receiveSignInCode(email, () => submitEmail(page, email));
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
}

/** Cuts the network, but keeps serving the preview's files, which a phone has installed. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${PREVIEW_URL}/**`, async route =>
    route.fulfill({ response: await route.fetch() }),
  );
  await page.context().setOffline(true);
}

export async function goOnline(page: Page): Promise<void> {
  await page.context().setOffline(false);
}

/** The dev panel stands in for the system's notification settings. */
export async function denyNotifications(page: Page): Promise<void> {
  const panelToggle = page.getByText('Dev', { exact: true });
  await panelToggle.click();
  await page.getByLabel('Allowed in system settings').uncheck();
  await panelToggle.click();
}

export async function addVirtualAuthenticator(page: Page): Promise<void> {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
