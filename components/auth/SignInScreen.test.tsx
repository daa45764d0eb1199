import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { pressButton } from '../../test/pressButton';
import { renderApp } from '../../test/renderApp';
import {
  createSignedOutServices,
  NEW_CREDENTIALS,
  renderAndRequestCode,
} from '../../test/renderSignIn';

describe('SignInScreen', () => {
  it('requests a code for the trimmed address', async () => {
    const services = createSignedOutServices();

    await renderAndRequestCode(services, ' owner@example.test ');

    expect(
      services.api.getRequests('post', '/auth/code/request'),
    ).toMatchObject([{ body: { email: 'owner@example.test' } }]);
  });

  it('removes invisible characters from a pasted address', async () => {
    const services = createSignedOutServices();

    await renderAndRequestCode(
      services,
      '\u202aowner@example.test\u202c\u200b',
    );

    expect(
      services.api.getRequests('post', '/auth/code/request'),
    ).toMatchObject([{ body: { email: 'owner@example.test' } }]);
  });

  it('rejects text that is not an address', async () => {
    await renderAndRequestCode(createSignedOutServices(), 'owner');

    expect(
      screen.getByText('Enter your email address, like you@example.com.'),
    ).toBeOnTheScreen();
  });

  describe('with an unknown address', () => {
    async function requestCodeForUnknownAddress() {
      const services = createSignedOutServices();
      services.api.respondWithError('post', '/auth/code/request', 404, {
        code: 'account_not_found',
      });
      await renderAndRequestCode(services);
      return services;
    }

    it('says that there is no account', async () => {
      await requestCodeForUnknownAddress();

      expect(
        screen.getByText('No account found — create one on the website'),
      ).toBeOnTheScreen();
    });

    it("opens the website's sign-up page", async () => {
      const services = await requestCodeForUnknownAddress();

      await pressButton('Open in browser');

      expect(services.linkOpener.openUrl).toHaveBeenCalledWith(
        'https://api.example.test/web/sign-up',
      );
    });
  });

  it('hides the logo while the keyboard is open', async () => {
    await renderApp(createSignedOutServices());
    const logo = screen.getByLabelText('Stillspin logo');
    const event = { endCoordinates: { screenY: 400, height: 267 } };

    await act(async () => {
      DeviceEventEmitter.emit('keyboardWillShow', event);
      DeviceEventEmitter.emit('keyboardDidShow', event);
    });

    expect(logo).not.toBeOnTheScreen();
  });

  it('disables the button under a banner while offline', async () => {
    const services = createSignedOutServices();
    services.networkStatus.setHasNetwork(false);

    await renderApp(services);

    expect(
      screen.getByText('Offline — go online to sign in'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Email me a code' }),
    ).toBeDisabled();
  });

  it('says why a 401 signed the user out', async () => {
    const services = createFakeServices();
    services.api.respondWithError('get', '/workspace', 401, {
      code: 'unauthorized',
    });

    await renderApp(services);

    expect(await screen.findByText('Your session ended')).toBeOnTheScreen();
  });
});

describe('passkey sign-in', () => {
  async function signInWithPasskey(credential: object | null) {
    const services = createSignedOutServices();
    services.api.respond('post', '/auth/passkey/request', {
      challengeId: 'challenge-1',
      options: {},
    });
    services.api.respond('post', '/auth/passkey/verify', NEW_CREDENTIALS);
    services.passkeys.getCredential.mockResolvedValue(credential);
    await renderApp(services);
    await pressButton('Use a passkey');
    return services;
  }

  it('stores the session token', async () => {
    const services = await signInWithPasskey({ id: 'credential-1' });

    expect(services.tokenStorage.credentials).toEqual(NEW_CREDENTIALS);
  });

  it('sends no credential when the user cancels the prompt', async () => {
    const services = await signInWithPasskey(null);

    expect(services.api.getRequests('post', '/auth/passkey/verify')).toEqual(
      [],
    );
  });
});
