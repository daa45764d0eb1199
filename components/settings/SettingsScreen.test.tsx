import { focusManager } from '@tanstack/react-query';
import { screen, userEvent } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { buildPage } from '../../test/fixtures/page';
import { buildArtist, buildWorkspace } from '../../test/fixtures/workspace';
import { pressButton } from '../../test/pressButton';
import {
  advanceTime,
  renderApp,
  restartApp,
  setHasNetwork,
} from '../../test/renderApp';
import { selectPickerValue } from '../../test/selectPickerValue';

// Android's picker renders an item per country on every render of the screen.
jest.mock('countries-list/minimal/countries.en.min.json', () => ({
  DE: 'Germany',
  US: 'United States',
}));

async function renderSettings(
  services = createFakeServices(),
  artist = buildArtist(),
) {
  const workspace = buildWorkspace({ artists: [artist] });
  services.api.respond('get', '/workspace', workspace);
  services.api.respond('patch', '/prefs', ({ body }) =>
    Object.assign(workspace.prefs, body),
  );
  services.api.respond('patch', '/artists/{id}', ({ body }) =>
    Object.assign(artist, body),
  );
  services.api.respond('post', '/devices');
  services.api.respond('get', '/push-messages', buildPage([]));
  services.api.respond('delete', '/auth/session');
  await renderApp(services, 'settings');
  await screen.findByText('DistroKid');
  return services;
}

function renderWithDeniedPermission() {
  const services = createFakeServices();
  services.push.store.setState({ permission: 'denied' });
  return renderSettings(services);
}

async function pressSwitch(name: string | RegExp) {
  await userEvent.press(screen.getByRole('switch', { name }));
  await advanceTime();
}

describe('artist settings', () => {
  it.each([
    {
      label: 'Distributor',
      value: 'routenote',
      expectedBody: { distributorId: 'routenote' },
    },
    { label: 'Market', value: 'DE', expectedBody: { market: 'DE' } },
  ])('saves the $label picker', async ({ label, value, expectedBody }) => {
    const { api } = await renderSettings();

    await selectPickerValue(label, value);

    expect(api.getRequests('patch', '/artists/{id}')).toMatchObject([
      { body: expectedBody },
    ]);
  });

  it('says that nothing was changed when saving fails', async () => {
    const { api } = await renderSettings();
    api.respondWithError('patch', '/artists/{id}');

    await selectPickerValue('Distributor', 'routenote');

    expect(
      screen.getByText(
        "Couldn't save the setting. Nothing was changed. Try again.",
      ),
    ).toBeOnTheScreen();
  });

  it('counts a platform that was turned off', async () => {
    await renderSettings();
    await pressButton(/Monitored platforms/);

    await pressSwitch('Pandora');
    await pressButton('Go back');

    expect(
      screen.getByRole('button', { name: 'Monitored platforms, 7 of 8' }),
    ).toBeOnTheScreen();
  });

  it('keeps the last platform on', async () => {
    await renderSettings(
      createFakeServices(),
      buildArtist({ monitoredPlatforms: ['tidal'] }),
    );

    await pressButton(/Monitored platforms/);

    expect(
      screen.getByRole('switch', {
        name: 'TIDAL, At least one platform stays on',
      }),
    ).toBeDisabled();
  });
});

describe('notification settings', () => {
  it('turns email alerts off', async () => {
    const { api } = await renderSettings();

    await pressSwitch('Email alerts');

    expect(api.getRequests('patch', '/prefs')).toMatchObject([
      { body: { emailAlerts: false } },
    ]);
  });

  it('warns when both email and push are off', async () => {
    await renderWithDeniedPermission();

    await pressSwitch('Email alerts');

    expect(screen.getByText(/^With both off/)).toBeOnTheScreen();
  });

  it('registers the device when push is turned on', async () => {
    const { api } = await renderSettings();

    await pressSwitch('Push alerts');

    expect(api.getRequests('post', '/devices')).toMatchObject([
      { body: { token: 'fake-push-device-token' } },
    ]);
  });

  it('keeps push off with a hint when permission is denied', async () => {
    await renderWithDeniedPermission();

    await pressSwitch(/Push alerts/);

    expect(
      screen.getByRole('switch', {
        name: 'Push alerts, Allow notifications in system settings',
      }),
    ).not.toBeChecked();
  });

  it('reads the permission again on return from system settings', async () => {
    const { push } = await renderWithDeniedPermission();

    focusManager.setFocused(false);
    push.store.setState({ permission: 'granted' });
    focusManager.setFocused(true);
    await advanceTime();

    expect(
      screen.queryByText('Allow notifications in system settings'),
    ).toBeNull();
  });
});

describe('theme setting', () => {
  it('applies to system dialogs', async () => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
    await renderSettings();

    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
    await advanceTime();

    expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it('is kept after a restart without a network', async () => {
    const services = await renderSettings();
    await setHasNetwork(services, false);
    await userEvent.press(screen.getByRole('radio', { name: 'Dark' }));
    await advanceTime();

    await restartApp(services, 'settings');

    expect(screen.getByText('Email alerts')).toHaveStyle({ color: '#ffffff' });
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    const { api } = await renderSettings();

    await pressButton('Sign out');

    expect(api.getRequests('delete', '/auth/session')).toMatchObject([
      { token: 'token-1' },
    ]);
  });

  it('warns about unsynced writes first', async () => {
    const services = await renderSettings();
    await setHasNetwork(services, false);
    await pressSwitch('Email alerts');

    await pressButton('Sign out');

    expect(screen.getByText("Some changes haven't synced")).toBeOnTheScreen();
  });
});
