import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';

import { authGuards } from './auth/guards';
import type { ReceiptVerifier } from './billing/ReceiptVerifier';
import { billingRoutes } from './billing/routes';
import { cityRoutes } from './cities/routes';
import type { Database } from './database/connectDatabase';
import { forecastRoutes } from './forecast/routes';
import { handleError } from './http/handleError';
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

export interface ServerDependencies {
  database: Database;
  clock: ServerClock;
  mailer: Mailer;
  receiptVerifier: ReceiptVerifier;
}

export function buildServer(dependencies: ServerDependencies): FastifyInstance {
  const server = Fastify();
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(handleError);
  server.decorate('database', dependencies.database);
  server.decorate('clock', dependencies.clock);

  server.register(authGuards);
  server.register(forecastRoutes);
  server.register(cityRoutes);
  server.register(planRoutes);
  server.register(visionRoutes);
  server.register(syncRoutes);
  server.register(billingRoutes, { receiptVerifier: dependencies.receiptVerifier });
  return server;
}
