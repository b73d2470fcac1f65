import { useWindowDimensions } from 'react-native';

import type { DayForecast, PlanDay } from '../../schemas/plan';
import { formatRelativeDate } from '../format/dateFormat';
import { useFormatter } from '../format/useFormatter';
import { AppText } from '../ui/AppText';
import { FlexColumn, FlexRow } from '../ui/Flex';
import { StatusChip } from '../ui/StatusChip';
import { SurfaceCard } from '../ui/SurfaceCard';
import { describeDayCard, describeDaySky, getDayHeadline } from './dayCardText';
import { DayReasons } from './DayReasons';
import { DAY_STATUS_APPEARANCES } from './dayStatus';
import { SessionFigures } from './SessionFigures';
import { WindowChart } from './WindowChart';

const CHART_WIDTH_FRACTION = 0.27;
const CHART_HEIGHT = 56;
const MIN_TEXT_WIDTH = 130;

interface PlanDayCardProps {
  day: PlanDay;
  dayForecast: DayForecast;
  todayDate: string;
}

export function PlanDayCard({ day, dayForecast, todayDate }: PlanDayCardProps) {
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const title = `Day ${day.dayIndex + 1} · ${formatRelativeDate(day.date, todayDate)}`;
  const status = DAY_STATUS_APPEARANCES[day.status];
  return (
    <SurfaceCard
      accessible
      accessibilityLabel={`${title}, ${status.label}. ${describeDayCard(day, dayForecast, formatter)}`}
    >
      <FlexRow wrap justify="space-between" gap="tiny">
        <AppText variant="bodyStrong">{title}</AppText>
        <StatusChip {...status} />
      </FlexRow>
      <FlexRow wrap gap="small">
        <FlexColumn
          gap="none"
          style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}
        >
          <AppText variant="heading">{getDayHeadline(day, formatter)}</AppText>
          <AppText variant="caption" color="secondaryText">
            {describeDaySky(day, dayForecast)}
          </AppText>
        </FlexColumn>
        <WindowChart
          day={day}
          dayForecast={dayForecast}
          width={width * CHART_WIDTH_FRACTION * Math.min(fontScale, 2)}
          height={CHART_HEIGHT}
        />
      </FlexRow>
      {day.frontMin > 0 && <SessionFigures day={day} />}
      <DayReasons day={day} />
    </SurfaceCard>
  );
}
