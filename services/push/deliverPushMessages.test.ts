import {
  createFakeServices,
  type FakeServices,
} from '../../test/fakes/createFakeServices';
import { buildPage } from '../../test/fixtures/page';
import { buildPushMessage } from '../../test/fixtures/pushMessages';
import { createApiClient } from '../api/client';
import { deliverPushMessages } from './deliverPushMessages';

const MESSAGES = [buildPushMessage(), buildPushMessage({ id: 'message-2' })];

/** Returns the displayed messages. */
async function runDelivery(services: FakeServices) {
  const token = 'token-1';
  await deliverPushMessages(services, {
    token,
    api: createApiClient(services, { token }),
  });
  return services.push.store.getState().displayedMessages;
}

describe('deliverPushMessages', () => {
  it('continues after a message that is already acknowledged', async () => {
    const services = createFakeServices();
    services.api.respond('get', '/push-messages', buildPage(MESSAGES));
    services.api.respondWithError('delete', '/push-messages/{id}', 404, {
      code: 'not_found',
    });

    expect(await runDelivery(services)).toEqual(MESSAGES);
  });

  it.each([
    { name: 'a sign-out', credentials: null },
    {
      name: "another account's sign-in",
      credentials: { accountId: 'account-2', token: 'token-2' },
    },
  ])(
    'displays nothing from a response that arrives after $name',
    async ({ credentials }) => {
      const services = createFakeServices();
      services.api.respond('get', '/push-messages', () => {
        services.tokenStorage.credentials = credentials;
        return buildPage(MESSAGES);
      });

      expect(await runDelivery(services)).toEqual([]);
    },
  );
});
