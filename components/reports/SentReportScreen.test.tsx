import { screen } from '@testing-library/react-native';
import { buildSentReport } from '../../test/fixtures/reports';
import { pressButton } from '../../test/pressButton';
import { renderReport } from '../../test/renderReports';

const overdueReport = buildSentReport({ sentAt: '2026-12-30T10:00:00Z' });

it('says how long the report has waited', async () => {
  await renderReport(buildSentReport());

  expect(screen.getByText('Sent · waiting 3 days')).toBeVisible();
});

it('offers no follow-up in the first seven days', async () => {
  await renderReport(buildSentReport());

  expect(
    screen.queryByRole('button', { name: 'Draft a follow-up' }),
  ).toBeNull();
});

it('drafts a follow-up after seven days', async () => {
  await renderReport(overdueReport);

  await pressButton('Draft a follow-up');

  expect(screen.getByText('Follow-up: Stored subject')).toBeVisible();
});

it('waits another seven days after a follow-up', async () => {
  await renderReport(overdueReport);
  await pressButton('Draft a follow-up');

  await pressButton("I've sent it");

  expect(screen.getByText(/We'll offer a follow-up on 15 Jan/)).toBeVisible();
});

it('says when the problem has ended', async () => {
  await renderReport(buildSentReport({ problemState: 'ended' }));

  expect(screen.getByText('The problem has ended.')).toBeVisible();
});

it('closes a report whose problem has ended', async () => {
  const { listStoredReports } = await renderReport(
    buildSentReport({ problemState: 'ended' }),
  );

  await pressButton('Close report');

  expect(listStoredReports()).toMatchObject([{ state: 'closed' }]);
});

it('closes a report whose problem is present after a confirmation', async () => {
  const { listStoredReports } = await renderReport(buildSentReport());
  await pressButton('Close report');

  await pressButton('Close it');

  expect(listStoredReports()).toMatchObject([{ state: 'closed' }]);
});
