import fastifyCors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import fastifyPlugin from 'fastify-plugin';

import { buildServer, type ServerDependencies } from '../../server/src/buildServer';
import {
  connectDatabase,
  migrateDatabase,
  type Database,
} from '../../server/src/database/connectDatabase';
import { createSmtpMailer } from '../../server/src/mail/createSmtpMailer';
import type { DevClock } from './devClock';
import { createDatabaseIfMissing } from './devDatabase';
import { createDevRoutes } from './devRoutes';
import { startDevSmtpServer, type DevSmtpServer } from './devSmtpServer';
import { fakeAppleAuthenticator } from './fakeAppleAuthenticator';
import { createFakeReceiptVerifier } from './fakeReceiptVerifier';
import { litertAssets } from './litertAssets';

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

/** The browser preview is served from another origin. */
const browserPreviewCors = fastifyPlugin(async (server) => {
  await server.register(fastifyCors, {
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
  });
});

/** Creates and migrates the database, then starts the API with the dev routes and stand-ins. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseUrl, host, port, clock, overrides } = options;
  await createDatabaseIfMissing(databaseUrl);
  const database = connectDatabase(databaseUrl);
  await migrateDatabase(database);
  const smtpServer = await startDevSmtpServer();

  const server = buildServer({
    database,
    clock,
    log: { level: 'warn' },
    authSecret: 'sunpace-development-secret',
    mailer: createSmtpMailer(smtpServer.url, 'Sunpace <no-reply@sunpace.example>'),
    appleAuthenticator: fakeAppleAuthenticator,
    receiptVerifier: createFakeReceiptVerifier(clock),
    plugins: [browserPreviewCors, litertAssets, createDevRoutes(clock, smtpServer)],
    ...overrides,
  });
  const url = await server.listen({ host, port });

  async function close() {
    await server.close();
    await Promise.all([database.$client.end(), smtpServer.close()]);
  }
  return { server, url, database, clock, smtpServer, close };
}
