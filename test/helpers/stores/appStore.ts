import { randomInt, type KeyObject } from 'node:crypto';

import Fastify from 'fastify';
import { jwtVerify } from 'jose';

import type { ServerClock } from '../../../server/src/ServerClock';
import { DAY_MS } from '../../../src/engine/time';
import { STORE_PRODUCT_IDS } from '../../../src/schemas/billing';
import type { CertificateChain } from './certificateChain';

export const BUNDLE_ID = 'app.sunpace';
export const ISSUER_ID = '57246542-96fe-1a63-e053-0824d011072a';

/** The App Store Server API's `status` values. */
export const APPLE_STATUS = { active: 1, expired: 2, billingRetry: 3, gracePeriod: 4, revoked: 5 };

interface Subscription {
  status: number;
  transaction: Record<string, unknown>;
  renewalInfo: Record<string, unknown>;
}

interface AppStoreOptions {
  environment: 'Production' | 'Sandbox';
  chain: CertificateChain;
  apiPublicKey: KeyObject;
  clock: ServerClock;
}

/** A loopback stand-in for "Get All Subscription Statuses" of the App Store Server API. */
export async function startAppStore({ environment, chain, apiPublicKey, clock }: AppStoreOptions) {
  const subscriptions = new Map<string, Subscription>();
  const state = { isAvailable: true, requestCount: 0 };
  const signFields = (fields: object) =>
    chain.signPayload({ environment, signedDate: clock.getTime(), ...fields });

  const server = Fastify();
  server.get<{ Params: { id: string } }>('/inApps/v1/subscriptions/:id', async (request, reply) => {
    state.requestCount += 1;
    if (!state.isAvailable) return reply.code(500).send({ errorCode: 5000001 });
    const { payload } = await jwtVerify(
      request.headers.authorization!.replace('Bearer ', ''),
      apiPublicKey,
      { issuer: ISSUER_ID, audience: 'appstoreconnect-v1' },
    );
    if (payload.bid !== BUNDLE_ID) return reply.code(401).send();

    const subscription = subscriptions.get(request.params.id);
    if (!subscription) return reply.code(404).send({ errorCode: 4040010 });
    const lastTransaction = {
      originalTransactionId: request.params.id,
      status: subscription.status,
      signedTransactionInfo: await signFields(subscription.transaction),
      signedRenewalInfo: await signFields(subscription.renewalInfo),
    };
    const data = [{ subscriptionGroupIdentifier: '21000001', lastTransactions: [lastTransaction] }];
    return { environment, bundleId: BUNDLE_ID, data };
  });

  /** Sells a week's subscription. Changes to the returned `subscription` show in the API. */
  async function createPurchase(fields: Record<string, unknown> = {}) {
    const originalTransactionId = String(randomInt(1e12, 1e13));
    const subscription: Subscription = {
      status: APPLE_STATUS.active,
      transaction: {
        originalTransactionId,
        transactionId: originalTransactionId,
        bundleId: BUNDLE_ID,
        productId: STORE_PRODUCT_IDS.weekly,
        type: 'Auto-Renewable Subscription',
        purchaseDate: clock.getTime(),
        expiresDate: clock.getTime() + 7 * DAY_MS,
        ...fields,
      },
      renewalInfo: { originalTransactionId, autoRenewStatus: 1 },
    };
    subscriptions.set(originalTransactionId, subscription);
    const payload = await signFields(subscription.transaction);
    return { subscription, receipt: { store: 'apple' as const, payload } };
  }

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { url, state, createPurchase, close: () => server.close() };
}
