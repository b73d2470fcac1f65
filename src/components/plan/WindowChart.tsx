import { View } from 'react-native';

import { getPlanDayCurve } from '../../engine/plan/planDayCurve';
import { coversTime, type UvCurve } from '../../engine/uvCurve';
import type { DayForecast, PlanDay } from '../../schemas/plan';
import { HourAxis } from '../charts/HourAxis';
import { UvChart } from '../charts/UvChart';
import { createUvChartScale } from '../charts/uvChartScale';
import { useThemeTokens } from '../ui/useThemeTokens';

const FIRST_HOUR = 6;
const LAST_HOUR = 19;
const AXIS_HOURS = [8, 12, 16];
const MIN_VISIBLE_UV = 1;

/** Drops the night, so that a short window is wide enough to see. */
function cropToDaytime(curve: UvCurve): UvCurve {
  const hasSun = (index: number) => (curve[index]?.clearSkyUv ?? 0) >= MIN_VISIBLE_UV;
  const [firstPoint = curve[0], ...otherPoints] = curve.filter(
    (_, index) =>
      (index >= FIRST_HOUR && index <= LAST_HOUR) || hasSun(index - 1) || hasSun(index + 1),
  );
  return [firstPoint, ...otherPoints];
}

interface WindowChartProps {
  day: PlanDay;
  dayForecast: DayForecast;
  width: number;
  height: number;
  /** Adds the hour axis and a marker at this time. */
  nowMs?: number;
}

/** A day's UV curve with its window shaded. The card's text carries the same values. */
export function WindowChart({ day, dayForecast, width, height, nowMs }: WindowChartProps) {
  const { colors } = useThemeTokens();
  const curve = cropToDaytime(getPlanDayCurve(dayForecast));
  const scale = createUvChartScale(curve, width, height);
  const windowRange = day.windowStartsAt &&
    day.windowEndsAt && {
      startMs: Date.parse(day.windowStartsAt),
      endMs: Date.parse(day.windowEndsAt),
    };
  return (
    <View aria-hidden>
      <UvChart
        curve={curve}
        scale={scale}
        shadedRanges={windowRange ? [{ ...windowRange, color: colors.accent, opacity: 0.32 }] : []}
        markerTimeMs={nowMs !== undefined && coversTime(curve, nowMs) ? nowMs : undefined}
      />
      {nowMs !== undefined && <HourAxis curve={curve} scale={scale} hours={AXIS_HOURS} />}
    </View>
  );
}
