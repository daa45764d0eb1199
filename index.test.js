import notifee from '@notifee/react-native';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import BootSplash from 'react-native-bootsplash';
import { advanceTime } from './test/renderApp';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@sentry/react-native', () => ({}));
jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  status: async () => 2,
  configure: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-config', () => ({
  API_URL: 'https://api.example.test',
}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => false,
}));
jest.mock('react-native-passkey', () => ({
  Passkey: { isSupported: () => true },
}));
jest.mock('react-native-webview', () => ({}));

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

async function renderRootComponent() {
  const [, getRootComponent] = registerComponent.mock.calls.find(
    ([name]) => name === 'Stillspin',
  );
  const Root = getRootComponent();
  render(<Root />);
  await advanceTime();
}

beforeAll(() => {
  require('./index');
});

describe('index.js', () => {
  it('registers the background handlers on import', () => {
    expect(BackgroundFetch.registerHeadlessTask).toHaveBeenCalledTimes(1);
    expect(notifee.onBackgroundEvent).toHaveBeenCalledTimes(1);
  });

  it('boots to the sign-in screen', async () => {
    await renderRootComponent();

    expect(
      await screen.findByRole('button', { name: 'Email me a code' }),
    ).toBeOnTheScreen();
  });

  it('hides the splash screen', async () => {
    await renderRootComponent();

    expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
  });

  it('schedules a fetch that outlives the app', async () => {
    await renderRootComponent();

    expect(BackgroundFetch.configure.mock.lastCall[0]).toMatchObject({
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    });
  });
});
