import type { Page } from '@playwright/test';
import type { Report } from '../../../model/report';
import type { ApiClient } from '../../../services/api/client';
import { getButton, getText } from './app';

const COPY_FACTS = {
  'Link to the copy': 'https://soundcloud.com/reposter/glasshouse',
  'How you know it is your work': 'It is my recording, with the same length.',
  'Full legal name': 'Juniper Vale',
  'Postal address': '12 Orchard Lane, Portland, OR 97201',
  'Phone number': '+1 503 555 0142',
  Signature: 'Juniper Vale',
};

export async function listReports(
  api: ApiClient,
  artistId: string,
): Promise<Report[]> {
  const { items } = await api.get('/artists/{id}/reports', {
    path: { id: artistId },
  });
  return items;
}

async function startReport(page: Page, kind: string): Promise<void> {
  await getButton(page, 'Start report').click();
  await getButton(page, new RegExp(`^${kind},`)).click();
}

export async function continueToStep(page: Page, step: number): Promise<void> {
  await getButton(page, 'Continue').click();
  await getText(page, `Step ${step} of 4`).waitFor();
}

/** Goes from Release detail to the review step. */
export async function draftMissingReleaseReport(page: Page): Promise<void> {
  await startReport(page, 'Missing release');
  await page.getByRole('checkbox', { name: 'Deezer' }).check();
  await continueToStep(page, 2);
  await continueToStep(page, 3);
}

/** Goes from Release detail to the facts step. */
export async function startCopyNotice(page: Page): Promise<void> {
  await startReport(page, 'Copy of my music');
  await page.getByRole('radio', { name: 'SoundCloud' }).click();
  await continueToStep(page, 2);
}

export async function fillCopyFacts(page: Page): Promise<void> {
  for (const [name, text] of Object.entries(COPY_FACTS)) {
    await page.getByRole('textbox', { name }).fill(text);
  }
  await page.getByRole('checkbox', { name: 'good-faith belief' }).click();
  await page.getByRole('checkbox', { name: 'penalty of perjury' }).click();
}
