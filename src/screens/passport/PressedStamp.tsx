import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { useIsMotionReduced } from '../../components/ui/reducedMotion';
import { DURATIONS_MS } from '../../constants/metrics';
import type { BadgeUnlock } from '../../schemas/badge';
import { useServices } from '../../state/AppStateContext';
import { BadgeStamp } from './stamps/BadgeStamp';

const RAISED_SCALE = 2.2;
const IMPACT_SCALE = 0.94;

interface PressedStampProps {
  unlock: BadgeUnlock;
  /** Stamps come down one after another, in index order. */
  index: number;
  size: number;
}

/** A stamp that comes down onto the page with a haptic. With reduced motion it is there at once. */
export function PressedStamp({ unlock, index, size }: PressedStampProps) {
  const { clock, cuePlayer } = useServices();
  const isMotionReduced = useIsMotionReduced();
  const scale = useSharedValue(isMotionReduced ? 1 : RAISED_SCALE);

  useEffect(() => {
    if (isMotionReduced) {
      if (index === 0) cuePlayer.playHaptic('success');
      return;
    }
    const delayMs = (index + 1) * DURATIONS_MS.medium;
    const descent = withTiming(IMPACT_SCALE, {
      duration: DURATIONS_MS.medium,
      easing: Easing.in(Easing.cubic),
    });
    scale.set(
      withDelay(delayMs, withSequence(descent, withTiming(1, { duration: DURATIONS_MS.short }))),
    );
    const impactTimeMs = clock.getTime() + delayMs + DURATIONS_MS.medium;
    return clock.scheduleCallback(impactTimeMs, () => cuePlayer.playHaptic('success'));
  }, [clock, cuePlayer, index, isMotionReduced, scale]);

  const stampStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, (RAISED_SCALE - scale.get()) / (RAISED_SCALE - 1)),
    transform: [{ scale: scale.get() }],
  }));

  return (
    <Animated.View style={stampStyle}>
      <BadgeStamp code={unlock.code} unlockDate={unlock.date} size={size} />
    </Animated.View>
  );
}
