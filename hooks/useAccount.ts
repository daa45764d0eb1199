import { useMutation } from '@tanstack/react-query';
import { useRuntime } from '../contexts/RuntimeContext';
import { useSession } from '../contexts/SessionContext';
import type { PrefsUpdate } from '../model/workspace';
import { hasErrorCode, isUnconfirmed } from '../services/api/ApiError';
import type { ApiClient } from '../services/api/client';
import type { Write } from './useWrite';

export function useUpdatePrefs(): (changes: PrefsUpdate) => void {
  const { writeQueue } = useSession();
  return changes => writeQueue.enqueue({ type: 'updatePrefs', changes });
}

/** Erases the phone's data first, so that signing out also works offline. */
export function useSignOut(): Write<void> {
  const { sessionManager } = useRuntime();
  const { api } = useSession();
  return useMutation({
    mutationFn: async () => {
      await sessionManager.signOut('user');
      await api.delete('/auth/session');
    },
  });
}

export function useDeleteAccount(): Write<void> {
  const { sessionManager } = useRuntime();
  const { api } = useSession();
  return useMutation({
    mutationFn: () => requestDeletion(api),
    onSuccess: () => sessionManager.signOut('deleted'),
  });
}

async function requestDeletion(api: ApiClient): Promise<void> {
  try {
    await api.post('/account/deletion');
  } catch (error) {
    // A deletion revokes the token, which confirms a request whose response was lost.
    const isConfirmed = isUnconfirmed(error) && (await isTokenRevoked(api));
    if (!isConfirmed) {
      throw error;
    }
  }
}

function isTokenRevoked(api: ApiClient): Promise<boolean> {
  return api.get('/workspace').then(
    () => false,
    error => hasErrorCode(error, 'unauthorized'),
  );
}
