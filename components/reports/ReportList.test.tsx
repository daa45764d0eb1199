import { act, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { buildReport, buildSentReport } from '../../test/fixtures/reports';
import { pressButton } from '../../test/pressButton';
import { advanceTime, renderApp, setHasNetwork } from '../../test/renderApp';
import { renderReportList } from '../../test/renderReports';

async function swipeDraft(translationX: number) {
  await screen.findByText('Low Tide Radio');
  const gesture = createGestureController('swipe-report-1');
  act(() => {
    gesture.begin();
    gesture.activate();
    gesture.update({ translationX });
    gesture.end({ translationX });
  });
  await advanceTime();
}

it('explains an empty list', async () => {
  await renderReportList();

  expect(await screen.findByText('No reports yet')).toBeVisible();
});

it('says when the reports cannot be loaded', async () => {
  const services = createFakeServices();
  services.api.respondWithError('get', '/artists/{id}/reports');

  await renderApp(services, 'tools/reports');

  expect(await screen.findByText("Couldn't load your reports")).toBeVisible();
});

it.each([
  [
    'Low Tide Radio, Draft · step 3 of 4, Missing release · Deezer · 7 Jan',
    buildReport(),
  ],
  [
    'Low Tide Radio, Sent · waiting 3 days, Missing release · Deezer · 5 Jan',
    buildSentReport(),
  ],
])('lists the row "%s"', async (name, report) => {
  await renderReportList([report]);

  expect(await screen.findByRole('button', { name })).toBeVisible();
});

it('removes a swiped draft from the list and the server', async () => {
  const { listStoredReports } = await renderReportList([buildReport()]);

  await swipeDraft(-200);

  expect(screen.queryByText('Low Tide Radio')).toBeNull();
  expect(listStoredReports()).toEqual([]);
});

it('keeps a draft after a short swipe', async () => {
  const { listStoredReports } = await renderReportList([buildReport()]);

  await swipeDraft(-40);

  expect(listStoredReports()).toHaveLength(1);
});

it('deletes a draft with its button', async () => {
  const { listStoredReports } = await renderReportList([buildReport()]);

  await pressButton('Delete draft: Low Tide Radio');

  expect(listStoredReports()).toEqual([]);
});

it('restores the text of a deleted draft under a new ID', async () => {
  const { listStoredReports } = await renderReportList([buildReport()]);
  await pressButton('Delete draft: Low Tide Radio');

  await pressButton('Undo');

  expect(listStoredReports()).toMatchObject([
    { id: expect.not.stringMatching('report-1'), body: 'Stored body' },
  ]);
});

it('offers no deletion of a sent report', async () => {
  await renderReportList([buildSentReport()]);
  await screen.findByText('Low Tide Radio');

  expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
});

it("leaves a draft that was deleted offline out of Overview's count", async () => {
  const { services, user } = await renderReportList([
    buildReport(),
    buildSentReport({ id: 'report-2' }),
  ]);
  await setHasNetwork(services, false);
  await pressButton(/^Delete draft/);

  await user.press(screen.getByLabelText('Overview'));
  await advanceTime(10_000);

  expect(screen.getByLabelText('1 open report')).toBeOnTheScreen();
});
