import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../components/format/dateFormat';
import { AppText } from '../../components/ui/AppText';
import { IconGlyph } from '../../components/ui/IconGlyph';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { RADII, SPACING } from '../../constants/metrics';
import type { DaySummary } from '../../engine/history/weekSummary';
import { listDayMarks } from './dayMarks';
import { describeDay, getPlannedMinutes } from './historyText';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 4;
const BAR_LABEL_HEIGHT = 20;

interface DayColumnProps {
  day: DaySummary;
  /** The minutes of a bar at full height. */
  scaleMinutes: number;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function DayColumn({ day, scaleMinutes, isToday, isSelected, onPress }: DayColumnProps) {
  const { colors } = useThemeTokens();
  const minutes = day.minutes || getPlannedMinutes(day);
  const isPlanned = day.minutes === 0 && minutes > 0;
  const barStyle = isPlanned
    ? { borderWidth: 1.5, borderColor: colors.action }
    : { backgroundColor: colors.action, opacity: minutes > 0 ? 1 : 0.25 };
  const barHeight = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * minutes) / scaleMinutes);
  return (
    <PressableSurface
      aria-selected={isSelected}
      accessibilityLabel={describeDay(day, isToday)}
      onPress={onPress}
      style={[styles.column, isSelected && { backgroundColor: colors.heroPanel }]}
    >
      <View style={styles.plot}>
        {minutes > 0 && <AppText variant="label">{minutes}</AppText>}
        <View style={[styles.bar, barStyle, { height: barHeight }]} />
      </View>
      <AppText variant="label">{formatDate(day.date, 'weekday')}</AppText>
      <View style={[styles.date, isToday && { backgroundColor: colors.text }]}>
        <AppText variant="bodyStrong" color={isToday ? 'page' : 'text'} maxFontSizeMultiplier={1.2}>
          {Number(day.date.slice(8))}
        </AppText>
      </View>
      <View style={styles.marks}>
        {listDayMarks(day).map(({ icon }) => (
          <IconGlyph key={icon} name={icon} size={12} />
        ))}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: SPACING.tiny,
    paddingVertical: SPACING.small,
    borderRadius: RADII.card,
  },
  plot: {
    minHeight: MAX_BAR_HEIGHT + BAR_LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
    marginBottom: SPACING.tiny,
  },
  bar: { width: 20, borderRadius: 7 },
  date: {
    minWidth: 30,
    minHeight: 30,
    borderRadius: 15,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  marks: { flexDirection: 'row', gap: 2, minHeight: 14 },
});
