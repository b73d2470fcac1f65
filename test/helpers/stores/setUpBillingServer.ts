import type { FastifyPluginAsync } from 'fastify';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { z } from 'zod';

import { billingConfigShape } from '../../../server/src/billing/config';
import { createStoreReceiptVerifier } from '../../../server/src/billing/createStoreReceiptVerifier';
import type { Receipt } from '../../../src/schemas/billing';
import { createTestServer, type TestServer } from '../createTestServer';
import { startStores } from './startStores';

const paidRoute: FastifyPluginAsync = async (server) => {
  server.get('/paid', { onRequest: server.requireEntitlement }, async () => ({}));
};

/** Runs the API with its production verifier against the store stand-ins, for one test file. */
export function setUpBillingServer() {
  let api: TestServer;
  let stores: Awaited<ReturnType<typeof startStores>>;
  const clock = {
    getTime: () => api.clock.getTime(),
    advanceTime: (durationMs: number) => api.clock.advanceTime(durationMs),
  };

  beforeAll(async () => {
    stores = await startStores(clock);
    const config = z.object(billingConfigShape).parse(stores.environment);
    api = await createTestServer({
      receiptVerifier: createStoreReceiptVerifier(config, clock),
      plugins: [paidRoute],
      log: { level: 'silent' },
    });
  });
  beforeEach(() => {
    stores.appStore.state.isAvailable = true;
    Object.assign(stores.googlePlay.state, { isAvailable: true, canAcknowledge: true });
  });
  afterAll(() => Promise.all([api.close(), stores.close()]));

  /** Signs in a new user who has never subscribed. */
  async function createAccount() {
    const { userId, headers } = await api.signIn({ entitlement: 'none' });
    async function sendRequest(method: 'GET' | 'POST' | 'DELETE', url: string, payload?: object) {
      const response = await api.server.inject({ method, url, headers, payload });
      return { statusCode: response.statusCode, ...(response.body && response.json()) };
    }
    return {
      userId,
      verifyReceipt: (receipt: Receipt) => sendRequest('POST', '/billing/verify', receipt),
      getEntitlement: async () => (await sendRequest('GET', '/billing/entitlement')).entitlement,
      getPaidRouteStatus: async () => (await sendRequest('GET', '/paid')).statusCode,
      deleteAccount: () => sendRequest('DELETE', '/account'),
    };
  }

  return { clock, createAccount, getStores: () => stores, getApi: () => api };
}
