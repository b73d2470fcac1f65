import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ThemeColors } from '../../constants/colors';
import { useThemeTokens } from './useThemeTokens';

interface ProgressRingProps {
  accessibilityLabel: string;
  /** From 0 to 1. */
  progress: number;
  size: number;
  strokeWidth?: number;
  color?: keyof ThemeColors;
  trackColor?: keyof ThemeColors;
  children?: ReactNode;
}

export function ProgressRing({
  accessibilityLabel,
  progress,
  size,
  strokeWidth = Math.round(size / 12),
  color = 'accent',
  trackColor = 'inset',
  children,
}: ProgressRingProps) {
  const { colors } = useThemeTokens();
  const center = size / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={accessibilityLabel}
      style={[styles.frame, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.ring}>
        <Circle {...circle} stroke={colors[trackColor]} />
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * Math.min(1, progress), circumference]}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
