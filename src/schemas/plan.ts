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
});

/** The forecast that each date of a plan was last computed from. `id` is the plan's id. */
export const planForecastSchema = z.object({
  id: idSchema,
  days: z
    .array(
      z.object({
        date: localDateSchema,
        /** The window of this date starts no earlier than this instant. */
        computedAt: instantSchema,
        hours: z.array(forecastHourSchema).max(26),
      }),
    )
    .max(7),
});

/** "Rest today", chosen by the user. */
export const restDaySchema = z.object({
  id: idSchema,
  planId: idSchema,
  date: localDateSchema,
  createdAt: instantSchema,
});

export const planDaySchema = z.object({
  id: z.string().max(120),
  planId: idSchema,
  dayIndex: z.int().min(0).max(6),
  date: localDateSchema,
  windowStart: localTimeSchema.nullable(),
  windowEnd: localTimeSchema.nullable(),
  frontMin: z.int().min(0).max(30),
  backMin: z.int().min(0).max(30),
  spf: z.literal([15, 30, 50]),
  intensity: z.enum(['low', 'medium', 'high', 'rest']),
  status: z.enum(['pending', 'done', 'skipped', 'rest']),
  adjustedAt: instantSchema.nullable(),
  baseMinutes: z.int().min(0).max(30),
  exposurePercent: z.number().min(0).max(100),
  windowUv: z.number().min(0),
  peakUv: z.number().min(0),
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
export type RestDay = z.infer<typeof restDaySchema>;
export type PlanDay = z.infer<typeof planDaySchema>;
export type CreatePlanRequest = z.input<typeof createPlanRequestSchema>;
export type CreatePlanResponse = z.infer<typeof createPlanResponseSchema>;
