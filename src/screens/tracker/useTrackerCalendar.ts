import { useCallback, useMemo, useState } from 'react';

import {
  getWeekStartDate,
  listWeekStartDates,
  summarizeWeek,
} from '../../engine/history/weekSummary';
import { addDaysToDate, countDaysBetween } from '../../engine/time';
import { useLocalDay } from '../../state/location/useLocalDay';
import { useHistoryRecords } from '../../state/plan/useHistoryRecords';
import { useRecords } from '../../state/records/useRecords';

export type TrackerCalendar = ReturnType<typeof useTrackerCalendar>;

/** The weeks that hold history, and the selected day. The selection follows today until it moves. */
export function useTrackerCalendar() {
  const history = useHistoryRecords();
  const exposureLogs = useRecords('exposureLog');
  const { today } = useLocalDay();
  const [chosenDate, setChosenDate] = useState<string | null>(null);

  const weekStartDates = useMemo(
    () => listWeekStartDates(history, exposureLogs, today),
    [history, exposureLogs, today],
  );
  const getWeek = useCallback(
    (date: string) => summarizeWeek(history, date, exposureLogs),
    [history, exposureLogs],
  );

  // A deletion or a change of user can remove the chosen week.
  const selectedDate =
    chosenDate && weekStartDates.includes(getWeekStartDate(chosenDate)) ? chosenDate : today;
  const weekStartDate = getWeekStartDate(selectedDate);
  const week = useMemo(() => getWeek(weekStartDate), [getWeek, weekStartDate]);
  const selectDate = (date: string) => setChosenDate(date === today ? null : date);
  const { sessionLogs, plans, skinReports } = history;

  return {
    today,
    selectedDate,
    week,
    weekStartDate,
    weekStartDates,
    weekIndex: weekStartDates.indexOf(weekStartDate),
    hasHistory: [sessionLogs, plans, skinReports, exposureLogs].some(({ length }) => length > 0),
    getWeek,
    selectDate,
    /** Keeps the selected weekday. */
    selectWeek(weekIndex: number) {
      const startDate = weekStartDates[weekIndex];
      if (startDate)
        selectDate(addDaysToDate(startDate, countDaysBetween(weekStartDate, selectedDate)));
    },
  };
}
