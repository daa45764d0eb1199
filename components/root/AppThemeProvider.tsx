import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, AppState, StatusBar, useColorScheme } from 'react-native';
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

  // System pickers, the share sheet and web pages take their theme from `Appearance`.
  useEffect(() => {
    const applyPreference = (): void =>
      Appearance.setColorScheme(
        preference === 'system' ? 'unspecified' : preference,
      );
    applyPreference();
    // iOS applies it only to existing windows, and a background launch has none.
    const subscription = AppState.addEventListener('change', applyPreference);
    return () => subscription.remove();
  }, [preference]);

  return (
    <ThemeProvider theme={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeProvider>
  );
}
