import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Write } from './useWrite';

export function useRequestCode(): Write<void, string> {
  const { publicApi } = useRuntime().sessionManager;
  return useMutation({
    mutationFn: (email: string) =>
      publicApi.post('/auth/code/request', { body: { email } }),
  });
}

export function useVerifyCode(email: string): Write<void, string> {
  const { sessionManager } = useRuntime();
  return useMutation({
    mutationFn: async (code: string) => {
      const credentials = await sessionManager.publicApi.post(
        '/auth/code/verify',
        { body: { email, code } },
      );
      await sessionManager.signIn(credentials);
    },
  });
}

export function usePasskeySignIn(): Write<void> {
  const { services, sessionManager } = useRuntime();
  const { publicApi } = sessionManager;
  return useMutation({
    mutationFn: async () => {
      const { challengeId, options } = await publicApi.post(
        '/auth/passkey/request',
      );
      const credential = await services.passkeys.getCredential(options);
      if (credential) {
        const credentials = await publicApi.post('/auth/passkey/verify', {
          body: { challengeId, credential },
        });
        await sessionManager.signIn(credentials);
      }
    },
  });
}

export function useOpenSignUp(): Write<void> {
  const { apiUrl, linkOpener } = useRuntime().services;
  return useMutation({
    mutationFn: () => linkOpener.openUrl(`${apiUrl}/web/sign-up`),
  });
}
