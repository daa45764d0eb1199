import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../App';
import type { FakeServices } from './fakes/createFakeServices';

/** Long enough for storage reads, fake responses and the renders that follow them. */
const SETTLE_TIME_MS = 50;
/** React renders once per `act`, and a launch is a chain of renders that each start a request. */
const RENDER_PASS_COUNT = 10;

/**
 * Launches the whole app with its real navigation.
 * @param path A deep link path from navigation/linking.ts, such as `releases/release-1`.
 */
export async function renderApp(services: FakeServices, path?: string) {
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path ? `stillspin://${path}` : null);
  render(<App services={services} />);
  await advanceTime();
  return userEvent.setup();
}

/** Ends the app and launches it again with the same storage. */
export async function restartApp(services: FakeServices, path?: string) {
  screen.unmount();
  await advanceTime();
  return renderApp(services, path);
}

export async function advanceTime(durationMs = SETTLE_TIME_MS) {
  for (let pass = 0; pass < RENDER_PASS_COUNT; pass++) {
    await act(() =>
      jest.advanceTimersByTimeAsync(durationMs / RENDER_PASS_COUNT),
    );
  }
}

export async function setHasNetwork(
  services: FakeServices,
  hasNetwork: boolean,
) {
  act(() => services.networkStatus.setHasNetwork(hasNetwork));
  await advanceTime();
}
