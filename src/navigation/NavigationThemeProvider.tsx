import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { useThemeTokens } from '../components/ui/useThemeTokens';

export function NavigationThemeProvider({ children }: { children: ReactNode }) {
  const { scheme, colors } = useThemeTokens();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [scheme, colors]);

  return <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>;
}
