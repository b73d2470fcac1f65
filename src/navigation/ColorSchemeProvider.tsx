import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from '../components/ui/useThemeTokens';
import { THEME_COLORS } from '../constants/colors';
import { useDevicePreferences } from '../state/preferences/useDevicePreferences';

export function AppThemeProvider({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { themeMode } = useDevicePreferences();
  const scheme = themeMode === 'system' ? systemScheme : themeMode;

  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: THEME_COLORS[scheme].page } };
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ColorSchemeContext>
  );
}
