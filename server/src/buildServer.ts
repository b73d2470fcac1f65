import type { FastifyInstance, FastifyPluginAsync } from 'fastify';

import { accountRoutes } from './account/routes';
import type { AppleAuthenticator } from './auth/apple/AppleAuthenticator';
import { authGuards } from './auth/guards';
import { hourlyAuthMaintenance } from './auth/maintenance';
import { authRoutes } from './auth/routes';
import type { ReceiptVerifier } from './billing/ReceiptVerifier';
import { billingRoutes } from './billing/routes';
import { cityRoutes } from './cities/routes';
import type { Database } from './database/connectDatabase';
import { forecastRoutes } from './forecast/routes';
import { healthRoutes } from './health/routes';
import { createHttpServer, type HttpOptions } from './http/createHttpServer';
import type { Mailer } from './mail/Mailer';
import { planRoutes } from './plans/routes';
import type { ServerClock } from './ServerClock';
import { syncRoutes } from './sync/routes';
import { visionRoutes } from './vision/routes';

declare module 'fastify' {
  interface FastifyInstance {
    database: Database;
    clock: ServerClock;
  }
}

export interface ServerDependencies extends HttpOptions {
  database: Database;
  clock: ServerClock;
  authSecret: string;
  mailer: Mailer;
  appleAuthenticator: AppleAuthenticator;
  receiptVerifier: ReceiptVerifier;
  /** Registered before the features, so that their hooks run first. */
  plugins?: FastifyPluginAsync[];
}

export function buildServer(dependencies: ServerDependencies): FastifyInstance {
  const { database, clock, authSecret, mailer, appleAuthenticator, receiptVerifier } = dependencies;
  const context = { database, clock, authSecret };

  const server = createHttpServer(dependencies);
  server.decorate('database', database);
  server.decorate('clock', clock);
  server.register(authGuards, { receiptVerifier });
  for (const plugin of dependencies.plugins ?? []) server.register(plugin);

  server.register(healthRoutes);
  server.register(authRoutes, { context, mailer, appleAuthenticator });
  server.register(hourlyAuthMaintenance, { appleAuthenticator });
  server.register(accountRoutes, { context, appleAuthenticator });
  server.register(forecastRoutes);
  server.register(cityRoutes);
  server.register(planRoutes);
  server.register(visionRoutes);
  server.register(syncRoutes);
  server.register(billingRoutes, { context, receiptVerifier });
  return server;
}
