import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from '../components/ui/useThemeTokens';
import { useDevicePreferences } from '../state/preferences/useDevicePreferences';

export function ColorSchemeProvider({ children }: { children: ReactNode }) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { themeMode } = useDevicePreferences();
  const scheme = themeMode === 'system' ? systemScheme : themeMode;

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
