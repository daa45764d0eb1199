import { useStore } from 'zustand';
import { useSession } from '../contexts/SessionContext';
import { useWorkspace } from '../contexts/WorkspaceContext';
import { hasReleases } from '../model/workspace';
import { useIsReadOnly } from './usePlan';

/** Whether Finish setup replaces the tabs. */
export function useNeedsSetup(): boolean {
  const workspace = useWorkspace();
  const isReadOnly = useIsReadOnly();
  const hasChosenReadOnly = useStore(
    useSession().uiStore,
    state => state.hasChosenReadOnly,
  );
  return !hasReleases(workspace) || (isReadOnly && !hasChosenReadOnly);
}
