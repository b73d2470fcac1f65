import { z } from 'zod';

import { citySchema, idSchema, instantSchema, localDateSchema, localTimeSchema } from './common';
import { forecastHourSchema, forecastSchema } from './forecast';
import { fitzpatrickSchema, tanLevelSchema } from './skin';

export const planLengthSchema = z.literal([3, 5, 7]);
export const targetShadeSchema = z.int().min(1).max(10);

/** The fields of a skin profile that the plan rules read. */
export const planProfileSchema = z.object({
  fitzpatrick: fitzpatrickSchema,
  tanLevel: tanLevelSchema,
});

export const planSchema = z.object({
  id: idSchema,
  profileId: idSchema,
  /** The profile's values when the plan was created. */
  profile: planProfileSchema,
  destination: citySchema,
  startDate: localDateSchema,
  days: planLengthSchema,
  targetShade: targetShadeSchema,
  prefersAfternoon: z.boolean(),
  status: z.enum(['active', 'completed', 'abandoned']),
  createdAt: instantSchema,
  /** When the user replaced it. Absent if a plan from another phone replaced it during sync. */
  replacedAt: instantSchema.optional(),
});

const spfSchema = z.literal([15, 30, 50]);
const minutesSchema = z.int().min(0).max(30);
const dataSourceSchema = forecastHourSchema.shape.dataSource;
const forecastRestReasonSchema = z.enum(['tooWeak', 'tooStrong', 'noWindowLeft']);
const hourlyValuesSchema = z.array(z.number().min(0)).max(25);

export const restReasonSchema = z.enum([...forecastRestReasonSchema.options, 'burn', 'chosen']);

export const adjustmentReasonSchema = z.enum([
  'rednessHold',
  'burnReduction',
  'recoveryRamp',
  'unevenTone',
  'targetReached',
  'shortenedToFit',
  'missedDay',
  'earlierRestDay',
  'doseLimited',
  'newerForecast',
]);

const planWindowSchema = z.object({
  start: localTimeSchema,
  end: localTimeSchema,
  startsAt: instantSchema,
  minutes: z.int().min(0),
  /** The highest UV in the window, rounded. */
  uv: z.int().min(0),
});

const dayForecastSchema = z.object({
  date: localDateSchema,
  /** The first instant of the local date. `uv` and `clearSkyUv` hold one value an hour from it. */
  startsAt: instantSchema,
  uv: hourlyValuesSchema,
  clearSkyUv: hourlyValuesSchema,
  peakUv: z.int().min(0),
  dataSource: dataSourceSchema,
  /** Exactly one of `window` and `restReason` is null. */
  window: planWindowSchema.nullable(),
  restReason: forecastRestReasonSchema.nullable(),
  /** What a newer forecast last replaced. */
  previous: z
    .object({
      replacedAt: instantSchema,
      window: planWindowSchema.nullable(),
      peakUv: z.int().min(0),
    })
    .optional(),
});

/** The window and UV of each date of a plan. `id` is the plan's id. */
export const planForecastSchema = z.object({
  id: idSchema,
  /** `fetchedAt` of the last forecast that changed this record. */
  fetchedAt: instantSchema,
  days: z.array(dayForecastSchema).min(1).max(7),
});

/** "Rest today", chosen by the user. */
export const restDaySchema = z.object({
  id: idSchema,
  planId: idSchema,
  date: localDateSchema,
  createdAt: instantSchema,
});

/** The fields of a plan day that depend on the forecast. */
const daySessionSchema = z.object({
  /** Local times at the destination; null on a rest day. */
  windowStart: localTimeSchema.nullable(),
  windowEnd: localTimeSchema.nullable(),
  frontMin: minutesSchema,
  backMin: minutesSchema,
  spf: spfSchema,
  windowUv: z.number().min(0),
  peakUv: z.number().min(0),
});

export const planDaySchema = daySessionSchema.extend({
  id: z.string().max(120),
  planId: idSchema,
  dayIndex: z.int().min(0).max(6),
  date: localDateSchema,
  intensity: z.enum(['low', 'medium', 'high', 'rest']),
  status: z.enum(['pending', 'done', 'skipped', 'rest']),
  adjustedAt: instantSchema.nullable(),
  /** 0 on a rest day, unless a burn during this plan cancelled the day's session. */
  baseMinutes: minutesSchema,
  exposurePercent: z.number().min(0).max(100),
  windowStartsAt: instantSchema.nullable().default(null),
  windowEndsAt: instantSchema.nullable().default(null),
  dataSource: dataSourceSchema.default('estimate'),
  restReason: restReasonSchema.nullable().default(null),
  adjustmentReasons: z.array(adjustmentReasonSchema).max(10).default([]),
  /** The day under the forecast that a newer one replaced. */
  beforeForecastChange: daySessionSchema.nullable().default(null),
});

export const createPlanRequestSchema = z.object({
  planId: idSchema,
  profile: planProfileSchema,
  forecast: forecastSchema,
  startDate: localDateSchema,
  days: planLengthSchema,
  targetShade: targetShadeSchema,
  prefersAfternoon: z.boolean().default(false),
});

export const createPlanResponseSchema = z.object({ planDays: z.array(planDaySchema) });

export type PlanLength = z.infer<typeof planLengthSchema>;
export type PlanProfile = z.infer<typeof planProfileSchema>;
export type Plan = z.infer<typeof planSchema>;
export type PlanForecast = z.infer<typeof planForecastSchema>;
export type DayForecast = z.infer<typeof dayForecastSchema>;
export type PlanWindow = z.infer<typeof planWindowSchema>;
export type RestReason = z.infer<typeof restReasonSchema>;
export type AdjustmentReason = z.infer<typeof adjustmentReasonSchema>;
export type RestDay = z.infer<typeof restDaySchema>;
export type PlanDay = z.infer<typeof planDaySchema>;
export type CreatePlanRequest = z.input<typeof createPlanRequestSchema>;
export type CreatePlanResponse = z.infer<typeof createPlanResponseSchema>;
