import { z } from 'zod';

import { citySchema, instantSchema, localDateSchema, utcOffsetMinutesSchema } from './common';

/** The values at the instant `time`, which is a whole hour of local time. */
export const forecastHourSchema = z.object({
  time: instantSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  uv: z.number().min(0),
  clearSkyUv: z.number().min(0),
  tempC: z.number(),
  dataSource: z.enum(['forecast', 'estimate']),
});

/** A date's sunset follows its sunrise, even past midnight. Both are null in polar day and night. */
export const sunTimesSchema = z.object({
  date: localDateSchema,
  sunrise: instantSchema.nullable(),
  sunset: instantSchema.nullable(),
  polarState: z.enum(['day', 'night']).nullable(),
});

export const forecastSchema = citySchema.extend({
  timeZone: z.string().max(100),
  fetchedAt: instantSchema,
  sunrise: instantSchema.nullable(),
  sunset: instantSchema.nullable(),
  /** 15 local days from local midnight of the day of `fetchedAt`, in time order. */
  hours: z.array(forecastHourSchema).min(2).max(400),
  sunTimes: z.array(sunTimesSchema).min(1).max(17),
  /** The city that `label` names. Plans and logs store it instead of a GPS position. */
  nearestCity: citySchema.optional(),
  /** The model run behind the hours whose `dataSource` is "forecast"; absent when there are none. */
  modelRun: z.object({ runTime: instantSchema, isSynthetic: z.boolean() }).optional(),
});

export type ForecastHour = z.infer<typeof forecastHourSchema>;
export type SunTimes = z.infer<typeof sunTimesSchema>;
export type Forecast = z.infer<typeof forecastSchema>;
