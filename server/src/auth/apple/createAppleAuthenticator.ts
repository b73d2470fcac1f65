import { createRemoteJWKSet, decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';

import { emailSchema, type AppleCredential } from '../../../../src/schemas/auth';
import { ApiError } from '../../http/ApiError';
import type { ServerClock } from '../../ServerClock';
import { hashRandomValue } from '../hashing';
import type { AppleAuthenticator } from './AppleAuthenticator';
import { APPLE_ISSUER, type AppleSignInConfig } from './config';

const REQUEST_TIMEOUT_MS = 5000;

/** The jose errors that describe the token. The others describe the download of Apple's keys. */
const INVALID_TOKEN_ERRORS = [
  errors.JWSInvalid,
  errors.JWTInvalid,
  errors.JWTExpired,
  errors.JWTClaimValidationFailed,
  errors.JWSSignatureVerificationFailed,
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSNoMatchingKey,
  errors.JWKSMultipleMatchingKeys,
];

const claimsSchema = z.object({
  sub: z.string(),
  nonce: z.string().optional(),
  email: emailSchema.nullable().catch(null),
  /** Apple sends a boolean or its string form. */
  email_verified: z.union([z.boolean(), z.stringbool()]).default(false),
});

const tokenResponseSchema = z.object({ id_token: z.string(), refresh_token: z.string() });
const errorResponseSchema = z.object({ error: z.string() });

function throwUnavailableError(cause: unknown): never {
  throw new ApiError(503, 'apple_unavailable', 'Sign in with Apple is unavailable', { cause });
}

/** A client of the Sign in with Apple REST API. */
export function createAppleAuthenticator(
  config: AppleSignInConfig,
  clock: ServerClock,
): AppleAuthenticator {
  const keySet = createRemoteJWKSet(new URL('/auth/keys', config.APPLE_SIGN_IN_URL), {
    timeoutDuration: REQUEST_TIMEOUT_MS,
  });

  function createClientSecret(): Promise<string> {
    const nowSeconds = Math.floor(clock.getTime() / 1000);
    return new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: config.APPLE_SIGN_IN_KEY_ID })
      .setIssuer(config.APPLE_TEAM_ID)
      .setSubject(config.APP_STORE_BUNDLE_ID)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt(nowSeconds)
      .setExpirationTime(nowSeconds + 300)
      .sign(config.APPLE_SIGN_IN_KEY_FILE);
  }

  /** Resolves to null when Apple answers `invalid_grant`: the code or token is not valid. */
  async function postForm(path: string, fields: Record<string, string>) {
    const response = await fetch(new URL(path, config.APPLE_SIGN_IN_URL), {
      method: 'POST',
      body: new URLSearchParams({
        client_id: config.APP_STORE_BUNDLE_ID,
        client_secret: await createClientSecret(),
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (response.ok) return response;

    const { error: code } = errorResponseSchema.parse(await response.json());
    if (code === 'invalid_grant') return null;
    throw Object.assign(new Error(`${path} answered ${response.status}`), { code });
  }

  async function verifyIdentityToken(identityToken: string) {
    try {
      const { payload } = await jwtVerify(identityToken, keySet, {
        algorithms: ['RS256'],
        issuer: APPLE_ISSUER,
        audience: config.APP_STORE_BUNDLE_ID,
        requiredClaims: ['exp', 'sub'],
        currentDate: new Date(clock.getTime()),
      });
      return claimsSchema.parse(payload);
    } catch (error) {
      if (INVALID_TOKEN_ERRORS.some((errorClass) => error instanceof errorClass)) return null;
      throw error;
    }
  }

  async function verifyCredential({ identityToken, authorizationCode, nonce }: AppleCredential) {
    const claims = await verifyIdentityToken(identityToken);
    if (claims?.nonce !== hashRandomValue(nonce)) return null;

    // Apple redeems a code once, and only a code of the same user is accepted: this stops replays.
    const response = await postForm('/auth/token', {
      grant_type: 'authorization_code',
      code: authorizationCode,
    });
    if (!response) return null;
    const tokens = tokenResponseSchema.parse(await response.json());
    if (decodeJwt(tokens.id_token).sub !== claims.sub) return null;

    const email = claims.email_verified ? claims.email : null;
    return { subject: claims.sub, email, refreshToken: tokens.refresh_token };
  }

  async function revokeRefreshToken(token: string) {
    await postForm('/auth/revoke', { token, token_type_hint: 'refresh_token' });
  }

  return {
    verifyCredential: (credential) => verifyCredential(credential).catch(throwUnavailableError),
    revokeRefreshToken: (token) => revokeRefreshToken(token).catch(throwUnavailableError),
  };
}
