import type { SkinReport } from '../../schemas/checkIn';
import { addDaysToDate, getLocalDate } from '../time';

export const MILD_REDNESS = 1;

/** The lowest redness that counts as a burn. "I'm burned" reports this value. */
export const BURN_REDNESS = 2;

export type RednessReport = Pick<SkinReport, 'date' | 'redness'>;

/** Each reported date's highest redness, 0 included. */
export function getRednessByDate(skinReports: readonly RednessReport[]): Map<string, number> {
  const rednessByDate = new Map<string, number>();
  for (const { date, redness } of skinReports) {
    rednessByDate.set(date, Math.max(redness, rednessByDate.get(date) ?? 0));
  }
  return rednessByDate;
}

/** True on the date of a burn and on the day after it, whichever plan the report belongs to. */
export function isBurnRestDate(skinReports: readonly RednessReport[], date: string): boolean {
  const previousDate = addDaysToDate(date, -1);
  return skinReports.some(
    (report) =>
      report.redness >= BURN_REDNESS && (report.date === date || report.date === previousDate),
  );
}

/**
 * A report has the date of the plan or the Dashboard, which can be in another time zone than the
 * user. This repeats such a report on the date of its creation at `utcOffsetMinutes`.
 */
export function addLocallyDatedReports(
  skinReports: readonly SkinReport[],
  utcOffsetMinutes: number,
): SkinReport[] {
  return skinReports.flatMap((report) => {
    const date = getLocalDate(Date.parse(report.createdAt), utcOffsetMinutes);
    return date === report.date ? [report] : [report, { ...report, date }];
  });
}
