import type { Page } from '@playwright/test';
import { createApiClient, type ApiClient } from '../../../services/api/client';
import type { Credentials } from '../../../services/types';
import { receiveSignInCode } from './devConsole';
import { API_URL, PREVIEW_URL } from './environment';

export const ARTIST_EMAIL = 'artist@example.com';
export const LABEL_EMAIL = 'label@example.com';
export const LAPSED_EMAIL = 'lapsed@example.com';
export const NEW_EMAIL = 'new@example.com';

/** Stores a session for the app's first launch, and returns an API client of the same session. */
export async function signIn(page: Page, email: string): Promise<ApiClient> {
  const credentials = await createSession(email);
  await page.addInitScript(
    ({ origin, json }) => {
      if (location.origin === origin && localStorage.length === 0) {
        localStorage.setItem('credentials', json);
      }
    },
    { origin: PREVIEW_URL, json: JSON.stringify(credentials) },
  );
  return createApiClient({ apiUrl: API_URL }, credentials);
}

/** Returns an API client with a session that the app does not have. */
export async function signInOnOtherDevice(email: string): Promise<ApiClient> {
  return createApiClient({ apiUrl: API_URL }, await createSession(email));
}

async function createSession(email: string): Promise<Credentials> {
  const api = createApiClient({ apiUrl: API_URL });
  const code = await receiveSignInCode(email, () =>
    api.post('/auth/code/request', { body: { email } }),
  );
  return api.post('/auth/code/verify', { body: { email, code } });
}
