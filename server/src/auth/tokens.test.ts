import { afterAll, beforeAll, expect, it } from 'vitest';

import { DAY_MS } from '../../../src/engine/time';
import { createEmail } from '../../../test/helpers/createSignInClient';
import { createTestServer, type TestServer } from '../../../test/helpers/createTestServer';
import { dumpDatabase } from '../../../test/helpers/dumpDatabase';

let api: TestServer;

beforeAll(async () => {
  api = await createTestServer();
});
afterAll(() => api.close());

const getAccount = (headers: Record<string, string>) =>
  api.server.inject({ url: '/account', headers });

it('stores no token in clear text', async () => {
  const { token } = await api.signIn();
  expect(JSON.stringify(await dumpDatabase(api.database))).not.toContain(token);
});

it.each(['', 'Bearer', 'Bearer unknown', 'Basic YW5hOg=='])(
  'answers 401 to the Authorization header %j',
  async (authorization) => {
    const response = await getAccount({ authorization });
    expect([response.statusCode, response.json().code]).toEqual([401, 'unauthorized']);
  },
);

it('expires a token after 400 days without use', async () => {
  const { headers } = await api.signIn();
  api.clock.advanceTime(400 * DAY_MS);
  expect((await getAccount(headers)).statusCode).toBe(401);
});

it('renews a token that is used', async () => {
  const { headers } = await api.signIn();
  api.clock.advanceTime(399 * DAY_MS);
  await getAccount(headers);
  api.clock.advanceTime(399 * DAY_MS);
  expect((await getAccount(headers)).statusCode).toBe(200);
});

it('revokes only the token that signs out', async () => {
  const email = createEmail();
  const firstPhone = await api.signIn({ email });
  const secondPhone = await api.signIn({ email });

  await api.server.inject({ method: 'POST', url: '/auth/sign-out', headers: firstPhone.headers });

  expect((await getAccount(firstPhone.headers)).statusCode).toBe(401);
  expect((await getAccount(secondPhone.headers)).statusCode).toBe(200);
});

it('forbids caching of an authenticated response', async () => {
  const { headers } = await api.signIn();
  expect((await getAccount(headers)).headers['cache-control']).toBe('no-store');
});
