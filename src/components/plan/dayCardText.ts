import { roundHalfUp } from '../../engine/rounding';
import type { DayForecast, PlanDay } from '../../schemas/plan';
import type { Formatter } from '../format/createFormatter';
import {
  DOSE_LIMIT_WARNING,
  explainPlanDay,
  formatPlanWindow,
  needsDoseLimitWarning,
} from './planDayText';
import { listSessionFigures } from './SessionFigures';

/** The window, or what the day has instead of one. */
export function getDayHeadline(day: PlanDay, formatter: Formatter): string {
  return formatPlanWindow(day, formatter) ?? (day.status === 'done' ? 'Session done' : 'Rest day');
}

/** The peak, whether it is a forecast or an estimate, and the cloud's effect on it. */
export function describeDaySky(day: PlanDay, dayForecast: DayForecast): string {
  if (day.dataSource === 'estimate') return `Clear-sky estimate: peak\u00A0UV\u00A0${day.peakUv}`;
  const clearSkyPeakUv = roundHalfUp(Math.max(...dayForecast.clearSkyUv));
  const cloudText =
    clearSkyPeakUv > day.peakUv ? `, or\u00A0${clearSkyPeakUv}\u00A0without\u00A0cloud` : '';
  return `Forecast: peak UV\u00A0${day.peakUv}${cloudText}`;
}

/** All that a day's card shows below its title, for a screen reader. */
export function describeDayCard(day: PlanDay, dayForecast: DayForecast, formatter: Formatter) {
  const figures = day.frontMin > 0 ? listSessionFigures(day) : [];
  const facts = [
    getDayHeadline(day, formatter),
    ...figures.map(({ label, value }) => `${label} ${value}`),
    describeDaySky(day, dayForecast),
  ];
  const warnings = needsDoseLimitWarning(day)
    ? [`${DOSE_LIMIT_WARNING.title}.`, DOSE_LIMIT_WARNING.message]
    : [];
  return [`${facts.join(', ')}.`, ...warnings, ...explainPlanDay(day, formatter)].join(' ');
}
