import { createContext, use } from 'react';

import { type ColorScheme, THEME_COLORS, type ThemeColors } from '../../constants/colors';

/** The root layout provides the user's scheme; a screen that is always dark provides "dark". */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useThemeTokens(): { scheme: ColorScheme; colors: ThemeColors } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: THEME_COLORS[scheme] };
}
