import { Text, type TextProps } from 'react-native';

import type { ThemeColors } from '../../constants/colors';
import { TEXT_VARIANTS, type TextVariant } from '../../constants/typography';
import { useThemeTokens } from './useThemeTokens';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps) {
  const { colors } = useThemeTokens();
  const { style: variantStyle, maxScale } = TEXT_VARIANTS[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      {...props}
      style={[variantStyle, { color: colors[color], textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
