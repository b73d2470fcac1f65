import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import type { ReceiptVerifier } from './ReceiptVerifier';

export const billingRoutes: FastifyPluginAsyncZod<{
  receiptVerifier: ReceiptVerifier;
}> = async () => {};
