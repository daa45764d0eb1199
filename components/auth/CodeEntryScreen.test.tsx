import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { pressButton } from '../../test/pressButton';
import { advanceTime } from '../../test/renderApp';
import {
  createSignedOutServices,
  renderAndRequestCode,
} from '../../test/renderSignIn';

async function enterCode(
  services = createSignedOutServices(),
  text = '482913',
) {
  await renderAndRequestCode(services);
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), text);
  await advanceTime();
}

function createServicesWithWrongCode() {
  const services = createSignedOutServices();
  services.api.respondWithError('post', '/auth/code/verify', 400, {
    code: 'wrong_code',
    remainingAttemptCount: 3,
  });
  return services;
}

function createLockedServices() {
  const services = createSignedOutServices();
  services.api.respondWithError('post', '/auth/code/verify', 429, {
    code: 'too_many_attempts',
    nextAllowedAt: '2027-01-08T14:13:00Z',
  });
  return services;
}

describe('CodeEntryScreen', () => {
  it('opens Overview after the sixth digit', async () => {
    await enterCode();

    expect(await screen.findByText('Monitoring is on')).toBeOnTheScreen();
  });

  it('opens a link that arrived during sign-in', async () => {
    const addEventListener = jest.mocked(Linking.addEventListener).mockClear();
    await renderAndRequestCode(createSignedOutServices());
    for (const [, listener] of addEventListener.mock.calls) {
      listener({ url: 'stillspin://plan' });
    }

    fireEvent.changeText(screen.getByLabelText('Sign-in code'), '482913');

    expect(await screen.findByText('Manage on website')).toBeOnTheScreen();
  });

  it('says when to try again after the last wrong code', async () => {
    const services = createSignedOutServices();
    services.api.respondWithError('post', '/auth/code/verify', 400, {
      code: 'wrong_code',
      remainingAttemptCount: 0,
      nextAllowedAt: '2027-01-08T14:13:00Z',
    });

    await enterCode(services);

    expect(
      await screen.findByText('No tries left until 14:13.'),
    ).toBeOnTheScreen();
  });

  it('accepts a code pasted with a space', async () => {
    const services = createSignedOutServices();

    await enterCode(services, '482 913');

    expect(services.api.getRequests('post', '/auth/code/verify')).toMatchObject(
      [{ body: { code: '482913' } }],
    );
  });

  it('says how many tries remain after a wrong code', async () => {
    await enterCode(createServicesWithWrongCode());

    expect(screen.getByText("Code didn't match; try again")).toBeOnTheScreen();
    expect(
      screen.getByText('3 tries left before a short wait.'),
    ).toBeOnTheScreen();
  });

  it('starts a new code when the user types after a wrong one', async () => {
    await enterCode(createServicesWithWrongCode());

    await userEvent.type(screen.getByLabelText('Sign-in code'), '71');

    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('71');
  });

  it('disables the button during the wait after five wrong codes', async () => {
    await enterCode(createLockedServices());

    expect(
      screen.getByRole('button', { name: 'Try again in 60 s' }),
    ).toBeDisabled();
  });

  it('enables the button after the wait', async () => {
    await enterCode(createLockedServices());

    await advanceTime(60_000);

    expect(screen.getByRole('button', { name: 'Sign in' })).toBeEnabled();
  });

  it('confirms that a new code was sent', async () => {
    await enterCode(createServicesWithWrongCode());

    await pressButton('Send a new code');

    expect(screen.getByText('We sent a new code.')).toBeOnTheScreen();
  });
});
