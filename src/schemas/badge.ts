import { z } from 'zod';

import { idSchema, instantSchema, localDateSchema } from './common';

export const badgeCodeSchema = z.enum([
  'first_session',
  'first_plan',
  'early_bird',
  'spf_hero',
  'streak_7',
  'target_shade',
  'plan_3_done',
  'plan_5_done',
  'plan_7_done',
  'minutes_60',
  'minutes_300',
  'check_ins_5',
]);

/** Two phones can each store an unlock of one code; the earliest counts. */
export const badgeUnlockSchema = z.object({
  id: idSchema,
  code: badgeCodeSchema,
  date: localDateSchema,
  unlockedAt: instantSchema,
});

export type BadgeCode = z.infer<typeof badgeCodeSchema>;
export type BadgeUnlock = z.infer<typeof badgeUnlockSchema>;
