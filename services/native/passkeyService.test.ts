import { Passkey } from 'react-native-passkey';
import { passkeyService } from './passkeyService';

jest.mock('react-native-passkey', () => ({
  Passkey: { create: jest.fn(), get: jest.fn() },
}));

describe.each([
  { method: 'createCredential', request: Passkey.create as jest.Mock },
  { method: 'getCredential', request: Passkey.get as jest.Mock },
] as const)('passkeyService.$method', ({ method, request }) => {
  it('returns the credential for the given options', async () => {
    request.mockImplementation(async ({ challenge }) => ({
      id: `signed-${challenge}`,
    }));

    expect(await passkeyService[method]({ challenge: 'abc' })).toEqual({
      id: 'signed-abc',
    });
  });

  it('returns null when the user cancels', async () => {
    request.mockRejectedValue({ error: 'UserCancelled', message: 'Canceled' });

    expect(await passkeyService[method]({})).toBeNull();
  });

  it('rejects with an Error after any other failure', async () => {
    request.mockRejectedValue({
      error: 'NoCredentials',
      message: 'None found',
    });

    await expect(passkeyService[method]({})).rejects.toThrow(
      'passkey request failed: NoCredentials: None found',
    );
  });
});
