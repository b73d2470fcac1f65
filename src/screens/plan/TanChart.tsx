import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { createSmoothPath } from '../../components/charts/createSmoothPath';
import { formatDate } from '../../components/format/dateFormat';
import { AppText } from '../../components/ui/AppText';
import { FlexRow } from '../../components/ui/Flex';
import { useLayoutWidth } from '../../components/ui/useLayoutWidth';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { TAN_SHADE_COLORS } from '../../constants/colors';
import type { TanLevelPoint } from '../../engine/checkIn/tanLevel';
import { getPlanDates } from '../../engine/plan/planCalendar';
import { countDaysBetween } from '../../engine/time';
import type { Plan } from '../../schemas/plan';

const HEIGHT = 120;
const PADDING = 10;
const AXIS_WIDTH = 18;

/** Tan level by plan date, under a dashed line at the target. */
export function TanChart({ plan, series }: { plan: Plan; series: readonly TanLevelPoint[] }) {
  const { colors } = useThemeTokens();
  const { width, measureWidth } = useLayoutWidth();
  const levels = series.map(({ tanLevel }) => tanLevel);
  const minLevel = Math.min(plan.profile.tanLevel, ...levels);
  const maxLevel = Math.max(plan.targetShade, minLevel + 1, ...levels);
  const columnWidth = (width - AXIS_WIDTH) / plan.days;
  const getY = (level: number) =>
    PADDING + ((maxLevel - level) / (maxLevel - minLevel)) * (HEIGHT - 2 * PADDING);
  const points = series.map(({ date, tanLevel }) => ({
    tanLevel,
    x: AXIS_WIDTH + (countDaysBetween(plan.startDate, date) + 0.5) * columnWidth,
    y: getY(tanLevel),
  }));
  const gridLevels = Array.from({ length: maxLevel - minLevel + 1 }, (_, step) => minLevel + step);
  const seriesText = series
    .map(({ date, tanLevel }) => `${formatDate(date, 'fullWeekday')} ${tanLevel}`)
    .join(', ');

  return (
    <View
      accessible
      role="img"
      accessibilityLabel={`Tan level: ${seriesText}. Target ${plan.targetShade}`}
      onLayout={measureWidth}
    >
      <Svg width={width} height={HEIGHT}>
        {gridLevels.map((level) => (
          <Line
            key={level}
            x1={AXIS_WIDTH}
            x2={width}
            y1={getY(level)}
            y2={getY(level)}
            {...(level === plan.targetShade
              ? { stroke: colors.action, strokeWidth: 1.5, strokeDasharray: '5 5' }
              : { stroke: colors.border })}
          />
        ))}
        <Path d={createSmoothPath(points)} fill="none" stroke={colors.accent} strokeWidth={3} />
        {points.map(({ x, y, tanLevel }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={7}
            fill={TAN_SHADE_COLORS[tanLevel]}
            stroke={colors.action}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {[...new Set([minLevel, plan.targetShade])].map((level) => (
        <AppText
          key={level}
          variant="label"
          color="secondaryText"
          style={{ position: 'absolute', top: getY(level) - 7 }}
        >
          {level}
        </AppText>
      ))}
      <FlexRow gap="none" style={styles.dateAxis}>
        {getPlanDates(plan).map((date) => (
          <AppText
            key={date}
            variant="label"
            color="secondaryText"
            align="center"
            style={styles.date}
          >
            {formatDate(date, 'weekday')}
          </AppText>
        ))}
      </FlexRow>
    </View>
  );
}

const styles = StyleSheet.create({
  dateAxis: { marginLeft: AXIS_WIDTH, marginTop: 4 },
  date: { flex: 1 },
});
