import { View } from 'react-native';

import { HourAxis } from '../../components/charts/HourAxis';
import { UvChart } from '../../components/charts/UvChart';
import { createUvChartScale } from '../../components/charts/uvChartScale';
import { useFormatter } from '../../components/format/useFormatter';
import { useLayoutWidth } from '../../components/ui/useLayoutWidth';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import type { TimeRange } from '../../engine/outlook/dayOutlook';
import type { UvCurve } from '../../engine/uvCurve';

const CHART_HEIGHT = 84;

/** The day's UV, with the time being logged shaded. */
export function ExposureChart({ dayCurve, range }: { dayCurve: UvCurve; range: TimeRange }) {
  const { colors } = useThemeTokens();
  const { formatRangeAt } = useFormatter();
  const { width, measureWidth } = useLayoutWidth();
  const scale = createUvChartScale(dayCurve, width, CHART_HEIGHT);
  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Today’s UV, with ${formatRangeAt(dayCurve, range)} marked`}
      onLayout={measureWidth}
    >
      <UvChart
        curve={dayCurve}
        scale={scale}
        shadedRanges={[{ ...range, color: colors.action, opacity: 0.35 }]}
      />
      <HourAxis curve={dayCurve} scale={scale} hours={[6, 12, 18]} />
    </View>
  );
}
