import { screen } from '@testing-library/react-native';
import { createFakeServices } from './test/fakes/createFakeServices';
import { pressButton } from './test/pressButton';
import { renderApp } from './test/renderApp';

async function renderCrashedApp() {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const services = createFakeServices();
  const getPlan = jest
    .spyOn(services.plan, 'getPlan')
    .mockImplementation(() => {
      throw new Error('render failed');
    });
  await renderApp(services);
  await screen.findByText("Couldn't show this screen");
  getPlan.mockRestore();
  return services;
}

describe('App', () => {
  it('hides the splash screen without waiting for the server', async () => {
    const services = createFakeServices();
    services.api.withholdResponse('get', '/workspace');

    await renderApp(services);

    expect(services.splashScreen.hide).toHaveBeenCalledTimes(1);
  });

  // React Native raises an error for such text, and the test renderer does not.
  it.each(['overview', 'releases', 'alerts', 'tools', 'settings'])(
    'renders no text directly in a View on %s',
    async path => {
      await renderApp(createFakeServices(), path);

      const viewChildren = screen.root
        .findAll(({ type }) => String(type) === 'View')
        .flatMap(view => view.children);

      expect(viewChildren.filter(child => typeof child === 'string')).toEqual(
        [],
      );
    },
  );

  it('reports a render error', async () => {
    const { crashReporter } = await renderCrashedApp();

    expect(crashReporter.reportError).toHaveBeenCalledWith(
      new Error('render failed'),
    );
  });

  it('recovers from a render error', async () => {
    await renderCrashedApp();

    await pressButton('Restart Stillspin');

    expect(await screen.findByText('Monitoring is on')).toBeOnTheScreen();
  });
});
