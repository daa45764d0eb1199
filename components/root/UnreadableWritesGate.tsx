import {
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { CenteredRow, Column, listContentStyle } from '../../theme/layout';
import { spacing } from '../../theme/metrics';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { EmptyState } from '../common/EmptyState';
import { ResultMessage } from '../common/ResultMessage';
import { TextLink } from '../common/TextLink';
import { ScreenContainer } from '../layout/ScreenContainer';

/** Replaces its children while the stored write queue is unreadable, because any new write would overwrite it. */
export function UnreadableWritesGate({
  children,
}: PropsWithChildren): ReactNode {
  const hasUnreadableWrites = useStore(
    useRuntime().sessionManager.store,
    ({ session }) => session?.hasUnreadableWrites,
  );
  return hasUnreadableWrites ? <UnreadableWritesScreen /> : children;
}

function UnreadableWritesScreen(): ReactElement {
  const { services, sessionManager } = useRuntime();
  const [hasRetryFailed, setHasRetryFailed] = useState(false);
  const [isWarningVisible, setIsWarningVisible] = useState(false);

  // A successful read unmounts this screen.
  async function retryRead(): Promise<void> {
    setHasRetryFailed(false);
    await sessionManager
      .restoreSession()
      .catch(services.crashReporter.reportError);
    setHasRetryFailed(true);
  }

  return (
    <ScreenContainer>
      <ScrollView contentContainerStyle={listContentStyle}>
        <EmptyState
          icon="alert-circle-outline"
          iconColor="danger"
          title="Couldn't read your offline changes"
          message="This phone may hold drafts that haven't synced yet. Nothing was erased, and your checks aren't affected."
          action={{ label: 'Try again', variant: 'filled', onPress: retryRead }}
        />
        <Footer $gap="md">
          {hasRetryFailed && (
            <ResultMessage
              tone="danger"
              title="Still couldn't read them. Restarting your phone may help."
            />
          )}
          <CenteredRow>
            <TextLink
              label="Continue without them"
              onPress={() => setIsWarningVisible(true)}
            />
          </CenteredRow>
        </Footer>
      </ScrollView>
      <ConfirmSheet
        isVisible={isWarningVisible}
        title="Erase your offline changes?"
        message="This erases the drafts, read marks and settings that are only on this phone. Everything that synced is kept."
        confirmLabel="Erase"
        isDestructive
        onConfirm={() => sessionManager.discardUnreadableWrites()}
        onClose={() => setIsWarningVisible(false)}
      />
    </ScreenContainer>
  );
}

const Footer = styled(Column)`
  padding: 0 ${spacing.xl}px;
`;
