import { randomUUID } from 'node:crypto';

import { createDevClock } from '../../dev/server/devClock';
import { dropDatabase } from '../../dev/server/devDatabase';
import { grantEntitlement, type EntitlementState } from '../../dev/server/grantEntitlement';
import { startDevServer, type DependencyOverrides } from '../../dev/server/startDevServer';
import { signInWithEmail } from '../../server/src/auth/users';
import { createTestDatabaseUrl } from './createTestDatabaseUrl';

export const DEFAULT_TEST_TIME = '2027-06-15T10:00:00.000Z';

interface TestServerOptions extends DependencyOverrides {
  /** The ISO instant at which the manual clock starts. */
  now?: string;
}

interface SignInOptions {
  email?: string;
  entitlement?: EntitlementState;
}

export type TestServer = Awaited<ReturnType<typeof createTestServer>>;

/**
 * Starts the API on an ephemeral port, with a database of its own, a loopback SMTP server and a
 * clock that moves only through `clock.setTime` and `clock.advanceTime`. Send requests with
 * `server.inject` or to `url`. `close` drops the database.
 */
export async function createTestServer(options: TestServerOptions = {}) {
  const { now = DEFAULT_TEST_TIME, ...overrides } = options;
  const databaseUrl = createTestDatabaseUrl();
  const clock = createDevClock();
  clock.setTime(Date.parse(now), 0);
  const devServer = await startDevServer({
    databaseUrl,
    host: '127.0.0.1',
    port: 0,
    clock,
    overrides: { log: { level: 'error' }, ...overrides },
  });

  /** Signs in a new user, or the user of `email`. The default entitlement is `active`. */
  async function signIn({ email, entitlement = 'active' }: SignInOptions = {}) {
    const { database } = devServer;
    const address = email ?? `${randomUUID()}@example.com`;
    const { token, user } = await signInWithEmail(database, address, clock.getTime());
    await grantEntitlement(database, user.id, entitlement, clock.getTime());
    return { token, user, userId: user.id, headers: { authorization: `Bearer ${token}` } };
  }

  async function close() {
    await devServer.close();
    await dropDatabase(databaseUrl);
  }

  return { ...devServer, databaseUrl, signIn, close };
}
