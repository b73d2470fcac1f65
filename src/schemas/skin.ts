import { z } from 'zod';

import { idSchema, instantSchema } from './common';

export const fitzpatrickSchema = z.literal([1, 2, 3, 4, 5, 6]);
export const undertoneSchema = z.enum(['cool', 'neutral', 'warm']);
export const tanLevelSchema = z.int().min(0).max(10);

/** Redness (0 none, 3 severe) or evenness (0 patchy, 3 even). */
export const skinScoreSchema = z.int().min(0).max(3);

/** The `code` of a 403 response from a photo route. */
export const photoRefusalSchema = z.enum([
  'photo_too_dark',
  'photo_clipped',
  'photo_tinted',
  'photo_greyscale',
  'photo_blurred',
  'multiple_faces',
  'eyes_not_visible',
]);

export const skinAnalysisSchema = z.object({
  fitzpatrick: fitzpatrickSchema,
  undertone: undertoneSchema,
  tanLevel: tanLevelSchema,
});

export const skinProfileSchema = skinAnalysisSchema.extend({
  id: idSchema,
  /** Null when the user picked a swatch. */
  aiFitzpatrick: fitzpatrickSchema.nullable(),
  photoId: idSchema.nullable(),
  createdAt: instantSchema,
});

export type Fitzpatrick = z.infer<typeof fitzpatrickSchema>;
export type Undertone = z.infer<typeof undertoneSchema>;
export type PhotoRefusal = z.infer<typeof photoRefusalSchema>;
export type SkinAnalysis = z.infer<typeof skinAnalysisSchema>;
export type SkinProfile = z.infer<typeof skinProfileSchema>;
