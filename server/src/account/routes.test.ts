import { afterEach, beforeEach, expect, it } from 'vitest';

import { createEmail, createSignInClient } from '../../../test/helpers/createSignInClient';
import { createTestServer, type TestServer } from '../../../test/helpers/createTestServer';
import { dumpDatabase } from '../../../test/helpers/dumpDatabase';

const RECORD = { type: 'settings', id: 'settings', formatVersion: 1, ordinal: 1, fields: {} };
let api: TestServer;

beforeEach(async () => {
  api = await createTestServer();
});
afterEach(() => api.close());

/** A subscriber with a synced record, a counted receipt request and an unused sign-in code. */
async function createAccount(email = createEmail()) {
  const account = await api.signIn({ email });
  const { headers } = account;
  await api.server.inject({ method: 'PUT', url: '/sync', headers, payload: { records: [RECORD] } });
  const receipt = { store: 'apple', payload: 'invalid' };
  await api.server.inject({ method: 'POST', url: '/billing/verify', headers, payload: receipt });
  await createSignInClient(api, '198.51.100.1').requestCode(email);
  return account;
}

const deleteAccount = (headers: Record<string, string>) =>
  api.server.inject({ method: 'DELETE', url: '/account', headers });

it("leaves only the client IP's request count and the token's digest, linked to no user", async () => {
  const { headers } = await createAccount();
  expect(Object.keys(await dumpDatabase(api.database))).toEqual(
    expect.arrayContaining(['purchases', 'sign_in_codes', 'sync_records', 'tokens']),
  );

  const response = await deleteAccount(headers);

  expect(response.statusCode).toBe(204);
  expect(await dumpDatabase(api.database)).toEqual({
    rate_limit_windows: [expect.anything()],
    tokens: [{ token_hash: expect.any(String), user_id: null, expires_at: expect.any(Date) }],
  });
});

it("keeps another user's rows", async () => {
  await createAccount();
  const { rate_limit_windows, tokens, ...expectedRows } = await dumpDatabase(api.database);

  await deleteAccount((await createAccount()).headers);

  expect(await dumpDatabase(api.database)).toMatchObject({
    ...expectedRows,
    tokens: expect.arrayContaining(tokens),
  });
});

it("revokes the tokens of the user's other phones", async () => {
  const email = createEmail();
  const { headers } = await api.signIn({ email });

  await deleteAccount((await createAccount(email)).headers);

  const response = await api.server.inject({ url: '/sync', headers });
  expect([response.statusCode, response.json().code]).toEqual([401, 'account_deleted']);
});

it('gives the address an empty account at its next sign-in', async () => {
  const email = createEmail();
  await deleteAccount((await createAccount(email)).headers);

  const { headers } = await api.signIn({ email });

  expect((await api.server.inject({ url: '/sync', headers })).json().records).toEqual([]);
});
