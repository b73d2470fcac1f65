import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { DAY_MS, MINUTE_MS } from '../../../src/engine/time';
import { createEmail, createSignInClient } from '../../../test/helpers/createSignInClient';
import { createTestServer, type TestServer } from '../../../test/helpers/createTestServer';

const PROXY_ADDRESS = '192.0.2.1';
let api: TestServer;

beforeAll(async () => {
  api = await createTestServer({ trustedProxies: [PROXY_ADDRESS] });
});
afterAll(() => api.close());
beforeEach(() => api.clock.advanceTime(DAY_MS));

/** Sends the requests in parallel and counts those that no limit refused. */
async function countAdmitted(
  requestCount: number,
  sendRequest: (index: number) => Promise<{ statusCode: number }>,
) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  return responses.filter(({ statusCode }) => statusCode !== 429).length;
}

describe('code requests for one address', () => {
  const requestCode = () => createSignInClient(api).requestCode('ana@example.com');

  it('stop at 5 from any number of clients', async () => {
    expect(await countAdmitted(12, requestCode)).toBe(5);
  });

  it('are refused with the seconds left in Retry-After', async () => {
    await countAdmitted(5, requestCode);
    api.clock.advanceTime(5 * MINUTE_MS);

    const response = await requestCode();

    expect(response.json().code).toBe('rate_limited');
    expect(response.headers['retry-after']).toBe('600');
  });

  it('resume every 15 minutes, up to 20 a day', async () => {
    const admittedCounts = [];
    for (let windowIndex = 0; windowIndex < 5; windowIndex += 1) {
      admittedCounts.push(await countAdmitted(7, requestCode));
      api.clock.advanceTime(15 * MINUTE_MS);
    }
    expect(admittedCounts).toEqual([5, 5, 5, 5, 0]);
  });
});

describe('one client', () => {
  const requestCodeFrom = (address: string, forwardedFor?: string) =>
    createSignInClient(
      api,
      address,
      forwardedFor ? { 'x-forwarded-for': forwardedFor } : {},
    ).requestCode(createEmail());

  it('requests at most 30 codes', async () => {
    expect(await countAdmitted(32, () => requestCodeFrom('198.51.100.1'))).toBe(30);
  });

  it('makes at most 100 sign-in attempts', async () => {
    const client = createSignInClient(api);
    expect(await countAdmitted(102, () => client.verifyCode(createEmail(), '123456'))).toBe(100);
  });

  it('is a whole IPv6 /64 network', async () => {
    expect(await countAdmitted(32, (index) => requestCodeFrom(`2001:db8::${index + 1}`))).toBe(30);
  });

  it('gains nothing by setting X-Forwarded-For itself', async () => {
    const sendRequest = (index: number) => requestCodeFrom('198.51.100.1', `203.0.113.${index}`);
    expect(await countAdmitted(32, sendRequest)).toBe(30);
  });

  it('is told apart from others behind a trusted proxy', async () => {
    const sendRequest = (index: number) => requestCodeFrom(PROXY_ADDRESS, `203.0.113.${index}`);
    expect(await countAdmitted(32, sendRequest)).toBe(32);
  });
});
