import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useSession } from '../contexts/SessionContext';
import { applyWriteToWorkspace } from '../model/queuedWrite';
import type { Workspace } from '../model/workspace';
import { queryKeys } from '../services/cache/queryKeys';

/** Screens read the loaded result through `useWorkspace`. */
export function useWorkspaceQuery(): UseQueryResult<Workspace> {
  const { api, writeQueue } = useSession();
  return useQuery({
    queryKey: queryKeys.workspace(),
    queryFn: async () => {
      const workspace = await api.get('/workspace');
      return writeQueue
        .getUnsyncedWrites()
        .reduce(applyWriteToWorkspace, workspace);
    },
  });
}
