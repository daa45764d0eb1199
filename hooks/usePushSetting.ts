import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '../contexts/RuntimeContext';
import { useSession } from '../contexts/SessionContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { queryKeys } from '../services/cache/queryKeys';

interface PushSetting {
  /** The account's pref is on and this phone allows notifications. */
  isOn: boolean;
  isPermissionDenied: boolean;
  error: Error | null;
  setIsOn(isOn: boolean): void;
}

export function usePushSetting(): PushSetting {
  const { push } = useServices();
  const { writeQueue } = useSession();
  const { pushOn } = useWorkspace().prefs;

  // As a query, the permission is read again when the user returns from system settings.
  const { data: permission, refetch: refetchPermission } = useQuery({
    queryKey: queryKeys.pushPermission(),
    queryFn: () => push.permission(),
    networkMode: 'always',
  });

  const { mutate: setIsOn, error } = useMutation({
    mutationFn: async (isOn: boolean) => {
      const isDenied = isOn && (await push.register()) === null;
      if (!isDenied) {
        writeQueue.enqueue({ type: 'updatePrefs', changes: { pushOn: isOn } });
      }
      await refetchPermission();
    },
  });

  return {
    isOn: pushOn && permission === 'granted',
    isPermissionDenied: permission === 'denied',
    error,
    setIsOn,
  };
}
