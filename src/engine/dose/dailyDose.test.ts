import { describe, expect, it } from 'vitest';

import { EMPTY_DOSE_RECORDS } from '../../../test/helpers/buildActiveSession';
import {
  buildExposureLog,
  buildRednessReport,
  buildSessionLog,
  getTestDate,
} from '../../../test/helpers/buildHistoryRecords';
import { calculateDailyDose, type DoseRecords } from './dailyDose';

const calculateForDay = (dayIndex: number, records: Partial<DoseRecords>) =>
  calculateDailyDose({
    ...EMPTY_DOSE_RECORDS,
    ...records,
    date: getTestDate(dayIndex),
    fitzpatrick: 3,
  });
const buildLogs = (...dayIndexes: number[]) =>
  dayIndexes.map((dayIndex) => buildSessionLog(getTestDate(dayIndex), { countedDose: 100 }));

describe('calculateDailyDose', () => {
  it("sums the date's sessions and logged time against 0.8 MED", () => {
    const records = {
      sessionLogs: buildLogs(0, 1),
      exposureLogs: [buildExposureLog(getTestDate(1), 30)],
    };
    expect(calculateForDay(1, records)).toEqual({
      countedDose: 130,
      limit: 240,
      isLimitedAfterRedness: false,
    });
  });

  it.each([
    [0, 240],
    [1, 100],
    [2, 80],
    [3, 80],
  ])(
    'after redness %i and a session day of 100 J/m² has the limit %i',
    (redness, expectedLimit) => {
      const skinReports = [buildRednessReport(getTestDate(1), redness)];
      expect(calculateForDay(3, { sessionLogs: buildLogs(0), skinReports })).toMatchObject({
        limit: expectedLimit,
        isLimitedAfterRedness: redness > 0,
      });
    },
  );

  it.each([
    [1, 100],
    [5, 100],
    [6, 240],
  ])(
    'counts session days, not dates, after redness: day %i has the limit %i',
    (dayIndex, expectedLimit) => {
      const skinReports = [buildRednessReport(getTestDate(1), 1)];
      const { limit } = calculateForDay(dayIndex, { sessionLogs: buildLogs(0, 1, 5), skinReports });
      expect(limit).toBe(expectedLimit);
    },
  );

  it('still limits the first session day months after redness', () => {
    const skinReports = [buildRednessReport(getTestDate(1), 1)];
    expect(calculateForDay(90, { sessionLogs: buildLogs(0), skinReports }).limit).toBe(100);
  });

  it.each([
    [15, 5],
    [16, 60],
  ])(
    'raises a very low limit to 0.2 MED after 14 days: day %i has the limit %i',
    (dayIndex, expectedLimit) => {
      const sessionLogs = buildLogs(0).map((log) => ({ ...log, countedDose: 5 }));
      const skinReports = [buildRednessReport(getTestDate(1), 1)];
      expect(calculateForDay(dayIndex, { sessionLogs, skinReports }).limit).toBe(expectedLimit);
    },
  );

  it('keeps the standard limit if no session day precedes the redness', () => {
    const skinReports = [buildRednessReport(getTestDate(0), 2)];
    expect(calculateForDay(2, { skinReports }).limit).toBe(240);
  });

  it("takes the same date's session as the reference of an evening burn", () => {
    const skinReports = [buildRednessReport(getTestDate(0), 2, '19:00')];
    expect(calculateForDay(2, { sessionLogs: buildLogs(0), skinReports }).limit).toBe(80);
  });

  it('applies a redness reported twice on one date once', () => {
    const skinReports = ['07:00', '19:00'].map((time) =>
      buildRednessReport(getTestDate(1), 1, time),
    );
    expect(calculateForDay(3, { sessionLogs: buildLogs(0, 1, 2), skinReports }).limit).toBe(240);
  });

  it('does not take a session stopped within seconds as the reference', () => {
    const stoppedLog = buildSessionLog(getTestDate(1), {
      frontSec: 20,
      backSec: 0,
      countedDose: 2,
    });
    const skinReports = [buildRednessReport(getTestDate(2), 1)];
    expect(
      calculateForDay(2, { sessionLogs: [...buildLogs(0), stoppedLog], skinReports }).limit,
    ).toBe(100);
  });
});
