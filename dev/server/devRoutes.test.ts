import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createEmail, createSignInClient } from '../../test/helpers/createSignInClient';
import { createTestServer, type TestServer } from '../../test/helpers/createTestServer';

let api: TestServer;

beforeAll(async () => {
  api = await createTestServer();
});
afterAll(() => api.close());

const setClock = (payload: object) =>
  api.server.inject({ method: 'PUT', url: '/dev/clock', payload });
const getClockTime = async () => Date.parse((await api.server.inject('/dev/clock')).json().now);

it.each([
  ['none', 402],
  ['expired', 402],
  ['trial', 400],
  ['active', 400],
])(
  'signs in with entitlement %s, so an empty plan request answers %i',
  async (entitlement, status) => {
    const payload = { email: 'ana@example.com', entitlement };
    const response = await api.server.inject({ method: 'POST', url: '/dev/sign-in', payload });

    const headers = { authorization: `Bearer ${response.json().token}` };
    const planResponse = await api.server.inject({ method: 'POST', url: '/plans', headers });

    expect(planResponse.statusCode).toBe(status);
  },
);

it("replaces the signed-in user's entitlement", async () => {
  const { headers } = await api.signIn({ entitlement: 'active' });
  const payload = { entitlement: 'expired' };

  const response = await api.server.inject({
    method: 'PUT',
    url: '/dev/entitlement',
    headers,
    payload,
  });

  expect(response.json().entitlement.active).toBe(false);
});

it('lists received mail, newest first', async () => {
  const client = createSignInClient(api);
  await client.requestCode('first@example.com');
  await client.requestCode('second@example.com');

  expect((await api.server.inject('/dev/mail')).json().slice(0, 2)).toMatchObject([
    { to: 'second@example.com', text: expect.stringMatching(/\d{6}/) },
    { to: 'first@example.com' },
  ]);
});

it('accepts a fake Apple identity token', async () => {
  const payload = { identityToken: 'dev-apple:Ana', authorizationCode: 'x', nonce: 'n'.repeat(16) };
  const response = await api.server.inject({ method: 'POST', url: '/auth/apple', payload });
  expect(response.json().user.email).toBe('ana@privaterelay.appleid.com');
});

it('lets the browser preview read an error response', async () => {
  const headers = { origin: 'http://localhost:8081' };
  const response = await api.server.inject({ url: '/account', headers });
  expect([response.statusCode, response.headers['access-control-allow-origin']]).toEqual([
    401,
    '*',
  ]);
});

it('serves the LiteRT runtime to the browser preview', async () => {
  const response = await api.server.inject({
    method: 'HEAD',
    url: '/dev/litert/litert_wasm_internal.wasm',
  });

  expect(response.headers).toMatchObject({
    'content-type': 'application/wasm',
    'cross-origin-resource-policy': 'cross-origin',
  });
});

describe('the dev clock', () => {
  it('stands still at rate 0', async () => {
    await setClock({ now: '2027-07-01T12:00:00+02:00', rate: 0 });
    expect(await getClockTime()).toBe(Date.parse('2027-07-01T10:00:00Z'));
  });

  it('keeps running at its rate', async () => {
    await setClock({ now: '2027-07-01T10:00:00Z', rate: 10_000 });
    await expect.poll(getClockTime).toBeGreaterThan(Date.parse('2027-07-01T10:05:00Z'));
  });

  it('returns to the system time with null', async () => {
    const startTimeMs = Date.now();
    await setClock({ now: null });
    expect(await getClockTime()).toSatisfy(
      (timeMs) => timeMs >= startTimeMs && timeMs <= Date.now(),
    );
  });

  it('keeps a developer signed in after a jump of years', async () => {
    const { headers } = await api.signIn();
    await setClock({ now: '2040-01-01T00:00:00Z' });
    expect((await api.server.inject({ url: '/account', headers })).statusCode).toBe(200);
  });

  it('lifts rate limits on a jump back', async () => {
    const client = createSignInClient(api);
    const email = createEmail();
    await Promise.all([1, 2, 3, 4, 5].map(() => client.requestCode(email)));

    await setClock({ now: '2020-01-01T00:00:00Z' });

    expect((await client.requestCode(email)).statusCode).toBe(204);
  });
});
