import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabaseIfMissing, dropDatabase } from '../../dev/server/devDatabase';
import { startDevSmtpServer } from '../../dev/server/devSmtpServer';
import { createTestDatabaseUrl } from './createTestDatabaseUrl';
import { startAppleSignInStandIn } from './startAppleSignInStandIn';
import { startStores } from './stores/startStores';

export type ProductionServices = Awaited<ReturnType<typeof startProductionServices>>;

/**
 * Starts what a production server connects to: an empty database, an SMTP server, and stand-ins
 * for Apple and the stores. `environment` is a complete configuration that reaches only these.
 */
export async function startProductionServices() {
  const databaseUrl = createTestDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const smtpServer = await startDevSmtpServer();
  const stores = await startStores();
  const apple = await startAppleSignInStandIn({ getTime: Date.now });

  const keyDirectory = await mkdtemp(path.join(tmpdir(), 'sunpace-apple-'));
  const keyPath = path.join(keyDirectory, 'key.p8');
  const key = apple.config.APPLE_SIGN_IN_KEY_FILE;
  await writeFile(keyPath, key.export({ type: 'pkcs8', format: 'pem' }));

  const environment = {
    ...stores.environment,
    ...apple.config,
    APPLE_SIGN_IN_KEY_FILE: keyPath,
    DATABASE_URL: databaseUrl,
    SMTP_URL: smtpServer.url,
    MAIL_FROM: 'Sunpace <no-reply@example.com>',
    AUTH_SECRET: randomBytes(32).toString('hex'),
  };

  async function close() {
    await Promise.all([smtpServer.close(), stores.close(), apple.close()]);
    await Promise.all([dropDatabase(databaseUrl), rm(keyDirectory, { recursive: true })]);
  }
  return { environment, smtpServer, stores, apple, close };
}
