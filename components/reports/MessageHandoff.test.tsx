import { screen } from '@testing-library/react-native';
import type { Report } from '../../model/report';
import { buildReport } from '../../test/fixtures/reports';
import { pressButton } from '../../test/pressButton';
import { renderReport } from '../../test/renderReports';

const LONG_BODY = 'word '.repeat(2_000);

function renderSendStep(overrides: Partial<Report> = {}) {
  return renderReport(buildReport({ step: 4, state: 'ready', ...overrides }));
}

it('opens the draft in the mail app', async () => {
  const { services } = await renderSendStep();

  await pressButton('Open in mail app');

  expect(services.linkOpener.openUrl).toHaveBeenCalledWith(
    'mailto:support@example.test?subject=Stored%20subject&body=Stored%20body',
  );
});

it('does not mark a report as sent when the mail app opens', async () => {
  const { listStoredReports } = await renderSendStep();

  await pressButton('Open in mail app');

  expect(listStoredReports()).toMatchObject([{ state: 'ready' }]);
});

it('copies the message', async () => {
  const { services } = await renderSendStep();

  await pressButton('Copy');

  expect(services.clipboard.copyText).toHaveBeenCalledWith('Stored body');
});

it('suggests Copy when there is no mail app', async () => {
  const { services } = await renderSendStep();
  services.linkOpener.openUrl.mockRejectedValue(
    new Error('no app handles mailto'),
  );

  await pressButton('Open in mail app');

  expect(screen.getByText(/Nothing was sent. Tap Copy/)).toBeVisible();
});

it('says when the body is too long for a link', async () => {
  await renderSendStep({ body: LONG_BODY });

  expect(
    screen.getByText('This message is too long to fill in for you.'),
  ).toBeVisible();
});

it('hands a long body over by clipboard instead of in the link', async () => {
  const { services } = await renderSendStep({ body: LONG_BODY });

  await pressButton('Open in mail app');

  expect(services.clipboard.copyText).toHaveBeenCalledWith(LONG_BODY);
  expect(services.linkOpener.openUrl).toHaveBeenCalledWith(
    'mailto:support@example.test?subject=Stored%20subject&body=',
  );
});

it('opens the support form with the message on the clipboard', async () => {
  const { services } = await renderSendStep({ deliveryMethod: 'form' });

  await pressButton('Copy and open the form');

  expect(services.clipboard.copyText).toHaveBeenCalledWith('Stored body');
  expect(screen.getByLabelText('Web page')).toHaveTextContent(
    'https://support.example.test/distrokid',
  );
});
