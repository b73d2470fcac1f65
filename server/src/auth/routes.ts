import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import {
  appleCredentialSchema,
  codeRequestSchema,
  codeVerificationSchema,
  signInResponseSchema,
} from '../../../src/schemas/auth';
import { ApiError } from '../http/ApiError';
import { noContentSchema } from '../http/noContentSchema';
import type { Mailer } from '../mail/Mailer';
import type { AppleAuthenticator } from './apple/AppleAuthenticator';
import { signInWithApple } from './apple/appleIdentities';
import type { AuthContext } from './AuthContext';
import { getBearerToken } from './guards';
import {
  CODE_LIMITS_PER_CLIENT,
  consumeRateLimits,
  SIGN_IN_LIMITS_PER_CLIENT,
  type RateLimit,
} from './rateLimits';
import { sendSignInCode, signInWithCode } from './signInCodes';
import { revokeToken } from './tokens';

interface AuthRoutesOptions {
  context: AuthContext;
  mailer: Mailer;
  appleAuthenticator: AppleAuthenticator;
}

export const authRoutes: FastifyPluginAsyncZod<AuthRoutesOptions> = async (server, options) => {
  const { context, mailer, appleAuthenticator } = options;
  const { database, clock } = context;

  /** A client is an IPv4 address or an IPv6 /64 network. */
  const limitClient = (limits: RateLimit[]) => (request: FastifyRequest) =>
    consumeRateLimits(context, limits, normalizeIP(request.ip));

  server.post(
    '/auth/code/request',
    {
      preHandler: limitClient(CODE_LIMITS_PER_CLIENT),
      schema: {
        summary: 'Send a sign-in code by email',
        body: codeRequestSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await sendSignInCode(context, mailer, request.body.email);
      return reply.code(204).send();
    },
  );

  server.post(
    '/auth/code/verify',
    {
      preHandler: limitClient(SIGN_IN_LIMITS_PER_CLIENT),
      schema: {
        summary: 'Exchange a sign-in code for a token',
        body: codeVerificationSchema,
        response: { 200: signInResponseSchema },
      },
    },
    async ({ body }) => {
      const response = await signInWithCode(context, body.email, body.code);
      if (response) return response;
      throw new ApiError(401, 'code_invalid', 'code is wrong, expired, used or out of attempts');
    },
  );

  server.post(
    '/auth/apple',
    {
      preHandler: limitClient(SIGN_IN_LIMITS_PER_CLIENT),
      schema: {
        summary: 'Exchange a Sign in with Apple credential for a token',
        body: appleCredentialSchema,
        response: { 200: signInResponseSchema },
      },
    },
    async ({ body }) => {
      const identity = await appleAuthenticator.verifyCredential(body);
      if (identity) return signInWithApple(database, identity, clock.getTime());
      const message = 'identityToken, nonce or authorizationCode is not valid';
      throw new ApiError(401, 'apple_credential_invalid', message);
    },
  );

  server.post(
    '/auth/sign-out',
    {
      onRequest: server.requireUser,
      schema: { summary: 'Revoke the bearer token', response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await revokeToken(database, getBearerToken(request));
      return reply.code(204).send();
    },
  );
};
