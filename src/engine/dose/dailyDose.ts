import type { SkinReport } from '../../schemas/checkIn';
import type { ExposureLog, SessionLog } from '../../schemas/session';
import type { Fitzpatrick } from '../../schemas/skin';
import { BURN_REDNESS } from '../checkIn/skinReports';
import { countDaysBetween } from '../time';
import { MINIMAL_ERYTHEMAL_DOSES } from './exposureTimes';

const DAILY_LIMIT_MED_FRACTION = 0.8;
const LIMITED_SESSION_DAY_COUNT = 2;
const LIMIT_FACTOR_AFTER_BURN = 0.8;

/**
 * A very low limit allows no session, so session days alone would never end it. This long after the
 * redness, the limit therefore rises to a dose that allows the shortest session.
 */
export const REDNESS_RECOVERY_DAYS = 14;
const RECOVERED_MIN_MED_FRACTION = 0.2;

/** A date with less guided time than the shortest session, 2 + 2 minutes, is not a session day. */
const MIN_SESSION_DAY_SECONDS = 4 * 60;

export interface DoseRecords {
  sessionLogs: readonly SessionLog[];
  exposureLogs: readonly ExposureLog[];
  skinReports: readonly SkinReport[];
}

export interface DailyDoseInput extends DoseRecords {
  date: string;
  fitzpatrick: Fitzpatrick;
}

/** Doses are in J/m². */
export interface DailyDose {
  countedDose: number;
  limit: number;
  /** True when recent redness lowered `limit`. */
  isLimitedAfterRedness: boolean;
}

interface SessionDay {
  date: string;
  seconds: number;
  firstStartedAt: string;
}

function sumCountedDose({ sessionLogs, exposureLogs }: DoseRecords, date: string): number {
  return [...sessionLogs, ...exposureLogs].reduce(
    (total, log) => (log.date === date ? total + log.countedDose : total),
    0,
  );
}

/** The session days up to and including `lastDate`, latest first. */
function listSessionDays(sessionLogs: readonly SessionLog[], lastDate: string): SessionDay[] {
  const daysByDate = new Map<string, SessionDay>();
  for (const { date, frontSec, backSec, startedAt } of sessionLogs) {
    if (date > lastDate || frontSec + backSec === 0) continue;
    const day = daysByDate.get(date) ?? { date, seconds: 0, firstStartedAt: startedAt };
    day.seconds += frontSec + backSec;
    if (startedAt < day.firstStartedAt) day.firstStartedAt = startedAt;
    daysByDate.set(date, day);
  }
  return [...daysByDate.values()]
    .filter(({ seconds }) => seconds >= MIN_SESSION_DAY_SECONDS)
    .sort((left, right) => (left.date < right.date ? 1 : -1));
}

/** For each date with redness up to `lastDate`, the first report of its highest redness. */
function listRednessReports(skinReports: readonly SkinReport[], lastDate: string): SkinReport[] {
  const reportsByDate = new Map<string, SkinReport>();
  for (const report of skinReports) {
    if (report.redness === 0 || report.date > lastDate) continue;
    const other = reportsByDate.get(report.date);
    const replacesOther =
      !other ||
      report.redness > other.redness ||
      (report.redness === other.redness && report.createdAt < other.createdAt);
    if (replacesOther) reportsByDate.set(report.date, report);
  }
  return [...reportsByDate.values()];
}

function precedesReport(day: SessionDay, report: SkinReport): boolean {
  return day.date === report.date ? day.firstStartedAt < report.createdAt : day.date < report.date;
}

/** The limit that redness sets on `input.date`, or Infinity if it sets none. */
function calculateRednessLimit(input: DailyDoseInput): number {
  const reports = listRednessReports(input.skinReports, input.date);
  if (reports.length === 0) return Infinity;

  // A report still applies only if fewer than two session days lie between it and `input.date`.
  const sessionDays = listSessionDays(input.sessionLogs, input.date);
  const todayCount = sessionDays[0]?.date === input.date ? 1 : 0;
  const recentDays = sessionDays.slice(0, todayCount + LIMITED_SESSION_DAY_COUNT);

  return reports.reduce((limit, report) => {
    const referenceDay = recentDays.find((day) => precedesReport(day, report));
    if (!referenceDay) return limit;
    const factor = report.redness >= BURN_REDNESS ? LIMIT_FACTOR_AFTER_BURN : 1;
    const hasRecovered = countDaysBetween(report.date, input.date) > REDNESS_RECOVERY_DAYS;
    const minLimit = hasRecovered
      ? MINIMAL_ERYTHEMAL_DOSES[input.fitzpatrick] * RECOVERED_MIN_MED_FRACTION
      : 0;
    return Math.min(limit, Math.max(minLimit, sumCountedDose(input, referenceDay.date) * factor));
  }, Infinity);
}

export function calculateDailyDose(input: DailyDoseInput): DailyDose {
  const standardLimit = MINIMAL_ERYTHEMAL_DOSES[input.fitzpatrick] * DAILY_LIMIT_MED_FRACTION;
  const rednessLimit = calculateRednessLimit(input);
  return {
    countedDose: sumCountedDose(input, input.date),
    limit: Math.min(standardLimit, rednessLimit),
    isLimitedAfterRedness: rednessLimit < standardLimit,
  };
}
