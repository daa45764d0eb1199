import type { PasskeyService, WebAuthnDocument } from '../../services/types';

export const browserPasskeyService: PasskeyService = {
  isSupported: () => 'PublicKeyCredential' in window,
  createCredential: options => {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(
      options as unknown as PublicKeyCredentialCreationOptionsJSON,
    );
    return serializeCredential(navigator.credentials.create({ publicKey }));
  },
  getCredential: options => {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(
      options as unknown as PublicKeyCredentialRequestOptionsJSON,
    );
    return serializeCredential(navigator.credentials.get({ publicKey }));
  },
};

async function serializeCredential(
  request: Promise<Credential | null>,
): Promise<WebAuthnDocument | null> {
  try {
    return ((await request) as PublicKeyCredential).toJSON();
  } catch (error) {
    // A browser reports a canceled prompt as NotAllowedError.
    if (error instanceof DOMException && error.name === 'NotAllowedError') {
      return null;
    }
    throw error;
  }
}
