import { createHash, generateKeyPairSync, randomUUID, type KeyObject } from 'node:crypto';

import Fastify from 'fastify';
import { exportJWK, jwtVerify, SignJWT } from 'jose';

import type { ServerClock } from '../../server/src/ServerClock';
import { BUNDLE_ID } from './stores/appStore';

const ISSUER = 'https://appleid.apple.com';
const TEAM_ID = 'TEAM123456';
const CLIENT_KEY_ID = 'KEY1234567';
const SIGNING_KEY_ID = 'apple-key';

type Form = Record<string, string>;

interface CredentialOptions {
  subject?: string;
  claims?: Record<string, unknown>;
  signingKey?: KeyObject;
}

export type AppleSignInStandIn = Awaited<ReturnType<typeof startAppleSignInStandIn>>;

/** Serves /auth/keys, /auth/token and /auth/revoke of the Sign in with Apple REST API. */
export async function startAppleSignInStandIn(clock: ServerClock) {
  const appleKeys = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const clientKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const subjectsByCode = new Map<string, string>();
  const subjectsByRefreshToken = new Map<string, string>();
  let isAvailable = true;

  function signIdentityToken(claims: object, signingKey = appleKeys.privateKey) {
    const iat = Math.floor(clock.getTime() / 1000);
    return new SignJWT({ iss: ISSUER, aud: BUNDLE_ID, iat, exp: iat + 600, ...claims })
      .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
      .sign(signingKey);
  }

  async function isClientValid(form: Form) {
    const secret = await jwtVerify(form.client_secret ?? '', clientKeys.publicKey, {
      algorithms: ['ES256'],
      issuer: TEAM_ID,
      subject: BUNDLE_ID,
      audience: ISSUER,
      requiredClaims: ['iat', 'exp'],
      currentDate: new Date(clock.getTime()),
    }).catch(() => null);
    return form.client_id === BUNDLE_ID && secret?.protectedHeader.kid === CLIENT_KEY_ID;
  }

  const server = Fastify({ forceCloseConnections: true });
  server.addContentTypeParser<string>(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(body))),
  );
  server.addHook<{ Body: Form }>('preHandler', async ({ method, body }, reply) => {
    if (!isAvailable) return reply.code(503).send('Service Unavailable');
    if (method === 'POST' && !(await isClientValid(body))) {
      return reply.code(400).send({ error: 'invalid_client' });
    }
  });

  server.get('/auth/keys', async () => ({
    keys: [
      { ...(await exportJWK(appleKeys.publicKey)), kid: SIGNING_KEY_ID, use: 'sig', alg: 'RS256' },
    ],
  }));

  server.post<{ Body: Form }>('/auth/token', async ({ body }, reply) => {
    if (body.grant_type !== 'authorization_code') {
      return reply.code(400).send({ error: 'unsupported_grant_type' });
    }
    const subject = subjectsByCode.get(body.code!);
    if (!subject) return reply.code(400).send({ error: 'invalid_grant' });

    const refreshToken = randomUUID();
    subjectsByCode.delete(body.code!);
    subjectsByRefreshToken.set(refreshToken, subject);
    return {
      access_token: randomUUID(),
      token_type: 'Bearer',
      expires_in: 3600,
      refresh_token: refreshToken,
      id_token: await signIdentityToken({ sub: subject }),
    };
  });

  server.post<{ Body: Form }>('/auth/revoke', async ({ body }, reply) => {
    if (body.token_type_hint === 'refresh_token') subjectsByRefreshToken.delete(body.token!);
    return reply.send();
  });

  return {
    config: {
      APP_STORE_BUNDLE_ID: BUNDLE_ID,
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_SIGN_IN_KEY_ID: CLIENT_KEY_ID,
      APPLE_SIGN_IN_KEY_FILE: clientKeys.privateKey,
      APPLE_SIGN_IN_URL: await server.listen({ host: '127.0.0.1', port: 0 }),
    },
    /** What the app posts to /auth/apple after the system's sign-in sheet. */
    async createCredential({ subject = randomUUID(), claims, signingKey }: CredentialOptions = {}) {
      const nonce = randomUUID();
      const nonceHash = createHash('sha256').update(nonce).digest('hex');
      const authorizationCode = randomUUID();
      subjectsByCode.set(authorizationCode, subject);
      const identityToken = await signIdentityToken(
        { sub: subject, nonce: nonceHash, ...claims },
        signingKey,
      );
      return { identityToken, authorizationCode, nonce };
    },
    hasRefreshToken: (subject: string) => [...subjectsByRefreshToken.values()].includes(subject),
    setAvailable(value: boolean) {
      isAvailable = value;
    },
    close: () => server.close(),
  };
}
