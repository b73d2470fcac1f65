import { generateKeyPairSync } from 'node:crypto';

import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createEmail } from '../../../../test/helpers/createSignInClient';
import { createTestServer, type TestServer } from '../../../../test/helpers/createTestServer';
import { dumpDatabase } from '../../../../test/helpers/dumpDatabase';
import {
  startAppleSignInStandIn,
  type AppleSignInStandIn,
} from '../../../../test/helpers/startAppleSignInStandIn';
import { runAuthMaintenance } from '../maintenance';
import type { AppleAuthenticator } from './AppleAuthenticator';
import { createAppleAuthenticator } from './createAppleAuthenticator';

const clock = { getTime: () => Date.parse('2027-06-15T10:00:00Z') };
let apple: AppleSignInStandIn;
let appleAuthenticator: AppleAuthenticator;
let api: TestServer;

beforeAll(async () => {
  apple = await startAppleSignInStandIn(clock);
  appleAuthenticator = createAppleAuthenticator(apple.config, clock);
  api = await createTestServer({ appleAuthenticator, log: { level: 'silent' } });
});
afterAll(() => Promise.all([api.close(), apple.close()]));
beforeEach(() => apple.setAvailable(true));

const postCredential = (payload: object) =>
  api.server.inject({ method: 'POST', url: '/auth/apple', payload });

async function signIn(options?: Parameters<typeof apple.createCredential>[0]) {
  return (await postCredential(await apple.createCredential(options))).json();
}

function deleteAccount(token: string) {
  const headers = { authorization: `Bearer ${token}` };
  return api.server.inject({ method: 'DELETE', url: '/account', headers });
}

describe('a valid credential', () => {
  it('creates an account without an address when Apple shares none', async () => {
    expect(await signIn()).toMatchObject({ token: expect.any(String), user: { email: null } });
  });

  it.each([true, 'true'])(
    'joins the account of an address verified with %j',
    async (isVerified) => {
      const { user } = await api.signIn();
      const claims = { email: user.email!.toUpperCase(), email_verified: isVerified };
      expect((await signIn({ claims })).user).toEqual(user);
    },
  );

  it.each([false, 'false'])('ignores an address with email_verified %j', async (isVerified) => {
    const { user } = await api.signIn();
    const claims = { email: user.email, email_verified: isVerified };
    expect((await signIn({ claims })).user.email).toBeNull();
  });

  it('keeps its account after the Apple address changes', async () => {
    const { user } = await api.signIn();
    await signIn({ subject: 'ana', claims: { email: user.email, email_verified: true } });

    const claims = { email: createEmail(), email_verified: true };
    expect((await signIn({ subject: 'ana', claims })).user).toEqual(user);
  });

  it('gets a 503 while Apple is down', async () => {
    apple.setAvailable(false);
    expect((await signIn()).code).toBe('apple_unavailable');
  });

  it('is not called invalid when the keys cannot be downloaded', async () => {
    apple.setAvailable(false);
    const credential = await apple.createCredential();
    const result = createAppleAuthenticator(apple.config, clock).verifyCredential(credential);
    await expect(result).rejects.toMatchObject({ statusCode: 503 });
  });
});

describe('a credential is refused', () => {
  const expectedError = { code: 'apple_credential_invalid' };

  it.each([
    ['from another issuer', { iss: 'https://issuer.example' }],
    ['for another app', { aud: 'com.example.other' }],
    ['after its expiry', { exp: clock.getTime() / 1000 }],
    ['without an expiry', { exp: undefined }],
    ['with another nonce', { nonce: 'other' }],
    ['without a nonce', { nonce: undefined }],
  ])('%s', async (_title, claims) => {
    expect(await signIn({ claims })).toMatchObject(expectedError);
  });

  it('with a forged signature', async () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    expect(await signIn({ signingKey: privateKey })).toMatchObject(expectedError);
  });

  it.each([
    ['without a signature', (token: string) => new UnsecuredJWT(decodeJwt(token)).encode()],
    ['when it comes from the dev fake', () => 'dev-apple:ana'],
  ])('%s', async (_title, replaceToken) => {
    const credential = await apple.createCredential();
    const identityToken = replaceToken(credential.identityToken);
    const response = await postCredential({ ...credential, identityToken });
    expect(response.json()).toMatchObject(expectedError);
  });

  it('when it is replayed', async () => {
    const credential = await apple.createCredential();
    const firstResponse = await postCredential(credential);
    const secondResponse = await postCredential(credential);
    expect([firstResponse.statusCode, secondResponse.statusCode]).toEqual([200, 401]);
  });

  it("with another user's authorization code", async () => {
    const { authorizationCode } = await apple.createCredential();
    const response = await postCredential({
      ...(await apple.createCredential()),
      authorizationCode,
    });
    expect(response.json()).toMatchObject(expectedError);
  });
});

describe('deleting the account', () => {
  it('revokes the Apple token and forgets the subject', async () => {
    const subject = 'deleted-subject';
    const { token } = await signIn({ subject });
    expect(apple.hasRefreshToken(subject)).toBe(true);

    await deleteAccount(token);

    expect(apple.hasRefreshToken(subject)).toBe(false);
    expect(JSON.stringify(await dumpDatabase(api.database))).not.toContain(subject);
  });

  it('succeeds while Apple is down, and maintenance revokes the token later', async () => {
    const subject = 'deferred-subject';
    const { token } = await signIn({ subject });
    apple.setAvailable(false);
    expect((await deleteAccount(token)).statusCode).toBe(204);

    apple.setAvailable(true);
    await runAuthMaintenance(api.database, appleAuthenticator, clock.getTime());

    expect(apple.hasRefreshToken(subject)).toBe(false);
  });

  it("leaves other users' Apple tokens valid", async () => {
    await signIn({ subject: 'remaining-subject' });
    await deleteAccount((await signIn()).token);
    expect(apple.hasRefreshToken('remaining-subject')).toBe(true);
  });
});
