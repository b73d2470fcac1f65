import { z } from 'zod';

import { instantSchema } from './common';

export const productIdSchema = z.enum(['weekly', 'yearly']);

export const entitlementSchema = z.object({
  active: z.boolean(),
  productId: productIdSchema,
  isTrial: z.boolean(),
  expiresAt: instantSchema,
});

/** Proof of a purchase: Apple's signed transaction or Google's purchase token. */
export const receiptSchema = z.object({
  store: z.enum(['apple', 'google']),
  payload: z.string().min(1).max(20_000),
});

/** `entitlement` is null for an account that has never subscribed. */
export const entitlementResponseSchema = z.object({ entitlement: entitlementSchema.nullable() });

export type ProductId = z.infer<typeof productIdSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Receipt = z.infer<typeof receiptSchema>;
export type EntitlementResponse = z.infer<typeof entitlementResponseSchema>;
