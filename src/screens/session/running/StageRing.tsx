import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useThemeTokens } from '../../../components/ui/useThemeTokens';
import { STAGE_COLORS } from '../../../constants/sessionColors';
import { SECOND_MS } from '../../../engine/time';
import type { SessionView } from '../../../state/session/sessionSnapshot';
import { useSessionRunner } from '../../../state/session/useSessionRunner';
import { layOutRingSegments, type RingSegment } from './ringLayout';

const AnimatedPath = Animated.createAnimatedComponent(Path);

const TRACK_OPACITY = 0.24;
const TICK_ANIMATION = { duration: SECOND_MS, easing: Easing.linear };

/** The session's elapsed time. It follows the runner on the UI thread, without a render. */
function useElapsedTime(): SharedValue<number> {
  const { store } = useSessionRunner();
  const elapsedMs = useSharedValue(store.getState().elapsedMs);
  useEffect(
    () => store.subscribe((state) => elapsedMs.set(withTiming(state.elapsedMs, TICK_ANIMATION))),
    [store, elapsedMs],
  );
  return elapsedMs;
}

interface SegmentArcProps {
  segment: RingSegment;
  strokeWidth: number;
  elapsedMs: SharedValue<number>;
}

function SegmentArc({ segment, strokeWidth, elapsedMs }: SegmentArcProps) {
  const { scheme } = useThemeTokens();
  const { stage, path, length, startMs, durationMs } = segment;
  const animatedProps = useAnimatedProps(() => {
    const fraction = Math.min(1, Math.max(0, (elapsedMs.get() - startMs) / durationMs));
    return { strokeDashoffset: length * (1 - fraction), strokeOpacity: fraction > 0 ? 1 : 0 };
  });
  const arc = {
    d: path,
    fill: 'none',
    stroke: STAGE_COLORS[scheme][stage],
    strokeWidth,
    strokeLinecap: 'round',
  } as const;
  return (
    <>
      <Path {...arc} strokeOpacity={TRACK_OPACITY} />
      <AnimatedPath {...arc} strokeDasharray={[length, 2 * length]} animatedProps={animatedProps} />
    </>
  );
}

interface StageRingProps {
  stageDurations: SessionView['stageDurations'];
  size: number;
  children: ReactNode;
}

export function StageRing({ stageDurations, size, children }: StageRingProps) {
  const { colors } = useThemeTokens();
  const elapsedMs = useElapsedTime();
  const strokeWidth = Math.round(size / 17);
  const center = size / 2;
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle cx={center} cy={center} r={center - strokeWidth * 1.5} fill={colors.card} />
        {layOutRingSegments(stageDurations, size, strokeWidth).map((segment) => (
          <SegmentArc
            key={segment.stage}
            segment={segment}
            strokeWidth={strokeWidth}
            elapsedMs={elapsedMs}
          />
        ))}
      </Svg>
      <View style={styles.frame}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
