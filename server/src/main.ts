import closeWithGrace from 'close-with-grace';

import { createAppleAuthenticator } from './auth/apple/createAppleAuthenticator';
import { createStoreReceiptVerifier } from './billing/createStoreReceiptVerifier';
import { buildServer } from './buildServer';
import { preloadCityIndexes } from './cities/preloadCityIndexes';
import { parseConfig } from './config';
import { connectDatabase, migrateDatabase } from './database/connectDatabase';
import { isConnectionError } from './database/errors';
import { createSmtpMailer } from './mail/createSmtpMailer';

/** Longer than the app's 20 s timeout for a photo analysis. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Shorter than the app's 8 s request timeout, so the app receives the 503. */
const QUERY_TIMEOUT_MS = 5000;

async function startServer(): Promise<void> {
  const config = parseConfig(process.env);
  const migrationDatabase = connectDatabase(config.DATABASE_URL);
  await migrateDatabase(migrationDatabase);
  await migrationDatabase.$client.end();

  const database = connectDatabase(config.DATABASE_URL, QUERY_TIMEOUT_MS);
  const clock = { getTime: () => Date.now() };
  const server = buildServer({
    database,
    clock,
    log: { level: config.LOG_LEVEL },
    trustedProxies: config.TRUSTED_PROXIES,
    authSecret: config.AUTH_SECRET,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    appleAuthenticator: createAppleAuthenticator(config, clock),
    receiptVerifier: createStoreReceiptVerifier(config, clock),
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    if (err) server.log.error({ err }, 'shutting down after an uncaught error');
    else server.log.info({ signal }, 'shutting down');
    await server.close();
    await database.$client.end();
  });
  preloadCityIndexes();
  await server.listen({ host: config.HOST, port: config.PORT });
}

function describeError(error: unknown): string {
  if (isConnectionError(error)) return 'PostgreSQL is unreachable at DATABASE_URL';
  if (!(error instanceof Error)) return String(error);
  return error.cause ? `${error.message}\n${describeError(error.cause)}` : error.message;
}

startServer().catch((error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});
