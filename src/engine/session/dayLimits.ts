import type { DayLimits } from '../../schemas/activeSession';
import { addLocallyDatedReports, isBurnRestDate } from '../checkIn/skinReports';
import { calculateDailyDose, type DailyDoseInput } from '../dose/dailyDose';

/** A rest day after a burn has the limit 0, so that a swim is also told to end. */
export function calculateDayLimits(input: DailyDoseInput, utcOffsetMinutes: number): DayLimits {
  const skinReports = addLocallyDatedReports(input.skinReports, utcOffsetMinutes);
  const { countedDose, limit } = calculateDailyDose({ ...input, skinReports });
  const isRestDate = isBurnRestDate(skinReports, input.date);
  return { otherDose: countedDose, limit: isRestDate ? 0 : limit, isBurnRestDate: isRestDate };
}
