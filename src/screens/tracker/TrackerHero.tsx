import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { HeroHeader, HeroTitle } from '../../components/ui/HeroHeader';
import { IconButton } from '../../components/ui/IconButton';
import { IconGlyph } from '../../components/ui/IconGlyph';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { RADII, SPACING } from '../../constants/metrics';
import { getWeekStartDate } from '../../engine/history/weekSummary';
import { DAY_MARKS } from './dayMarks';
import { formatWeekRange } from './historyText';
import type { TrackerCalendar } from './useTrackerCalendar';
import { WeekPager } from './WeekPager';

export function TrackerHero({ calendar }: { calendar: TrackerCalendar }) {
  const { colors } = useThemeTokens();
  const { width } = useWindowDimensions();
  const { today, weekStartDate, weekStartDates, weekIndex, selectWeek, selectDate } = calendar;
  return (
    <HeroHeader>
      <HeroTitle
        overline="Minutes a day"
        title="Tracker"
        accessory={
          weekStartDate !== getWeekStartDate(today) && (
            <ActionButton
              isCompact
              variant="secondary"
              label="This week"
              onPress={() => selectDate(today)}
              style={{ backgroundColor: colors.heroPanel, borderRadius: RADII.round }}
            />
          )
        }
      />
      <FlexColumn gap="small">
        <FlexRow gap="small">
          <IconButton
            icon="chevron-back"
            accessibilityLabel="Previous week"
            background="heroPanel"
            disabled={weekIndex === 0}
            onPress={() => selectWeek(weekIndex - 1)}
          />
          <AppText aria-live="polite" variant="heading" align="center" style={{ flex: 1 }}>
            {formatWeekRange(weekStartDate, today)}
          </AppText>
          <IconButton
            icon="chevron-forward"
            accessibilityLabel="Next week"
            background="heroPanel"
            disabled={weekIndex === weekStartDates.length - 1}
            onPress={() => selectWeek(weekIndex + 1)}
          />
        </FlexRow>
        <WeekPager key={`${weekStartDates[0]} ${width}`} calendar={calendar} width={width} />
        <WeekLegend />
      </FlexColumn>
    </HeroHeader>
  );
}

function WeekLegend() {
  const { colors } = useThemeTokens();
  return (
    <FlexRow aria-hidden wrap justify="center" gap="tiny" style={{ columnGap: SPACING.item }}>
      <FlexRow gap="tiny">
        <View style={[styles.plannedBar, { borderColor: colors.action }]} />
        <AppText variant="label">Planned</AppText>
      </FlexRow>
      {DAY_MARKS.map(({ icon, label }) => (
        <FlexRow key={label} gap="tiny">
          <IconGlyph name={icon} size={12} />
          <AppText variant="label">{label}</AppText>
        </FlexRow>
      ))}
    </FlexRow>
  );
}

const styles = StyleSheet.create({
  plannedBar: { width: 9, height: 13, borderRadius: 3, borderWidth: 1.5 },
});
