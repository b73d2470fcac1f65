import { z } from 'zod';

import { idSchema, instantSchema, localDateSchema, utcOffsetMinutesSchema } from './common';

export const sessionLogSchema = z.object({
  id: idSchema,
  planDayId: z.string().max(120).nullable(),
  /** The local date at the start. It never changes with the phone's time zone. */
  date: localDateSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  startedAt: instantSchema,
  endedAt: instantSchema,
  frontSec: z.int().min(0),
  backSec: z.int().min(0),
  spfApplied: z.boolean(),
  reapplyCount: z.int().min(0),
  uvAtStart: z.number().min(0),
  /** False when the user stopped before cool-down. */
  completed: z.boolean(),
  /** True when at least 80 percent of the front plus back time that it started with ran. */
  isDone: z.boolean(),
  /** The dose in J/m² that counts toward the daily limit. */
  countedDose: z.number().min(0),
});

/** Time in the sun outside a session, logged by the user. */
export const exposureLogSchema = z.object({
  id: idSchema,
  date: localDateSchema,
  utcOffsetMinutes: utcOffsetMinutesSchema,
  startedAt: instantSchema,
  durationMinutes: z.int().min(1).max(720),
  countedDose: z.number().min(0),
});

export type SessionLog = z.infer<typeof sessionLogSchema>;
export type ExposureLog = z.infer<typeof exposureLogSchema>;
