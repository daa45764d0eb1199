import { getButton, getHeading } from './support/app';
import { LABEL_EMAIL, signIn } from './support/session';
import { expect, test } from './support/test';
import { openWebsite } from './support/website';

const ALERT_TITLE = 'Low Tide Radio is gone from Deezer';
const UNREAD_ROW_NAME = new RegExp(`^${ALERT_TITLE}.*, unread$`);
const READ_ROW_NAME = new RegExp(`^${ALERT_TITLE}.*, read$`);

test('an alert opened in the app is read on the website', async ({ page }) => {
  const api = await signIn(page, LABEL_EMAIL);
  await page.goto('/alerts');

  await getButton(page, UNREAD_ROW_NAME).click();

  await expect
    .poll(async () => {
      const { items } = await api.get('/alert-groups');
      return items.find(({ title }) => title === ALERT_TITLE)?.firstAlert
        .readAt;
    })
    .toBeDefined();
  await openWebsite(page, api, 'alerts');
  await expect(
    page.locator('section', { has: getHeading(page, 'Read') }),
  ).toContainText(ALERT_TITLE);
});

test('an alert opened on the website turns read in the open app', async ({
  context,
  page,
}) => {
  const api = await signIn(page, LABEL_EMAIL);
  await page.goto('/alerts');
  await getButton(page, UNREAD_ROW_NAME).waitFor();
  const website = await context.newPage();
  await openWebsite(website, api, 'alerts');

  await website.getByRole('link', { name: ALERT_TITLE }).click();

  await expect(getButton(page, READ_ROW_NAME)).toBeVisible();
});
