import { screen } from '@testing-library/react-native';
import type { Passkey } from '../model/passkey';
import { createFakeServices } from '../test/fakes/createFakeServices';
import { buildPage } from '../test/fixtures/page';
import { NOW } from '../test/fixtures/time';
import { pressButton } from '../test/pressButton';
import { renderApp } from '../test/renderApp';

const OLD_PASSKEY: Passkey = {
  id: 'passkey-1',
  name: 'iPhone',
  createdAt: NOW,
};
const NEW_PASSKEY: Passkey = { ...OLD_PASSKEY, id: 'passkey-2' };

it.each([
  { storedPasskeys: [OLD_PASSKEY, NEW_PASSKEY], expectedText: /Passkey added/ },
  { storedPasskeys: [OLD_PASSKEY], expectedText: /unconfirmed/ },
])(
  'shows $expectedText after a timeout that leaves $storedPasskeys.length passkeys',
  async ({ storedPasskeys, expectedText }) => {
    const services = createFakeServices();
    const { api, passkeys } = services;
    api.respond('get', '/passkeys', buildPage([OLD_PASSKEY]));
    api.respond('post', '/passkeys/challenge', {
      challengeId: 'challenge-1',
      options: {},
    });
    api.respondWithTimeout('post', '/passkeys');
    passkeys.createCredential.mockResolvedValue({ id: 'credential-1' });
    await renderApp(services, 'settings');
    await pressButton(/Passkeys/);
    api.respond('get', '/passkeys', buildPage(storedPasskeys));

    await pressButton('Add a passkey');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
