import type { PropsWithChildren, ReactElement } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { ThemeProvider } from 'styled-components/native';
import { useStore } from 'zustand';
import { useRuntime } from '../../contexts/RuntimeContext';
import { darkTheme, lightTheme } from '../../theme/themes';

export function AppThemeProvider({
  children,
}: PropsWithChildren): ReactElement {
  const preference = useStore(
    useRuntime().themeStore,
    state => state.preference,
  );
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'light' ? lightTheme : darkTheme;
  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
