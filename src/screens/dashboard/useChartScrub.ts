import { useState } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import type { UvChartScale } from '../../components/charts/uvChartScale';
import { HOUR_MS, MINUTE_MS } from '../../engine/time';
import { useServices } from '../../state/AppStateContext';

const SCRUB_STEP_MS = 15 * MINUTE_MS;

/** The time under a finger dragged across a chart, or stepped to by a screen reader. */
export function useChartScrub(scale: UvChartScale, nowMs: number) {
  const { cuePlayer } = useServices();
  const [scrubTimeMs, setScrubTimeMs] = useState<number | null>(null);
  const startMs = scale.getTime(0);

  function moveTo(x: number, stepMs: number) {
    const timeMs = startMs + Math.round((scale.getTime(x) - startMs) / stepMs) * stepMs;
    if (timeMs !== scrubTimeMs && (timeMs - startMs) % HOUR_MS === 0)
      cuePlayer.playHaptic('selection');
    setScrubTimeMs(timeMs);
  }

  const scrubGesture = Gesture.Pan()
    .withTestId('uv-chart-scrub')
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => moveTo(x, SCRUB_STEP_MS))
    .onFinalize(() => setScrubTimeMs(null));

  function stepByHour({ nativeEvent }: AccessibilityActionEvent) {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    moveTo(scale.getX((scrubTimeMs ?? nowMs) + direction * HOUR_MS), HOUR_MS);
  }

  return { scrubTimeMs, scrubGesture, stepByHour };
}
