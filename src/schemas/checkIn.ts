import { z } from 'zod';

import { idSchema, instantSchema, localDateSchema } from './common';
import { planDaySchema, planProfileSchema, targetShadeSchema } from './plan';
import { skinScoreSchema, tanLevelSchema } from './skin';

const skinScoresSchema = z.object({
  redness: skinScoreSchema,
  evenness: skinScoreSchema,
  tanLevel: tanLevelSchema,
  /**
   * The photo's own redness and tan, unrounded. The app stores them and sends them back, so that
   * changes of less than a level a day add up. A baseline photo has no `tanIndex`.
   */
  rednessIndex: z.number().min(-1).max(3).optional(),
  tanIndex: z.number().min(-1).max(10).optional(),
});

export const checkInSchema = skinScoresSchema.extend({
  id: idSchema,
  planId: idSchema,
  date: localDateSchema,
  /** Null once the user has deleted the photo alone. */
  photoId: idSchema.nullable(),
  createdAt: instantSchema,
});

/**
 * The state of the skin on a date, which adjusts plans and session limits. It is separate from the
 * check-in because "I'm burned" has no check-in and adjustments outlive a deleted one.
 */
export const skinReportSchema = z.object({
  id: idSchema,
  planId: idSchema.nullable(),
  date: localDateSchema,
  redness: skinScoreSchema,
  evenness: skinScoreSchema.nullable(),
  tanLevel: tanLevelSchema.nullable(),
  createdAt: instantSchema,
});

export const checkInContextSchema = z.object({
  date: localDateSchema,
  profile: planProfileSchema,
  targetShade: targetShadeSchema,
  planDays: z.array(planDaySchema).min(1).max(7),
  previousCheckIns: z.array(skinScoresSchema.extend({ date: localDateSchema })).max(50),
  reportedRedness: skinScoreSchema.optional(),
  /** The scores of the comparison photo, to which measured changes are added. */
  previousPhotoRedness: skinScoreSchema.optional(),
  previousPhotoTanLevel: tanLevelSchema.optional(),
});

export const checkInResultSchema = skinScoresSchema.extend({ planDays: z.array(planDaySchema) });

export type SkinScores = z.infer<typeof skinScoresSchema>;
export type CheckIn = z.infer<typeof checkInSchema>;
export type SkinReport = z.infer<typeof skinReportSchema>;
export type CheckInContext = z.infer<typeof checkInContextSchema>;
export type CheckInResult = z.infer<typeof checkInResultSchema>;
