import Ionicons from '@expo/vector-icons/Ionicons';

import type { ThemeColors } from '../../constants/colors';
import { useThemeTokens } from './useThemeTokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconGlyphProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
}

/** A decorative icon: the text or control around it carries the meaning. */
export function IconGlyph({ name, size = 20, color = 'text' }: IconGlyphProps) {
  const { colors } = useThemeTokens();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
