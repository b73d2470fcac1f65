import type { DayForecast } from '../../schemas/plan';
import { addDaysToDate, HOUR_MS, MINUTE_MS } from '../time';
import type { UvCurve } from '../uvCurve';
import { getDayEndTime } from './dayForecast';

/** Clocks change before dawn, so the offset at the end of a date is that of its daylight. */
export function getDaytimeUtcOffset(day: DayForecast): number {
  return (Date.parse(addDaysToDate(day.date, 1)) - getDayEndTime(day)) / MINUTE_MS;
}

/** The hourly UV that a date was planned on, from local midnight. It has no temperatures. */
export function getPlanDayCurve(day: DayForecast): UvCurve {
  const utcOffsetMinutes = getDaytimeUtcOffset(day);
  const createPoint = (uv: number, hourIndex: number) => ({
    timeMs: Date.parse(day.startsAt) + hourIndex * HOUR_MS,
    utcOffsetMinutes,
    uv,
    clearSkyUv: day.clearSkyUv[hourIndex] ?? uv,
    tempC: NaN,
    dataSource: day.dataSource,
  });
  const [firstPoint = createPoint(0, 0), ...otherPoints] = day.uv.map(createPoint);
  return [firstPoint, ...otherPoints];
}
