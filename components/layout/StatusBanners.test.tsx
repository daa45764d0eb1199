import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import { renderApp, setHasNetwork } from '../../test/renderApp';

let services: FakeServices;

beforeEach(() => {
  services = createFakeServices();
});

it('announces the offline banner', async () => {
  await renderApp(services);

  await setHasNetwork(services, false);

  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith('Offline — showing data from 14:12', {
    queue: true,
  });
});

it('warns when an offline change cannot be stored', async () => {
  const user = await renderApp(services, 'settings');
  await setHasNetwork(services, false);
  jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('disk full'));

  await user.press(screen.getByRole('switch', { name: /^Email alerts/ }));

  expect(
    await screen.findByText("Couldn't save your changes on this phone."),
  ).toBeOnTheScreen();
});
