import { screen } from '@testing-library/react-native';
import type { Passkey } from '../../model/passkey';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { buildPage } from '../../test/fixtures/page';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';

const PASSKEY: Passkey = {
  id: 'passkey-1',
  name: 'iPhone',
  createdAt: '2027-01-02T10:00:00Z',
};

async function renderPasskeys(passkeys: Passkey[]) {
  const services = createFakeServices();
  services.api.respond('get', '/passkeys', buildPage(passkeys));
  services.api.respond('post', '/passkeys/challenge', {
    challengeId: 'challenge-1',
    options: {},
  });
  services.api.respond('post', '/passkeys', PASSKEY);
  services.api.respond('delete', '/passkeys/{id}');
  await renderApp(services, 'settings');
  await pressButton(/Passkeys/);
  return services;
}

describe('PasskeysScreen', () => {
  it('explains passkeys when there is none', async () => {
    await renderPasskeys([]);

    expect(screen.getByText('No passkeys yet')).toBeOnTheScreen();
  });

  it('sends the created credential with its challenge', async () => {
    const { api, passkeys } = await renderPasskeys([]);
    passkeys.createCredential.mockResolvedValue({ id: 'credential-1' });

    await pressButton('Add a passkey');

    expect(api.getRequests('post', '/passkeys')).toMatchObject([
      {
        body: {
          challengeId: 'challenge-1',
          credential: { id: 'credential-1' },
        },
      },
    ]);
  });

  it('stores nothing when the user cancels the prompt', async () => {
    const { api, passkeys } = await renderPasskeys([]);
    passkeys.createCredential.mockResolvedValue(null);

    await pressButton('Add a passkey');

    expect(api.getRequests('post', '/passkeys')).toEqual([]);
  });

  it('removes a passkey after a confirmation', async () => {
    const { api } = await renderPasskeys([PASSKEY]);

    await pressButton('Remove iPhone');
    await pressButton('Remove');

    expect(api.getRequests('delete', '/passkeys/{id}')).toMatchObject([
      { path: { id: 'passkey-1' } },
    ]);
  });
});
