import { createContext, use, useMemo } from 'react';
import { View } from 'react-native';
// The package's index would add its agenda, its timeline and all of lodash to the bundle.
import Week from 'react-native-calendars/src/expandableCalendar/week';
import type { DateData } from 'react-native-calendars/src/types';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/metrics';
import type { DaySummary } from '../../engine/history/weekSummary';
import { DayColumn } from './DayColumn';
import { getPlannedMinutes } from './historyText';
import type { TrackerCalendar } from './useTrackerCalendar';

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent' };
/** Keeps a light week's bars short. */
const MIN_SCALE_MINUTES = 45;

const WeekContext = createContext<{ calendar: TrackerCalendar; days: DaySummary[] } | null>(null);

function CalendarDay({ date }: { date?: DateData }) {
  const week = use(WeekContext);
  const day = week?.days.find((candidate) => candidate.date === date?.dateString);
  if (!week || !day) return null;
  const { today, selectedDate, selectDate } = week.calendar;
  const barMinutes = week.days.map((other) => other.minutes || getPlannedMinutes(other));
  return (
    <DayColumn
      day={day}
      scaleMinutes={Math.max(MIN_SCALE_MINUTES, ...barMinutes)}
      isToday={day.date === today}
      isSelected={day.date === selectedDate}
      onPress={() => selectDate(day.date)}
    />
  );
}

interface WeekPageProps {
  calendar: TrackerCalendar;
  startDate: string;
  width: number;
}

export function WeekPage({ calendar, startDate, width }: WeekPageProps) {
  const { getWeek } = calendar;
  const { days } = useMemo(() => getWeek(startDate), [getWeek, startDate]);
  const padding = Math.min(SPACING.item, (width - 7 * MIN_TOUCH_SIZE) / 2);
  return (
    <View aria-hidden={startDate !== calendar.weekStartDate} style={{ width }}>
      <WeekContext value={{ calendar, days }}>
        <Week
          current={startDate}
          firstDay={MONDAY}
          theme={CALENDAR_THEME}
          dayComponent={CalendarDay}
          style={{ marginTop: 0, marginBottom: 0, paddingLeft: padding, paddingRight: padding }}
        />
      </WeekContext>
    </View>
  );
}
