import { createFakeServices } from '../test/fakes/createFakeServices';
import { buildPage } from '../test/fixtures/page';
import { buildPushMessage } from '../test/fixtures/pushMessages';
import { buildWorkspace } from '../test/fixtures/workspace';
import {
  advanceTime,
  renderApp,
  restartApp,
  setHasNetwork,
} from '../test/renderApp';

const MESSAGE = buildPushMessage();

function createServicesWithPush({ pushOn = true } = {}) {
  const services = createFakeServices();
  services.api.respond(
    'get',
    '/workspace',
    buildWorkspace({ prefs: { pushOn } }),
  );
  services.api.respond('post', '/devices');
  services.api.respond('get', '/push-messages', buildPage([]));
  return services;
}

describe('usePushDelivery', () => {
  it.each([
    { pushOn: true, expectedMessages: [MESSAGE] },
    { pushOn: false, expectedMessages: [] },
  ])(
    'displays $expectedMessages.length messages after two events when pushOn is $pushOn',
    async ({ pushOn, expectedMessages }) => {
      const services = createServicesWithPush({ pushOn });
      const { api, eventSocket, push } = services;
      await renderApp(services);
      api.respond('get', '/push-messages', buildPage([MESSAGE]));
      api.respond('delete', '/push-messages/{id}', () =>
        api.respond('get', '/push-messages', buildPage([])),
      );

      eventSocket.sendEvent({ topic: 'push' });
      eventSocket.sendEvent({ topic: 'push' });
      await advanceTime();

      expect(push.store.getState().displayedMessages).toEqual(expectedMessages);
    },
  );

  it('repeats a failed registration when the socket connects', async () => {
    const services = createServicesWithPush();
    services.api.respondWithError('post', '/devices');
    await renderApp(services);

    services.eventSocket.listeners?.onOpen();
    await advanceTime();

    expect(services.api.getRequests('post', '/devices')).toHaveLength(2);
  });

  it('does not repeat a successful registration', async () => {
    const services = createServicesWithPush();
    await renderApp(services);

    services.eventSocket.listeners?.onOpen();
    await advanceTime();

    expect(services.api.getRequests('post', '/devices')).toHaveLength(1);
  });

  it('does not prompt at launch for a permission that was revoked', async () => {
    const services = createServicesWithPush();
    await renderApp(services);
    const register = jest.spyOn(services.push, 'register');
    services.push.store.setState({ permission: 'denied' });

    await restartApp(services);

    expect(register).not.toHaveBeenCalled();
  });

  it('does not block the refetch after a reconnect while its requests fail', async () => {
    const services = createServicesWithPush();
    await renderApp(services);
    await setHasNetwork(services, false);
    services.api.respondWithError('post', '/devices');
    await restartApp(services);

    await setHasNetwork(services, true);

    expect(
      services.api.getRequests('get', '/artists/{id}/overview'),
    ).toHaveLength(2);
  });
});
