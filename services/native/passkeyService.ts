import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyError,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import type { PasskeyService, WebAuthnDocument } from '../types';

export const passkeyService: PasskeyService = {
  isSupported: () => Passkey.isSupported(),
  createCredential: options =>
    resolveCredential(
      Passkey.create(options as unknown as PasskeyCreateRequest),
    ),
  getCredential: options =>
    resolveCredential(Passkey.get(options as unknown as PasskeyGetRequest)),
};

async function resolveCredential(
  request: Promise<object>,
): Promise<WebAuthnDocument | null> {
  try {
    return { ...(await request) };
  } catch (rejection) {
    // The library rejects with a plain object, not an Error.
    const { error, message } = rejection as PasskeyError;
    if (error === 'UserCancelled') {
      return null;
    }
    throw new Error(`passkey request failed: ${error}: ${message}`);
  }
}
