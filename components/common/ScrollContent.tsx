import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { listContentStyle } from '../../theme/layout';
import { spacing } from '../../theme/metrics';

/** The scrolling body of a screen, with its margins and a gap between its children. */
export function ScrollContent({
  isRefreshable,
  children,
}: PropsWithChildren<{ isRefreshable?: boolean }>): ReactElement {
  const refreshControl = useRefreshControl();
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? refreshControl : undefined}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { ...listContentStyle, flexGrow: 1, gap: spacing.md },
});
