import { describe, expect, it } from 'vitest';

import {
  buildHistoryPlanDay,
  buildHistoryRecords,
  buildRednessReport,
  buildSessionLog,
  getTestDate,
} from '../../../test/helpers/buildHistoryRecords';
import { addDaysToDate } from '../time';
import { calculateDailyTotals } from './dailyTotals';
import { collectRestDates, type HistoryRecords } from './historyRecords';
import { calculateStreak } from './streak';

function getStreak(overrides: Partial<HistoryRecords>, today: string) {
  const records = buildHistoryRecords(overrides);
  return calculateStreak(
    calculateDailyTotals(records.sessionLogs),
    collectRestDates(records),
    today,
  );
}
const buildLogs = (...dayIndexes: number[]) =>
  dayIndexes.map((dayIndex) => buildSessionLog(getTestDate(dayIndex)));
const restDays = [1, 2].map((dayIndex) => buildHistoryPlanDay(dayIndex, { status: 'rest' }));

describe('calculateStreak', () => {
  it('is 0 without sessions', () => {
    expect(getStreak({}, getTestDate(0))).toMatchObject({ current: 0, best: 0 });
  });

  it('is 2 for done, rest, rest, done', () => {
    expect(
      getStreak({ sessionLogs: buildLogs(0, 3), planDays: restDays }, getTestDate(3)).current,
    ).toBe(2);
  });

  it('is 7 for 1 to 7 April in Sydney, across the clock change', () => {
    const sessionLogs = Array.from({ length: 7 }, (_, index) =>
      buildSessionLog(addDaysToDate('2027-04-01', index), {
        utcOffsetMinutes: index < 3 ? 660 : 600,
        startedAt: `${addDaysToDate('2027-03-31', index)}T23:30:00.000Z`,
      }),
    );
    expect(getStreak({ sessionLogs }, '2027-04-07').current).toBe(7);
  });

  it('is not broken by today', () => {
    expect(getStreak({ sessionLogs: buildLogs(0, 1) }, getTestDate(2)).current).toBe(2);
  });

  it('is broken by a missed yesterday, and keeps its best', () => {
    expect(getStreak({ sessionLogs: buildLogs(1, 0) }, getTestDate(3))).toMatchObject({
      current: 0,
      best: 2,
    });
  });

  it('is bridged by the rest days after a burn without a plan', () => {
    const skinReports = [buildRednessReport(getTestDate(1), 2)];
    expect(getStreak({ sessionLogs: buildLogs(0), skinReports }, getTestDate(3)).current).toBe(1);
  });

  it('counts two sessions on one date once', () => {
    expect(getStreak({ sessionLogs: buildLogs(0, 0) }, getTestDate(0)).current).toBe(1);
  });

  it.each([
    [true, false, 1],
    [false, true, 1],
    [false, false, 0],
  ])('with completed %s and isDone %s is %i', (completed, isDone, expectedStreak) => {
    const sessionLogs = [buildSessionLog(getTestDate(0), { completed, isDone })];
    expect(getStreak({ sessionLogs }, getTestDate(0)).current).toBe(expectedStreak);
  });
});
