import { View } from 'react-native';

import type { ThemeColors } from '../../constants/colors';
import { RADII } from '../../constants/metrics';
import { useThemeTokens } from './useThemeTokens';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  progress: number;
  color?: keyof ThemeColors;
  trackColor?: keyof ThemeColors;
  height?: number;
}

export function ProgressBar({
  accessibilityLabel,
  progress,
  color = 'accent',
  trackColor = 'inset',
  height = 8,
}: ProgressBarProps) {
  const { colors } = useThemeTokens();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{
        height,
        borderRadius: RADII.round,
        backgroundColor: colors[trackColor],
        overflow: 'hidden',
      }}
    >
      <View
        style={{
          height,
          width: `${percent}%`,
          borderRadius: RADII.round,
          backgroundColor: colors[color],
        }}
      />
    </View>
  );
}
