import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { MINUTE_MS } from '../../../src/engine/time';
import {
  createEmail,
  createSignInClient,
  createWrongCode,
} from '../../../test/helpers/createSignInClient';
import { createTestServer, type TestServer } from '../../../test/helpers/createTestServer';
import { dumpDatabase } from '../../../test/helpers/dumpDatabase';
import { signInCodes } from './tables';

let api: TestServer;
let client: ReturnType<typeof createSignInClient>;
let email: string;

beforeAll(async () => {
  api = await createTestServer();
});
afterAll(() => api.close());
beforeEach(() => {
  client = createSignInClient(api);
  email = createEmail();
});

function verifyInParallel(count: number, code: string) {
  return Promise.all(Array.from({ length: count }, () => client.verifyCode(email, code)));
}

describe('a mailed code', () => {
  it('gives a token for the account of its address', async () => {
    const { token, user } = (
      await client.verifyCode(email, await client.receiveCode(email))
    ).json();

    const headers = { authorization: `Bearer ${token}` };
    const response = await api.server.inject({ url: '/account', headers });

    expect(response.json()).toEqual({ id: user.id, email, createdAt: '2027-06-15T10:00:00.000Z' });
  });

  it('is accepted with " Ana@Example.com " and a pasted "123 456"', async () => {
    const { userId } = await api.signIn({ email: 'ana@example.com' });
    const code = await client.receiveCode('ana@example.com');

    const pastedCode = `${code.slice(0, 3)} ${code.slice(3)}`;
    const response = await client.verifyCode(' Ana@Example.com ', pastedCode);

    expect(response.json().user.id).toBe(userId);
  });

  it('goes to the normalised address', async () => {
    await client.requestCode(' Ben@Example.com ');
    expect(api.smtpServer.getMessages()[0]!.to).toBe('ben@example.com');
  });

  it('differs between requests', async () => {
    const codes = await Promise.all([1, 2, 3, 4].map(() => client.receiveCode(createEmail())));
    expect(new Set(codes).size).toBeGreaterThan(2);
  });

  it('is stored without its digits or its address', async () => {
    const code = await client.receiveCode(email);

    const dump = JSON.stringify(await dumpDatabase(api.database));

    expect(dump).toContain('code_hash');
    expect(dump).not.toMatch(new RegExp(`\\b${code}\\b|${email}`));
  });

  it('works once, also in parallel', async () => {
    const responses = await verifyInParallel(4, await client.receiveCode(email));
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 401, 401, 401]);
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 401],
  ])('after %i ms answers %i', async (elapsedMs, expectedStatus) => {
    const code = await client.receiveCode(email);
    api.clock.advanceTime(elapsedMs);
    expect((await client.verifyCode(email, code)).statusCode).toBe(expectedStatus);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('after %i wrong attempts answers %i', async (attemptCount, expectedStatus) => {
    const code = await client.receiveCode(email);
    await verifyInParallel(attemptCount, createWrongCode(code));
    expect((await client.verifyCode(email, code)).statusCode).toBe(expectedStatus);
  });

  it('is compared 5 times when 40 attempts arrive in parallel', async () => {
    await api.database.delete(signInCodes);
    await verifyInParallel(40, createWrongCode(await client.receiveCode(email)));
    expect(await api.database.select().from(signInCodes)).toMatchObject([{ attemptCount: 5 }]);
  });

  it('loses no attempt to a malformed code', async () => {
    const code = await client.receiveCode(email);
    await verifyInParallel(5, '12345');
    expect((await client.verifyCode(email, code)).statusCode).toBe(200);
  });

  it('is replaced by a newer code', async () => {
    const previousCode = await client.receiveCode(email);
    await client.requestCode(email);
    expect((await client.verifyCode(email, previousCode)).statusCode).toBe(401);
  });

  it('has 5 attempts of its own after the previous code ran out', async () => {
    await verifyInParallel(5, createWrongCode(await client.receiveCode(email)));
    expect((await client.verifyCode(email, await client.receiveCode(email))).statusCode).toBe(200);
  });

  it('is refused as code_invalid for another address', async () => {
    const response = await client.verifyCode(createEmail(), await client.receiveCode(email));
    expect([response.statusCode, response.json().code]).toEqual([401, 'code_invalid']);
  });
});

it.each(['', 'ana', 'ana@example.com, ben@example.com', 'ana@example.com\r\nBcc: ben@example.com'])(
  'names the email field and sends nothing for %j',
  async (invalidEmail) => {
    const messageCount = api.smtpServer.getMessages().length;

    const response = await client.requestCode(invalidEmail);

    expect([response.statusCode, response.json().message]).toEqual([
      400,
      'email: Invalid email address',
    ]);
    expect(api.smtpServer.getMessages()).toHaveLength(messageCount);
  },
);
