import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { signInWithEmail } from '../../server/src/auth/users';
import { getEntitlement } from '../../server/src/billing/entitlements';
import { emailSchema, signInResponseSchema } from '../../src/schemas/auth';
import { entitlementResponseSchema } from '../../src/schemas/billing';
import type { DevClock } from './devClock';
import { devClockRoutes } from './devClockRoutes';
import type { DevSmtpServer } from './devSmtpServer';
import { grantEntitlement } from './grantEntitlement';
import { syntheticRunRoutes } from './syntheticRunRoutes';

const entitlementStateSchema = z.enum(['none', 'trial', 'active', 'expired']);
const mailMessageSchema = z.object({ to: z.string(), subject: z.string(), text: z.string() });

export function createDevRoutes(clock: DevClock, smtpServer: DevSmtpServer): FastifyPluginAsyncZod {
  return async (server) => {
    const { database } = server;
    server.register(devClockRoutes, { clock });
    server.register(syntheticRunRoutes);

    server.post(
      '/dev/sign-in',
      {
        schema: {
          // Without `entitlement`, the user keeps the one that they have.
          body: z.object({ email: emailSchema, entitlement: entitlementStateSchema.optional() }),
          response: { 200: signInResponseSchema },
        },
      },
      async ({ body: { email, entitlement } }) => {
        const nowMs = clock.getTime();
        const response = await signInWithEmail(database, email, nowMs);
        if (entitlement) await grantEntitlement(database, response.user.id, entitlement, nowMs);
        return response;
      },
    );

    server.put(
      '/dev/entitlement',
      {
        onRequest: server.requireUser,
        schema: {
          body: z.object({ entitlement: entitlementStateSchema }),
          response: { 200: entitlementResponseSchema },
        },
      },
      async ({ body, userId }) => {
        await grantEntitlement(database, userId, body.entitlement, clock.getTime());
        return { entitlement: await getEntitlement(database, userId, clock.getTime()) };
      },
    );

    server.get('/dev/mail', { schema: { response: { 200: z.array(mailMessageSchema) } } }, () =>
      smtpServer.getMessages(),
    );
  };
}
