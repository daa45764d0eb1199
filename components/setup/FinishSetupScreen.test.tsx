import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { buildArtist, buildWorkspace } from '../../test/fixtures/workspace';
import { pressButton } from '../../test/pressButton';
import { advanceTime, renderApp, restartApp } from '../../test/renderApp';

function createServicesWithWorkspace(
  workspace = buildWorkspace({ artists: [], planStatus: 'none' }),
) {
  const services = createFakeServices();
  services.api.respond('get', '/workspace', workspace);
  services.api.respond('post', '/web-links', ({ body }) => ({
    url: `https://api.example.test/web/${body.page}`,
  }));
  return services;
}

describe('FinishSetupScreen', () => {
  it.each([
    {
      name: 'a new account',
      workspace: buildWorkspace({ artists: [], planStatus: 'none' }),
      expectedCount: 4,
    },
    {
      name: 'an artist without releases',
      workspace: buildWorkspace({
        artists: [buildArtist({ releaseCount: 0 })],
      }),
      expectedCount: 1,
    },
    {
      name: 'a canceled plan',
      workspace: buildWorkspace({ planStatus: 'canceled' }),
      expectedCount: 1,
    },
  ])(
    'shows $expectedCount pending items for $name',
    async ({ workspace, expectedCount }) => {
      await renderApp(createServicesWithWorkspace(workspace));

      expect(
        await screen.findAllByRole('link', { name: /Pending/ }),
      ).toHaveLength(expectedCount);
    },
  );

  it('opens the matching page in the in-app browser', async () => {
    const user = await renderApp(createServicesWithWorkspace());

    await user.press(
      await screen.findByRole('link', { name: /Import your releases/ }),
    );

    expect(await screen.findByLabelText('Web page')).toHaveTextContent(
      'https://api.example.test/web/import',
    );
  });

  it('shows the tabs when the browser closes after setup', async () => {
    const services = createServicesWithWorkspace();
    await renderApp(services);
    await pressButton('Continue on the website');
    services.api.respond('get', '/workspace', buildWorkspace());

    await pressButton('Close');

    expect(await screen.findByText('Monitoring is on')).toBeOnTheScreen();
  });

  it('keeps the browser open when setup ends in it', async () => {
    const services = createServicesWithWorkspace();
    await renderApp(services);
    await pressButton('Continue on the website');
    services.api.respond('get', '/workspace', buildWorkspace());

    services.eventSocket.sendEvent({ topic: 'workspace' });
    await advanceTime();

    expect(screen.getByLabelText('Web page')).toBeOnTheScreen();
  });

  it('remembers the choice of read-only tabs', async () => {
    const services = createFakeServices();
    services.plan.planStatus = 'canceled';
    await renderApp(services);
    await pressButton('View my releases read-only');

    await restartApp(services);

    expect(
      screen.getByText(
        'Your plan has ended. Checks have stopped and the app is read-only.',
      ),
    ).toBeOnTheScreen();
  });
});
