import { useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { HourAxis } from '../../components/charts/HourAxis';
import { hasCloudEffect, UvChart } from '../../components/charts/UvChart';
import { createUvChartScale } from '../../components/charts/uvChartScale';
import { useFormatter } from '../../components/format/useFormatter';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { useLayoutWidth } from '../../components/ui/useLayoutWidth';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { describeUv, UvBandChip } from '../../components/UvBandChip';
import { UV_BAND_COLORS } from '../../constants/colors';
import {
  type DayOutlook,
  findPeakWindows,
  getGoldenHours,
  type TimeRange,
} from '../../engine/outlook/dayOutlook';
import { roundHalfUp } from '../../engine/rounding';
import { interpolateValue } from '../../engine/uvCurve';
import { ChartLegendRow } from './ChartLegendRow';
import { useChartScrub } from './useChartScrub';

const CHART_HEIGHT = 140;
/** The longest readout beside the longest UV chip, at the default text size. */
const MIN_SINGLE_LINE_WIDTH = 280;
const GRID_UV_VALUES = [3, 6, 8, 11];
const PEAK_SHADE = { color: UV_BAND_COLORS.veryHigh, opacity: 0.16 };
const GOLDEN_SHADE = { color: UV_BAND_COLORS.moderate, opacity: 0.3 };

export function HourlyUvCard({ outlook, nowMs }: { outlook: DayOutlook; nowMs: number }) {
  const { curve, sunTimes } = outlook;
  const { colors } = useThemeTokens();
  const { formatRangeAt, formatTemperature, formatTimeAt } = useFormatter();
  const { width, measureWidth } = useLayoutWidth();
  const { fontScale } = useWindowDimensions();
  const scale = createUvChartScale(curve, width, CHART_HEIGHT);
  const { scrubTimeMs, scrubGesture, stepByHour } = useChartScrub(scale, nowMs);

  const timeMs = scrubTimeMs ?? nowMs;
  const uv = interpolateValue(curve, 'uv', timeMs);
  const readout = `${formatTimeAt(curve, timeMs)} · ${formatTemperature(interpolateValue(curve, 'tempC', timeMs))}`;
  const peakWindows = findPeakWindows(curve);
  const goldenHours = getGoldenHours(sunTimes);
  const gridUvValues = GRID_UV_VALUES.filter((gridUv) => gridUv <= scale.maxUv);
  const formatRanges = (ranges: TimeRange[], emptyText: string) =>
    ranges.length > 0 ? ranges.map((range) => formatRangeAt(curve, range)) : [emptyText];
  // Independent of the readout's length, so that the chart does not move during a scrub.
  const isChipBelowReadout = width < MIN_SINGLE_LINE_WIDTH * fontScale;

  return (
    <SurfaceCard>
      <FlexRow wrap justify="space-between" gap="tiny">
        <AppText variant="bodyStrong" style={isChipBelowReadout && { width: '100%' }}>
          {scrubTimeMs === null ? `Now, ${readout}` : readout}
        </AppText>
        <UvBandChip uv={uv} />
      </FlexRow>
      <GestureDetector gesture={scrubGesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          accessibilityLabel={`24-hour UV curve, highest ${roundHalfUp(outlook.peakUv)}`}
          aria-valuetext={`${readout}, ${describeUv(uv)}`}
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={stepByHour}
          onLayout={measureWidth}
        >
          <UvChart
            curve={curve}
            scale={scale}
            markerTimeMs={timeMs}
            gridUvValues={gridUvValues}
            shadedRanges={[
              ...peakWindows.map((range) => ({ ...range, ...PEAK_SHADE })),
              ...goldenHours.map((range) => ({ ...range, ...GOLDEN_SHADE })),
            ]}
          />
          {gridUvValues.map((gridUv) => (
            <AppText
              key={gridUv}
              variant="label"
              color="secondaryText"
              style={{ position: 'absolute', top: scale.getY(gridUv) - 7 }}
            >
              {gridUv}
            </AppText>
          ))}
          <HourAxis
            curve={curve}
            scale={scale}
            hours={width < 280 ? [6, 12, 18] : [4, 8, 12, 16, 20]}
          />
        </View>
      </GestureDetector>
      <FlexColumn gap="small">
        <ChartLegendRow
          color={PEAK_SHADE.color}
          label="Peak, UV 6+"
          values={formatRanges(peakWindows, 'No peak today')}
        />
        <ChartLegendRow
          color={GOLDEN_SHADE.color}
          label="Golden hours"
          values={formatRanges(goldenHours, 'None today')}
        />
        {hasCloudEffect(curve) && (
          <ChartLegendRow
            isDashed
            color={colors.secondaryText}
            label="Without cloud"
            values={[`Up to UV ${roundHalfUp(outlook.clearSkyPeakUv)}`]}
          />
        )}
      </FlexColumn>
    </SurfaceCard>
  );
}
