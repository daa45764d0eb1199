import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView } from 'react-native';
import { listContentStyle } from '../../theme/layout';
import { EmptyState } from '../common/EmptyState';
import { ScreenContainer } from '../layout/ScreenContainer';

export function CrashScreen({
  resetErrorBoundary,
}: FallbackProps): ReactElement {
  return (
    <ScreenContainer>
      <ScrollView contentContainerStyle={listContentStyle}>
        <EmptyState
          icon="alert-circle-outline"
          iconColor="danger"
          title="Couldn't show this screen"
          message="Your saved drafts are safe, and your checks aren't affected."
          action={{
            label: 'Restart Stillspin',
            variant: 'filled',
            onPress: resetErrorBoundary,
          }}
        />
      </ScrollView>
    </ScreenContainer>
  );
}
