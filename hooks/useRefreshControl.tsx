import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useQueryClient } from '@tanstack/react-query';
import { useTheme } from 'styled-components/native';
import { useIsOnline } from './useIsOnline';

/** Returns the `refreshControl` of a list. A pull refetches every query that is in use. */
export function useRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshQueries(): void {
    setIsRefreshing(true);
    queryClient.invalidateQueries().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={refreshQueries}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
    />
  );
}
