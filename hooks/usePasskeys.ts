import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { useServices } from '../contexts/RuntimeContext';
import { useSession } from '../contexts/SessionContext';
import type { Passkey } from '../model/passkey';
import { queryKeys } from '../services/cache/queryKeys';
import { useWrite, type Write } from './useWrite';

const PASSKEY_NAME = Platform.select({
  ios: 'iPhone',
  android: 'Android phone',
  default: 'Passkey',
});

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: queryKeys.passkeys(),
    queryFn: async () => (await api.get('/passkeys')).items,
  });
}

/** The result is null when the user cancels the system prompt. */
export function useAddPasskey(): Write<Passkey | null> {
  const { passkeys } = useServices();
  const { api } = useSession();
  const knownIds = usePasskeys().data?.map(({ id }) => id);
  return useWrite({
    topic: 'workspace',
    send: async () => {
      const { challengeId, options } = await api.post('/passkeys/challenge');
      const credential = await passkeys.createCredential(options);
      return (
        credential &&
        api.post('/passkeys', {
          body: { challengeId, credential, name: PASSKEY_NAME },
        })
      );
    },
    findResult: async () => {
      const { items } = await api.get('/passkeys');
      return knownIds && items.find(({ id }) => !knownIds.includes(id));
    },
  });
}

/** The result is the removed passkey's ID. */
export function useRemovePasskey(): Write<string, string> {
  const { api } = useSession();
  return useWrite({
    topic: 'workspace',
    send: async (id: string) => {
      await api.delete('/passkeys/{id}', { path: { id } });
      return id;
    },
    findResult: async id => {
      const { items } = await api.get('/passkeys');
      return items.some(passkey => passkey.id === id) ? undefined : id;
    },
  });
}
