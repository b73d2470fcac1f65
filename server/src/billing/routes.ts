import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { entitlementResponseSchema, receiptSchema } from '../../../src/schemas/billing';
import { claimReceipt, getCurrentEntitlement, MIN_REFRESH_INTERVAL_MS } from './entitlements';
import type { ReceiptVerifier } from './ReceiptVerifier';

export const billingRoutes: FastifyPluginAsyncZod<{ receiptVerifier: ReceiptVerifier }> = async (
  server,
  { receiptVerifier },
) => {
  const dependencies = { database: server.database, clock: server.clock, receiptVerifier };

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
    async ({ userId, body, log }) => ({
      entitlement: await claimReceipt({ ...dependencies, log }, userId, body),
    }),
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
