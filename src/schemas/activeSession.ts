import { z } from 'zod';

import { idSchema, instantSchema, localDateSchema } from './common';
import { forecastHourSchema } from './forecast';
import { fitzpatrickSchema } from './skin';

/** What the rest of the day's records allow a session. Doses are in J/m². */
const dayLimitsSchema = z.object({
  /** The day's counted dose without this session. */
  otherDose: z.number().min(0),
  limit: z.number().min(0),
  isBurnRestDate: z.boolean(),
});

const sessionActionSchema = z.enum([
  'confirmSunscreen',
  'pause',
  'swim',
  'reapply',
  'stop',
  'finish',
  'dismissReapply',
]);

const sessionEventSchema = z.discriminatedUnion('type', [
  z.object({ type: sessionActionSchema, time: instantSchema }),
  z.object({ type: z.enum(['resume', 'clockChange']), time: instantSchema }),
  z.object({ type: z.literal('updateLimits'), time: instantSchema, dayLimits: dayLimitsSchema }),
]);

/**
 * The inputs frozen at the start of a session and the events since. Instants are in session time,
 * which never decreases: the phone's clock plus `clockOffsetMs`.
 */
export const activeSessionSchema = z.object({
  id: idSchema,
  planDayId: z.string().max(120).nullable(),
  date: localDateSchema,
  startedAt: instantSchema,
  /** Sunset, or local midnight if that comes first. */
  sunsetAt: instantSchema,
  fitzpatrick: fitzpatrickSchema,
  plannedFrontMinutes: z.int().min(0).max(30),
  plannedBackMinutes: z.int().min(0).max(30),
  /** The base that the planned minutes were calculated from. */
  baseMinutes: z.int().min(1).max(30),
  spf: z.literal([15, 30, 50]),
  /** The forecast hours around the interval from `startedAt` to `sunsetAt`. */
  hours: z.array(forecastHourSchema).min(1).max(100),
  dayLimits: dayLimitsSchema,
  isFirstOfDay: z.boolean(),
  /** The start of an earlier session, whose reapply interval this one continues. */
  reapplyStartedAt: instantSchema.optional(),
  /** In time order. */
  events: z.array(sessionEventSchema),
  /** The latest session time observed. */
  lastObservedAt: instantSchema,
  /** The total by which the phone's clock has moved backwards. */
  clockOffsetMs: z.number().min(0),
});

/** The latest session on this phone. It outlives its end, because reapply alerts come from it. */
export const storedSessionSchema = z.object({
  session: activeSessionSchema,
  isLogSaved: z.boolean(),
  isSummarySeen: z.boolean(),
});

export type StoredSession = z.infer<typeof storedSessionSchema>;
export type DayLimits = z.infer<typeof dayLimitsSchema>;
export type SessionAction = z.infer<typeof sessionActionSchema>;
export type SessionEvent = z.infer<typeof sessionEventSchema>;
export type ActiveSession = z.infer<typeof activeSessionSchema>;
