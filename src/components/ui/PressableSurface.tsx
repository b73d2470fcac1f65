import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DURATIONS_MS, MIN_TOUCH_SIZE, PRESS_SCALE } from '../../constants/metrics';
import { useServices } from '../../state/AppStateContext';
import { useIsMotionReduced } from './reducedMotion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.45;

export interface PressableSurfaceProps extends Omit<PressableProps, 'style' | 'onPress'> {
  accessibilityLabel: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a 44-point target that dims, scales and taps back when pressed. */
export function PressableSurface({ onPress, style, disabled, ...props }: PressableSurfaceProps) {
  const { cuePlayer } = useServices();
  const isMotionReduced = useIsMotionReduced();
  const pressProgress = useSharedValue(0);
  const restingOpacity = disabled ? DISABLED_OPACITY : 1;
  const pressedScale = isMotionReduced ? 1 : PRESS_SCALE;

  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: DURATIONS_MS.short / 2 }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: DURATIONS_MS.short }))}
      onPress={() => {
        if (!isMotionReduced) cuePlayer.playHaptic('press');
        onPress();
      }}
      style={[{ minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE }, style, feedbackStyle]}
    />
  );
}
