import { useState, type ReactElement } from 'react';
import { useSession } from '../../contexts/SessionContext';
import { useSignOut } from '../../hooks/useAccount';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { PressableRow } from '../common/ListRow';
import { TextLink } from '../common/TextLink';

/** Signs out, after a warning when that would erase unsynced changes. */
export function SignOutControl({
  variant,
}: {
  variant: 'row' | 'link';
}): ReactElement {
  const { writeQueue } = useSession();
  const signOut = useSignOut();
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  function requestSignOut(): void {
    if (writeQueue.getUnsyncedWrites().length > 0) {
      setIsWarningVisible(true);
    } else {
      signOut.mutate();
    }
  }

  return (
    <>
      {variant === 'row' ? (
        <PressableRow
          title="Sign out"
          titleColor="danger"
          trailing={null}
          onPress={requestSignOut}
        />
      ) : (
        <TextLink label="Sign out" onPress={requestSignOut} />
      )}
      <ConfirmSheet
        isVisible={isWarningVisible}
        title="Some changes haven't synced"
        message="Signing out erases the drafts, read marks and settings that are only on this phone. Go online first to keep them."
        confirmLabel="Sign out anyway"
        isDestructive
        onConfirm={signOut.mutate}
        onClose={() => setIsWarningVisible(false)}
      />
    </>
  );
}
