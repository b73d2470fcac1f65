import type { DayLimits } from '../../schemas/activeSession';
import { isBurnRestDate } from '../checkIn/skinReports';
import { calculateDailyDose, type DailyDoseInput } from '../dose/dailyDose';

export function calculateDayLimits(input: DailyDoseInput): DayLimits {
  const { countedDose, limit } = calculateDailyDose(input);
  return {
    otherDose: countedDose,
    limit,
    isBurnRestDate: isBurnRestDate(input.skinReports, input.date),
  };
}
