import type { Locator } from '@playwright/test';
import assert from 'node:assert';
import { getButton, getText, openRelease } from './support/app';
import { getSeedRelease, listNotificationSubjects } from './support/devConsole';
import { API_URL, PREVIEW_URL } from './support/environment';
import {
  continueToStep,
  fillCopyFacts,
  listReports,
  startCopyNotice,
} from './support/reports';
import { ARTIST_EMAIL, LABEL_EMAIL, signIn } from './support/session';
import { expect, test } from './support/test';

const SWIPE_STEP_PX = 20;

test('"I\'ve sent it" records a copy notice without sending anything', async ({
  context,
  page,
}) => {
  const { artistId } = await getSeedRelease('Glasshouse');
  const api = await signIn(page, ARTIST_EMAIL);
  const requestOrigins = new Set<string>();
  context.on('request', request =>
    requestOrigins.add(new URL(request.url()).origin),
  );
  await openRelease(page, 'Glasshouse');
  await startCopyNotice(page);
  await fillCopyFacts(page);
  await continueToStep(page, 3);
  await continueToStep(page, 4);

  await getButton(page, "I've sent it").click();

  await expect(getText(page, 'Marked as sent.')).toBeVisible();
  await expect
    .poll(() => listReports(api, artistId))
    .toMatchObject([{ kind: 'copy', state: 'sent_by_user' }]);
  expect(requestOrigins).toEqual(new Set([PREVIEW_URL, API_URL]));
  expect(await listNotificationSubjects()).toEqual([]);
});

test('a swipe deletes a draft from the list and the server', async ({
  page,
}) => {
  const { artistId } = await getSeedRelease('Low Tide Radio');
  const api = await signIn(page, LABEL_EMAIL);
  await page.goto('/tools/reports');
  const draftRow = getButton(page, /^Low Tide Radio, Draft/);

  await swipeLeft(draftRow);

  await expect(getText(page, 'Draft deleted.')).toBeVisible();
  await expect(draftRow).toBeHidden();
  await expect
    .poll(() => listReports(api, artistId))
    .toMatchObject([{ state: 'sent_by_user' }, { state: 'sent_by_user' }]);
});

for (const [alertTitle, field, expectedValue] of [
  ['Midnight Drive', 'Title', 'Midnight Drive'],
  ['Second Moon changed', 'Title should be', 'Second Moon'],
] as const) {
  test(`the alert "${alertTitle}" prefills its report`, async ({ page }) => {
    await signIn(page, LABEL_EMAIL);
    await page.goto('/alerts');
    await getButton(page, new RegExp(alertTitle)).click();

    await getButton(page, 'Start report').click();
    await continueToStep(page, 2);

    await expect(page.getByRole('textbox', { name: field })).toHaveValue(
      expectedValue,
    );
  });
}

/** Playwright's touchscreen can only tap. */
async function swipeLeft(row: Locator): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  assert(box, 'the row is not visible');
  const devTools = await row.page().context().newCDPSession(row.page());
  const y = box.y + box.height / 2;
  const startX = box.x + box.width - SWIPE_STEP_PX;
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: [{ x: startX, y }],
  });
  for (let x = startX; x > box.x; x -= SWIPE_STEP_PX) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x, y }],
    });
  }
  await devTools.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
