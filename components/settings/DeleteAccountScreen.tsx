import { useState, type ReactElement } from 'react';
import { useWorkspace } from '../../contexts/WorkspaceContext';
import { useDeleteAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { AccountScreenProps } from '../../navigation/routes';
import { Body, Heading } from '../../theme/typography';
import { Button, ButtonRow } from '../common/Button';
import { Icon } from '../common/Icon';
import { ListPanel } from '../common/ListPanel';
import { ListRow } from '../common/ListRow';
import { RestrictionNote } from '../common/RestrictionNote';
import { WriteError } from '../common/ResultMessage';
import { ScrollContent } from '../common/ScrollContent';
import { TextField } from '../fields/TextField';
import { ScreenFooter } from '../layout/ScreenContainer';
import { StackScreen } from '../layout/StackScreen';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAccountScreen({
  navigation,
}: AccountScreenProps<'DeleteAccount'>): ReactElement {
  const { account } = useWorkspace();
  const isOnline = useIsOnline();
  const deletion = useDeleteAccount();
  const [confirmationText, setConfirmationText] = useState('');
  const isConfirmed = confirmationText.trim() === CONFIRMATION_WORD;

  return (
    <StackScreen hasArtistSwitcher={false}>
      <ScrollContent>
        <Heading>Delete my account</Heading>
        <Body $color="textSecondary">
          This deletes {account.email} from Stillspin. Your music stays on every
          platform.
        </Body>
        <ListPanel>
          <ListRow
            leading={<Icon name="power" />}
            title="Right away"
            subtitle="Checks and emails stop, and you're signed out everywhere."
          />
          <ListRow
            leading={<Icon name="undo-variant" />}
            title="For 30 days"
            subtitle="You can cancel the deletion on the website."
          />
          <ListRow
            leading={<Icon name="trash-can-outline" color="danger" />}
            title="After 30 days"
            subtitle="Your artists, releases, alerts and reports are erased for good."
          />
        </ListPanel>
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          hint={isConfirmed ? 'That matches.' : 'Use capital letters.'}
          trailing={isConfirmed && <Icon name="check" color="danger" />}
          value={confirmationText}
          onChangeText={setConfirmationText}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </ScrollContent>
      <ScreenFooter>
        <WriteError action="request deletion" error={deletion.error} />
        <RestrictionNote
          restriction={isOnline ? undefined : 'offline'}
          action="delete your account"
        />
        <ButtonRow>
          <Button variant="subtle" label="Cancel" onPress={navigation.goBack} />
          <Button
            variant="danger"
            label="Delete account"
            isDisabled={!isConfirmed || !isOnline}
            isBusy={deletion.isPending}
            onPress={deletion.mutate}
          />
        </ButtonRow>
      </ScreenFooter>
    </StackScreen>
  );
}
