import { StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/metrics';
import type { PlanDay } from '../../schemas/plan';
import { formatDate } from '../format/dateFormat';
import { AppText } from '../ui/AppText';
import { FlexColumn, FlexRow } from '../ui/Flex';
import { IconGlyph } from '../ui/IconGlyph';
import { useThemeTokens } from '../ui/useThemeTokens';
import { DAY_STATUS_APPEARANCES } from './dayStatus';

interface PlanDayStripProps {
  planDays: readonly PlanDay[];
  todayDate: string;
  isOnHero?: boolean;
}

/** The plan at a glance: one mark a day, filled when done and ringed today. */
export function PlanDayStrip({ planDays, todayDate, isOnHero = false }: PlanDayStripProps) {
  const { colors } = useThemeTokens();
  const emptyColor = isOnHero ? colors.heroPanel : colors.inset;
  const description = planDays
    .map(
      (day) => `${formatDate(day.date, 'fullWeekday')} ${DAY_STATUS_APPEARANCES[day.status].label}`,
    )
    .join(', ');
  return (
    <FlexRow accessible role="img" accessibilityLabel={description} gap="small">
      {planDays.map(({ id, date, status }) => (
        <FlexColumn key={id} fill align="center" gap="tiny" style={styles.column}>
          <View
            style={[
              styles.mark,
              { backgroundColor: status === 'done' ? colors.action : emptyColor },
              date === todayDate && { borderWidth: 2, borderColor: colors.text },
            ]}
          >
            <IconGlyph
              name={DAY_STATUS_APPEARANCES[status].icon}
              color={status === 'done' ? 'actionLabel' : 'text'}
              size={18}
            />
          </View>
          <AppText variant="label">{formatDate(date, 'weekday')}</AppText>
        </FlexColumn>
      ))}
    </FlexRow>
  );
}

const styles = StyleSheet.create({
  column: { maxWidth: 44 },
  mark: {
    width: '100%',
    aspectRatio: 1,
    borderRadius: RADII.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
