import type { ReactElement } from 'react';
import { useServices } from '../../contexts/RuntimeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useAddPasskey,
  usePasskeys,
  useRemovePasskey,
} from '../../hooks/usePasskeys';
import { Button } from '../common/Button';
import { Footnote } from '../common/Footnote';
import { QueryStatus } from '../common/QueryFallback';
import { RestrictionNote } from '../common/RestrictionNote';
import { ResultMessage, WriteError } from '../common/ResultMessage';
import { ScrollContent } from '../common/ScrollContent';
import { SkeletonRows } from '../common/Skeleton';
import { ScreenFooter } from '../layout/ScreenContainer';
import { StackScreen } from '../layout/StackScreen';
import { PASSKEY_TILE_SIZE, PasskeyList } from './PasskeyList';

export function PasskeysScreen(): ReactElement {
  const isSupported = useServices().passkeys.isSupported();
  const isOnline = useIsOnline();
  const query = usePasskeys();
  const addition = useAddPasskey();
  const removal = useRemovePasskey();

  function addPasskey(): void {
    removal.reset();
    addition.mutate();
  }

  function removePasskey(passkeyId: string): void {
    addition.reset();
    removal.mutate(passkeyId);
  }

  return (
    <StackScreen title="Passkeys" hasArtistSwitcher={false} query={query}>
      <ScrollContent isRefreshable>
        {query.data ? (
          <PasskeyList
            passkeys={query.data}
            isDisabled={!isOnline || removal.isPending}
            onRemove={removePasskey}
          />
        ) : (
          <QueryStatus
            query={query}
            subject="your passkeys"
            skeleton={
              <SkeletonRows rowCount={2} tileSize={PASSKEY_TILE_SIZE} />
            }
          />
        )}
      </ScrollContent>
      <ScreenFooter>
        {addition.data && (
          <ResultMessage tone="success" title="Passkey added." />
        )}
        {removal.isSuccess && (
          <ResultMessage tone="success" title="Passkey removed." />
        )}
        <WriteError action="add the passkey" error={addition.error} />
        <WriteError action="remove the passkey" error={removal.error} />
        <RestrictionNote
          restriction={isOnline ? undefined : 'offline'}
          action="change your passkeys"
        />
        {!isSupported && (
          <Footnote text="This phone's system is too old for passkeys." />
        )}
        <Button
          variant="filled"
          icon="plus"
          label="Add a passkey"
          isDisabled={!isOnline || !isSupported}
          isBusy={addition.isPending}
          onPress={addPasskey}
        />
      </ScreenFooter>
    </StackScreen>
  );
}
