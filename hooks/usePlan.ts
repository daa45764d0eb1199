import { useServices } from '../contexts/RuntimeContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { isPlanReadOnly, type Plan } from '../model/plan';
import { useIsOnline } from './useIsOnline';

export function usePlan(): Plan {
  return useServices().plan.getPlan(useWorkspace());
}

export function useIsReadOnly(): boolean {
  return isPlanReadOnly(usePlan());
}

export type WriteRestriction = 'read_only' | 'offline';

/** Why a write that needs the server is disabled, if it is. */
export function useWriteRestriction(): WriteRestriction | undefined {
  const isReadOnly = useIsReadOnly();
  const isOnline = useIsOnline();
  if (isReadOnly) {
    return 'read_only';
  }
  return isOnline ? undefined : 'offline';
}
