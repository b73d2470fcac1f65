import { afterAll, beforeAll } from 'vitest';

import { createTestServer, type TestServer } from '../helpers/createTestServer';
import { createPhone } from './createPhone';

/** Runs one server for the calling test file. */
export function setUpSyncServer() {
  let testServer: TestServer;
  beforeAll(async () => {
    testServer = await createTestServer();
  });
  afterAll(() => testServer.close());

  /** Signs a new phone in to the account of `email`, or to a new one without a subscription. */
  async function createSignedInPhone(email?: string) {
    const signIn = await testServer.signIn({ email, entitlement: 'none' });
    const phone = await createPhone({ apiBaseUrl: testServer.url, signIn });
    return { ...phone, email: signIn.user.email!, userId: signIn.userId, headers: signIn.headers };
  }

  async function createPhonePair() {
    const phoneA = await createSignedInPhone();
    return [phoneA, await createSignedInPhone(phoneA.email)] as const;
  }

  return { getServer: () => testServer, createSignedInPhone, createPhonePair };
}
