import type { Fitzpatrick } from '../../schemas/skin';
import { requiresShade } from '../baseMinutes';
import { addLocallyDatedReports, BURN_REDNESS, isBurnRestDate } from '../checkIn/skinReports';
import { calculateDailyDose, type DoseRecords } from '../dose/dailyDose';
import type { CurrentConditions } from './currentConditions';

export type SkinWarning = 'burnRest' | 'shade' | 'dailyLimit';

/** The verdict is about the sun alone. This is the reason for one user to stay out of it, if any. */
export function getSkinWarning(
  { date, utcOffsetMinutes, clearSkyUv, daylightEndMs }: CurrentConditions,
  doseRecords: DoseRecords,
  fitzpatrick: Fitzpatrick | undefined,
): SkinWarning | null {
  const burnReports = doseRecords.skinReports.filter(({ redness }) => redness >= BURN_REDNESS);
  if (isBurnRestDate(addLocallyDatedReports(burnReports, utcOffsetMinutes), date))
    return 'burnRest';
  if (fitzpatrick === undefined) return null;
  if (requiresShade(fitzpatrick, clearSkyUv)) return 'shade';
  if (daylightEndMs === null) return null;
  const { countedDose, limit } = calculateDailyDose({ ...doseRecords, date, fitzpatrick });
  return countedDose >= limit ? 'dailyLimit' : null;
}
