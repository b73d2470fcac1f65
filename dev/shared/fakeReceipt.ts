import { z } from 'zod';

import { DAY_MS } from '../../src/engine/time';
import { productIdSchema, type ProductId, type Receipt } from '../../src/schemas/billing';

export const FAKE_TRIAL_DAYS = 7;

const PERIOD_DAYS: Record<ProductId, number> = { weekly: 7, yearly: 365 };
const PAYLOAD_PREFIX = 'fake-receipt:';

const fakePurchaseSchema = z.object({
  purchaseId: z.string(),
  /** Increases with each change to the purchase, even when the dev clock is set back. */
  revision: z.number(),
  state: z.enum(['trial', 'active', 'expired']),
  productId: productIdSchema,
  purchaserId: z.string().nullable(),
  issuedAtMs: z.number(),
});

export type FakePurchase = z.infer<typeof fakePurchaseSchema>;

/** Uses Math.random because Hermes has no global `crypto`. */
export function createFakePurchaseId(): string {
  return `fake-${Date.now()}-${Math.random().toString(36).slice(2)}`;
}

/** A fake subscription lasts one period and does not renew. */
export function getFakeExpiryMs({ state, productId, issuedAtMs }: FakePurchase): number {
  const remainingDays = { trial: FAKE_TRIAL_DAYS, active: PERIOD_DAYS[productId], expired: -1 };
  return issuedAtMs + remainingDays[state] * DAY_MS;
}

export function encodeFakeReceipt(purchase: FakePurchase): Receipt {
  return { store: 'apple', payload: PAYLOAD_PREFIX + JSON.stringify(purchase) };
}

/** Null when `receipt` did not come from `encodeFakeReceipt`. */
export function decodeFakeReceipt({ payload }: Receipt): FakePurchase | null {
  if (!payload.startsWith(PAYLOAD_PREFIX)) return null;
  try {
    return fakePurchaseSchema.parse(JSON.parse(payload.slice(PAYLOAD_PREFIX.length)));
  } catch {
    return null;
  }
}
