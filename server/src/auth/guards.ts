import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';

import { getCurrentEntitlement } from '../billing/entitlements';
import type { ReceiptVerifier } from '../billing/ReceiptVerifier';
import { ApiError } from '../http/ApiError';
import { authenticateToken } from './tokens';

type Guard = (request: FastifyRequest) => Promise<void>;

declare module 'fastify' {
  interface FastifyInstance {
    /** An `onRequest` hook: sets `request.userId`, or answers 401. */
    requireUser: Guard;
    /** An `onRequest` hook: as `requireUser`, and answers 402 without an active entitlement. */
    requireEntitlement: Guard;
  }
  interface FastifyRequest {
    /** Set by `requireUser` and `requireEntitlement`. */
    userId: string;
  }
}

export function createUnauthorizedError(): ApiError {
  return new ApiError(401, 'unauthorized', 'The Authorization header holds no valid bearer token');
}

export function getBearerToken(request: FastifyRequest): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw createUnauthorizedError();
  return token;
}

interface AuthGuardsOptions {
  receiptVerifier: ReceiptVerifier;
}

export const authGuards = fastifyPlugin<AuthGuardsOptions>(async (server, { receiptVerifier }) => {
  const { database, clock } = server;

  async function requireUser(request: FastifyRequest) {
    const check = await authenticateToken(database, getBearerToken(request), clock.getTime());
    if (check.status === 'invalid') throw createUnauthorizedError();
    if (check.status === 'accountDeleted') {
      throw new ApiError(401, 'account_deleted', 'The account of the bearer token was deleted');
    }
    request.userId = check.userId;
  }

  async function requireEntitlement(request: FastifyRequest) {
    await requireUser(request);
    const billingContext = { database, clock, receiptVerifier, log: request.log };
    const entitlement = await getCurrentEntitlement(billingContext, request.userId);
    if (!entitlement?.active) {
      throw new ApiError(402, 'entitlement_required', 'This route needs an active subscription');
    }
  }

  server.decorateRequest('userId', '');
  server.decorate('requireUser', requireUser);
  server.decorate('requireEntitlement', requireEntitlement);
  server.addHook('onSend', async (request, reply) => {
    if (request.userId) reply.header('cache-control', 'no-store');
  });
});
