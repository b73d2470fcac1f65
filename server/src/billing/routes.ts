import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { HOUR_MS } from '../../../src/engine/time';
import { entitlementResponseSchema, receiptSchema } from '../../../src/schemas/billing';
import type { AuthContext } from '../auth/AuthContext';
import { consumeRateLimits, type RateLimit } from '../auth/rateLimits';
import { claimReceipt, getCurrentEntitlement, MIN_REFRESH_INTERVAL_MS } from './entitlements';
import type { ReceiptVerifier } from './ReceiptVerifier';

/** Each receipt costs a store request, and all users share the stores' quotas. */
const RECEIPT_LIMITS_PER_USER: RateLimit[] = [
  { name: 'user-receipts', maxRequestCount: 100, windowMs: HOUR_MS },
];

interface BillingRouteOptions {
  context: AuthContext;
  receiptVerifier: ReceiptVerifier;
}

export const billingRoutes: FastifyPluginAsyncZod<BillingRouteOptions> = async (
  server,
  { context, receiptVerifier },
) => {
  const dependencies = { database: context.database, clock: context.clock, receiptVerifier };

  server.post(
    '/billing/verify',
    {
      onRequest: server.requireUser,
      schema: {
        summary: 'Verify a purchase with its store and record it for the account',
        body: receiptSchema,
        response: { 200: entitlementResponseSchema },
      },
    },
    async ({ userId, body, log }) => {
      await consumeRateLimits(context, RECEIPT_LIMITS_PER_USER, userId);
      return { entitlement: await claimReceipt({ ...dependencies, log }, userId, body) };
    },
  );

  server.get(
    '/billing/entitlement',
    {
      onRequest: server.requireUser,
      schema: {
        summary: "Get the account's entitlement, verified again with the store",
        response: { 200: entitlementResponseSchema },
      },
    },
    async ({ userId, log }) => ({
      entitlement: await getCurrentEntitlement(
        { ...dependencies, log },
        userId,
        MIN_REFRESH_INTERVAL_MS,
      ),
    }),
  );
};
