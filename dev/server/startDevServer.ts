import type { FastifyInstance } from 'fastify';

import { buildServer, type ServerDependencies } from '../../server/src/buildServer';
import {
  connectDatabase,
  migrateDatabase,
  type Database,
} from '../../server/src/database/connectDatabase';
import { createSmtpMailer } from '../../server/src/mail/createSmtpMailer';
import type { DevClock } from './devClock';
import { createDatabaseIfMissing } from './devDatabase';
import { startDevSmtpServer, type DevSmtpServer } from './devSmtpServer';

export type DependencyOverrides = Partial<Omit<ServerDependencies, 'database' | 'clock'>>;

export interface DevServerOptions {
  databaseUrl: string;
  host: string;
  port: number;
  clock: DevClock;
  overrides?: DependencyOverrides;
}

export interface DevServer {
  server: FastifyInstance;
  url: string;
  database: Database;
  clock: DevClock;
  smtpServer: DevSmtpServer;
  close: () => Promise<void>;
}

export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, host, port, clock, overrides } = options;
  await createDatabaseIfMissing(databaseUrl);
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database);
  const smtpServer = await startDevSmtpServer();

  const server = buildServer({
    database,
    clock,
    mailer: createSmtpMailer(smtpServer.url, 'Sunpace <no-reply@sunpace.example>'),
    receiptVerifier: {} as ServerDependencies['receiptVerifier'],
    ...overrides,
  });
  const url = await server.listen({ host, port });

  async function close() {
    await server.close();
    await Promise.all([database.$client.end(), smtpServer.close()]);
  }
  return { server, url, database, clock, smtpServer, close };
}
