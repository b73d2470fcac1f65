import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewProps, type ViewStyle } from 'react-native';

import { CARD_SHADOW, RADII, SPACING } from '../../constants/metrics';
import { PressableSurface } from './PressableSurface';
import { useThemeTokens } from './useThemeTokens';

function useCardStyle(isHighlighted: boolean): ViewStyle {
  const { colors } = useThemeTokens();
  return {
    backgroundColor: colors.card,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: isHighlighted ? colors.accent : colors.card,
    padding: SPACING.card - 1.5,
    gap: SPACING.item,
    boxShadow: CARD_SHADOW,
  };
}

export function SurfaceCard({
  isHighlighted = false,
  style,
  ...props
}: ViewProps & { isHighlighted?: boolean }) {
  return <View {...props} style={[useCardStyle(isHighlighted), style]} />;
}

interface PressableCardProps {
  accessibilityLabel: string;
  onPress: () => void;
  isHighlighted?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PressableCard({ isHighlighted = false, style, ...props }: PressableCardProps) {
  return <PressableSurface {...props} style={[useCardStyle(isHighlighted), style]} />;
}
