import { lte } from 'drizzle-orm';
import type { FastifyPluginAsync } from 'fastify';

import { HOUR_MS } from '../../../src/engine/time';
import type { QueryExecutor } from '../database/connectDatabase';
import type { AppleAuthenticator } from './apple/AppleAuthenticator';
import { revokeOrphanedAppleTokens } from './apple/appleIdentities';
import { rateLimitWindows, signInCodes, tokens } from './tables';

/** Deletes expired rows and retries failed Apple revocations. Replicas may run it together. */
export async function runAuthMaintenance(
  database: QueryExecutor,
  appleAuthenticator: AppleAuthenticator,
  nowMs: number,
): Promise<void> {
  for (const table of [signInCodes, rateLimitWindows, tokens]) {
    await database.delete(table).where(lte(table.expiresAt, new Date(nowMs)));
  }
  await revokeOrphanedAppleTokens(database, appleAuthenticator);
}

export const hourlyAuthMaintenance: FastifyPluginAsync<{
  appleAuthenticator: AppleAuthenticator;
}> = async (server, { appleAuthenticator }) => {
  const timer = setInterval(() => {
    runAuthMaintenance(server.database, appleAuthenticator, server.clock.getTime()).catch(
      (error: unknown) => server.log.error({ err: error }, 'auth maintenance failed'),
    );
  }, HOUR_MS).unref();
  server.addHook('onClose', async () => clearInterval(timer));
};
