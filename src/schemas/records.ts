import { z } from 'zod';

import { badgeUnlockSchema } from './badge';
import { checkInSchema, skinReportSchema } from './checkIn';
import { idSchema } from './common';
import { planForecastSchema, planSchema, restDaySchema } from './plan';
import { exposureLogSchema, sessionLogSchema } from './session';
import { accountSettingsSchema } from './settings';
import { skinProfileSchema } from './skin';

/** A change that would reject a stored record needs a migration; see docs/sync.md. */
export const recordSchemas = {
  settings: accountSettingsSchema,
  skinProfile: skinProfileSchema,
  plan: planSchema,
  planForecast: planForecastSchema,
  restDay: restDaySchema,
  checkIn: checkInSchema,
  skinReport: skinReportSchema,
  sessionLog: sessionLogSchema,
  exposureLog: exposureLogSchema,
  badgeUnlock: badgeUnlockSchema,
};

export type RecordType = keyof typeof recordSchemas;
export type RecordValue<Type extends RecordType = RecordType> = z.output<
  (typeof recordSchemas)[Type]
>;

export const RECORD_TYPES = Object.keys(recordSchemas) as RecordType[];

export function isRecordType(type: string): type is RecordType {
  return (RECORD_TYPES as string[]).includes(type);
}

/** The ordinal of a record that a visitor made before signing in. */
export const GUEST_ORDINAL = 0;

const counterSchema = z.int32().min(0);

/** A record as it is stored and synced. This envelope is the same in every format version. */
export const storedRecordSchema = z.object({
  type: z.string().regex(/^\w{1,40}$/, 'expected 1 to 40 word characters'),
  id: idSchema,
  formatVersion: counterSchema.min(1),
  /** A Lamport timestamp: one more than the highest of this type that the creating phone knew. */
  ordinal: counterSchema,
  /** Every field but `id`. Null is a tombstone. */
  fields: z.record(z.string(), z.unknown()).nullable(),
  /** The edit count of each field that has changed since creation. */
  revisions: z.record(z.string(), counterSchema).optional(),
});

export type StoredRecord = z.infer<typeof storedRecordSchema>;
export type RecordFields = NonNullable<StoredRecord['fields']>;
