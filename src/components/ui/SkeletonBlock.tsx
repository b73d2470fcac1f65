import { useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import type { ThemeColors } from '../../constants/colors';
import { DURATIONS_MS, RADII } from '../../constants/metrics';
import { useThemeTokens } from './useThemeTokens';

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
  color?: keyof ThemeColors;
}

export function SkeletonBlock({ height, width = '100%', color = 'inset' }: SkeletonBlockProps) {
  const { colors } = useThemeTokens();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: DURATIONS_MS.long * 2 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[
        { height, width, borderRadius: RADII.card, backgroundColor: colors[color] },
        pulseStyle,
      ]}
    />
  );
}
