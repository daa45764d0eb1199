import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../test/fakes/createFakeServices';
import { pressButton } from '../../test/pressButton';
import { renderApp, setHasNetwork } from '../../test/renderApp';

async function renderWithConfirmation(text = 'DELETE') {
  const services = createFakeServices();
  services.api.respond('post', '/account/deletion');
  const user = await renderApp(services, 'plan');
  await pressButton('Delete my account');
  await user.paste(screen.getByLabelText('Type DELETE to confirm'), text);
  return services;
}

describe('DeleteAccountScreen', () => {
  it.each(['', 'DELET', 'delete'])(
    'keeps the button disabled for "%s"',
    async text => {
      await renderWithConfirmation(text);

      expect(
        screen.getByRole('button', { name: 'Delete account' }),
      ).toBeDisabled();
    },
  );

  it('disables the button while offline', async () => {
    const services = await renderWithConfirmation();

    await setHasNetwork(services, false);

    expect(
      screen.getByRole('button', { name: 'Delete account' }),
    ).toBeDisabled();
  });

  it('signs out after the request succeeds', async () => {
    const services = await renderWithConfirmation();

    await pressButton('Delete account');

    expect(screen.getByText('Deletion requested')).toBeOnTheScreen();
    expect(services.tokenStorage.credentials).toBeNull();
  });

  it('keeps the button after a failure', async () => {
    const { api } = await renderWithConfirmation();
    api.respondWithError('post', '/account/deletion');

    await pressButton('Delete account');

    expect(
      screen.getByText(
        "Couldn't request deletion. Nothing was changed. Try again.",
      ),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Delete account' }),
    ).toBeEnabled();
  });

  it('takes a revoked token as confirmation of a lost response', async () => {
    const { api } = await renderWithConfirmation();
    api.respondWithTimeout('post', '/account/deletion');
    api.respondWithError('get', '/workspace', 401, { code: 'unauthorized' });

    await pressButton('Delete account');

    expect(screen.getByText('Deletion requested')).toBeOnTheScreen();
  });

  it('calls a lost response unconfirmed while the token still works', async () => {
    const { api } = await renderWithConfirmation();
    api.respondWithTimeout('post', '/account/deletion');

    await pressButton('Delete account');

    expect(
      screen.getByText(/got no answer, so it's unconfirmed/),
    ).toBeOnTheScreen();
  });
});
