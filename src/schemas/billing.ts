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

/** The subscription ids to create in App Store Connect and the Play Console. */
export const STORE_PRODUCT_IDS: Record<ProductId, string> = {
  weekly: 'app.sunpace.weekly',
  yearly: 'app.sunpace.yearly',
};

export function findProductId(storeProductId: string | undefined): ProductId | undefined {
  return productIdSchema.options.find((id) => STORE_PRODUCT_IDS[id] === storeProductId);
}
