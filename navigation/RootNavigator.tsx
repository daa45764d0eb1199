import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { useStore } from 'zustand';
import { WorkspaceProvider } from '../components/root/WorkspaceProvider';
import { useRuntime } from '../contexts/RuntimeContext';
import { SessionContext } from '../contexts/SessionContext';
import { createQueryClient } from '../services/cache/queryClient';
import type { AppTheme } from '../theme/themes';
import { AccountNavigator } from './AccountNavigator';
import { AuthNavigator } from './AuthNavigator';
import type { AccountLinking } from './linking';

/** Shows the sign-in screens or, with a session, the account's screens. */
export function RootNavigator({
  linking,
}: {
  linking: AccountLinking;
}): ReactElement {
  const { sessionManager } = useRuntime();
  const session = useStore(sessionManager.store, state => state.session);
  const [signedOutQueryClient] = useState(createQueryClient);
  const appTheme = useTheme();
  const theme = useMemo(() => createNavigationTheme(appTheme), [appTheme]);

  if (!session) {
    return (
      <QueryClientProvider client={signedOutQueryClient}>
        <NavigationContainer theme={theme}>
          <AuthNavigator />
        </NavigationContainer>
      </QueryClientProvider>
    );
  }
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <WorkspaceProvider>
          <NavigationContainer theme={theme} linking={linking}>
            <AccountNavigator />
          </NavigationContainer>
        </WorkspaceProvider>
      </QueryClientProvider>
    </SessionContext>
  );
}

function createNavigationTheme({ isDark, colors }: AppTheme): Theme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.link,
      background: colors.background,
      card: colors.background,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
