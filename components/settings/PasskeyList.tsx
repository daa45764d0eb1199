import { useState, type ReactElement } from 'react';
import { formatDay } from '../../formatters/dates';
import type { Passkey } from '../../model/passkey';
import { Tile } from '../../theme/layout';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { EmptyState } from '../common/EmptyState';
import { Footnote } from '../common/Footnote';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { ListPanel } from '../common/ListPanel';
import { ListRow } from '../common/ListRow';

export const PASSKEY_TILE_SIZE = 36;

interface PasskeyListProps {
  passkeys: Passkey[];
  isDisabled: boolean;
  onRemove(passkeyId: string): void;
}

export function PasskeyList({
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
              <Tile $size={PASSKEY_TILE_SIZE}>
                <Icon name="key-variant" color="link" size={20} />
              </Tile>
            }
            trailing={
              <IconButton
                icon="trash-can-outline"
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
