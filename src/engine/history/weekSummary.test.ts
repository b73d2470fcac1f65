import { afterEach, describe, expect, it, vi } from 'vitest';

import {
  buildExposureLog,
  buildHistoryCheckIn,
  buildHistoryPlanDay,
  buildHistoryRecords,
  buildSessionLog,
  getTestDate,
} from '../../../test/helpers/buildHistoryRecords';
import { getWeekStartDate, listWeekStartDates, summarizeWeek } from './weekSummary';

afterEach(() => vi.unstubAllEnvs());

describe('getWeekStartDate', () => {
  it.each(['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago'])(
    'is the Monday before a Sunday on a phone in %s',
    (timeZone) => {
      vi.stubEnv('TZ', timeZone);
      expect(getWeekStartDate('2027-09-05')).toBe('2027-08-30');
    },
  );
});

describe('summarizeWeek', () => {
  // Day 0 is a Monday.
  const records = buildHistoryRecords({
    sessionLogs: [
      ...[-1, 0, 6, 7].map((dayIndex) => buildSessionLog(getTestDate(dayIndex))),
      buildSessionLog(getTestDate(0), { frontSec: 190, backSec: 0, spfApplied: false }),
    ],
    planDays: [buildHistoryPlanDay(1, { status: 'rest' }), buildHistoryPlanDay(4)],
    checkIns: [buildHistoryCheckIn(getTestDate(2)), buildHistoryCheckIn(getTestDate(7))],
  });
  const week = summarizeWeek(records, getTestDate(3), [buildExposureLog(getTestDate(5), 40)]);

  it('gives the minutes of Monday to Sunday', () => {
    expect(week.days.map(({ minutes }) => minutes)).toEqual([23, 0, 0, 0, 0, 0, 20]);
  });

  it('marks rest days', () => {
    expect(week.days.filter(({ isRest }) => isRest)).toMatchObject([{ date: getTestDate(1) }]);
  });

  it('marks check-ins', () => {
    expect(week.days.map(({ checkIns }) => checkIns.length)).toEqual([0, 0, 1, 0, 0, 0, 0]);
  });

  it('lists logged time on its day', () => {
    expect(week.days.map(({ exposureLogs }) => exposureLogs.length)).toEqual([0, 0, 0, 0, 0, 1, 0]);
  });

  it('gives a plan day only while it is pending', () => {
    expect(week.days.filter(({ pendingPlanDay }) => pendingPlanDay)).toMatchObject([
      { date: getTestDate(4) },
    ]);
  });

  it('totals only that week', () => {
    expect(week).toMatchObject({
      totalMinutes: 43,
      sessionCount: 3,
      spfRate: 2 / 3,
      checkInCount: 1,
    });
  });
});

describe('listWeekStartDates', () => {
  it('is the current week without records', () => {
    expect(listWeekStartDates(buildHistoryRecords(), [], getTestDate(6))).toEqual([getTestDate(0)]);
  });

  it('runs from the oldest record to the last plan day', () => {
    const records = buildHistoryRecords({ planDays: [buildHistoryPlanDay(7)] });
    const exposureLogs = [buildExposureLog(getTestDate(-8), 40)];
    expect(listWeekStartDates(records, exposureLogs, getTestDate(3))).toEqual(
      [-14, -7, 0, 7].map(getTestDate),
    );
  });
});
