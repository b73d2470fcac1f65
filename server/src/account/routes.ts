import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { userSchema } from '../../../src/schemas/auth';
import type { AppleAuthenticator } from '../auth/apple/AppleAuthenticator';
import { revokeOrphanedAppleTokens } from '../auth/apple/appleIdentities';
import type { AuthContext } from '../auth/AuthContext';
import { createUnauthorizedError } from '../auth/guards';
import { findUser } from '../auth/users';
import { noContentSchema } from '../http/noContentSchema';
import { deleteAccount } from './deleteAccount';

export const accountRoutes: FastifyPluginAsyncZod<{
  context: AuthContext;
  appleAuthenticator: AppleAuthenticator;
}> = async (server, { context, appleAuthenticator }) => {
  server.addHook('onRequest', server.requireUser);

  server.get(
    '/account',
    { schema: { summary: 'Get the signed-in user', response: { 200: userSchema } } },
    async (request) => {
      const user = await findUser(context.database, request.userId);
      if (!user) throw createUnauthorizedError();
      return user;
    },
  );

  server.delete(
    '/account',
    { schema: { summary: 'Erase the account', response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteAccount(context, request.userId);
      // An outage at Apple must not block the deletion. The hourly maintenance retries.
      await revokeOrphanedAppleTokens(context.database, appleAuthenticator).catch(
        (error: unknown) => request.log.error({ err: error }, 'Apple token revocation failed'),
      );
      return reply.code(204).send();
    },
  );
};
