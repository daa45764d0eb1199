import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { serveReports } from '../../test/fakes/serveReports';
import { buildReport } from '../../test/fixtures/reports';
import { buildWorkspace } from '../../test/fixtures/workspace';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';

it('lists a dashboard for each platform', async () => {
  const user = await renderApp(createFakeServices(), 'tools');

  await user.press(screen.getByRole('radio', { name: 'Dashboards' }));

  expect(screen.getAllByRole('link', { name: /for Artists/ })).toHaveLength(8);
});

it('shows Reports for a link to an unknown section', async () => {
  await renderApp(createFakeServices(), 'tools/unknown');

  expect(screen.getByRole('radio', { name: 'Reports' })).toBeChecked();
});

describe('with a canceled plan', () => {
  async function renderReadOnlyTools() {
    const services = createFakeServices();
    services.api.respond(
      'get',
      '/workspace',
      buildWorkspace({ planStatus: 'canceled' }),
    );
    serveReports(services.api, [buildReport()]);
    const user = await renderApp(services);
    await pressButton(/read-only/i);
    await user.press(screen.getByLabelText('Tools'));
    return user;
  }

  it('disables Start report, with the reason', async () => {
    await renderReadOnlyTools();

    expect(screen.getByRole('button', { name: 'Start report' })).toBeDisabled();
    expect(
      screen.getByText('Renew your plan to start a report.'),
    ).toBeVisible();
  });

  it('disables Start move, with the reason', async () => {
    const user = await renderReadOnlyTools();

    await user.press(screen.getByRole('radio', { name: 'Move Guard' }));

    expect(screen.getByRole('button', { name: 'Start move' })).toBeDisabled();
    expect(screen.getByText('Renew your plan to start a move.')).toBeVisible();
  });

  it('shows a draft as text instead of in the wizard', async () => {
    await renderReadOnlyTools();

    await pressButton(/^Low Tide Radio/);

    expect(screen.getByText('Stored body')).toBeVisible();
  });
});
