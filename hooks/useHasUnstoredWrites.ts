import { useStore } from 'zustand';
import { useSession } from '../contexts/SessionContext';

/** Whether closing the app would lose writes, because neither the server nor storage has them. */
export function useHasUnstoredWrites(): boolean {
  const { writeQueue, queueStorageStatus } = useSession();
  const { hasSaveFailed } = useStore(queueStorageStatus);
  const hasUnsyncedWrites = useStore(
    writeQueue.store,
    () => writeQueue.getUnsyncedWrites().length > 0,
  );
  return hasSaveFailed && hasUnsyncedWrites;
}
