import { useState, type ReactElement } from 'react';
import { useServices } from '../../contexts/RuntimeContext';
import { formatDay } from '../../formatters/dates';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useAddPasskey,
  usePasskeys,
  useRemovePasskey,
} from '../../hooks/usePasskeys';
import type { Passkey } from '../../model/passkey';
import { Tile } from '../../theme/layout';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { EmptyState } from '../common/EmptyState';
import { Footnote } from '../common/Footnote';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListPanel } from '../common/ListPanel';
import { ListRow } from '../common/ListRow';
import { QueryStatus } from '../common/QueryFallback';
import { RestrictionNote } from '../common/RestrictionNote';
import { ResultMessage, WriteError } from '../common/ResultMessage';
import { ScrollContent } from '../common/ScrollContent';
import { SkeletonRows } from '../common/Skeleton';
import { ScreenFooter } from '../layout/ScreenContainer';
import { StackScreen } from '../layout/StackScreen';

const TILE_SIZE = 36;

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
            skeleton={<SkeletonRows rowCount={2} tileSize={TILE_SIZE} />}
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

interface PasskeyListProps {
  passkeys: Passkey[];
  isDisabled: boolean;
  onRemove(passkeyId: string): void;
}

function PasskeyList({
  passkeys,
  isDisabled,
  onRemove,
}: PasskeyListProps): ReactElement {
  const [passkeyToRemove, setPasskeyToRemove] = useState<Passkey>();

  if (passkeys.length === 0) {
    return (
      <EmptyState
        icon="key-variant"
        title="No passkeys yet"
        message="Add one to sign in with your face, fingerprint or screen lock instead of an emailed code."
      />
    );
  }
  return (
    <>
      <ListPanel>
        {passkeys.map(passkey => (
          <ListRow
            key={passkey.id}
            title={passkey.name}
            subtitle={formatPasskeyDates(passkey)}
            leading={
              <Tile $size={TILE_SIZE}>
                <Icon name="key-variant" color="link" size={20} />
              </Tile>
            }
            trailing={
              <IconButton
                icon="delete-outline"
                color="textSecondary"
                label={`Remove ${passkey.name}`}
                isDisabled={isDisabled}
                onPress={() => setPasskeyToRemove(passkey)}
              />
            }
          />
        ))}
      </ListPanel>
      <Footnote
        icon="lock-outline"
        text="Your face and fingerprint never leave your phone. An emailed code always works too."
      />
      <ConfirmSheet
        isVisible={passkeyToRemove !== undefined}
        title="Remove this passkey?"
        message="It will stop signing you in. You can still use an emailed code."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => passkeyToRemove && onRemove(passkeyToRemove.id)}
        onClose={() => setPasskeyToRemove(undefined)}
      />
    </>
  );
}

function formatPasskeyDates({ createdAt, lastUsedAt }: Passkey): string {
  return `Added ${formatDay(createdAt)} · ${lastUsedAt ? `last used ${formatDay(lastUsedAt)}` : 'not used yet'}`;
}
