import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { instantSchema } from '../../../src/schemas/common';
import { getForecastRunStatus } from '../forecast/runStatus';

const healthSchema = z.object({
  status: z.literal('ok'),
  forecastRun: z
    .object({
      runTime: instantSchema,
      ageHours: z.number(),
      isSynthetic: z.boolean(),
      isStale: z.boolean(),
    })
    .nullable(),
});

export const healthRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/health',
    {
      // Load balancers and the app's connectivity check poll this route.
      logLevel: 'warn',
      schema: {
        summary: 'Check the database and report the age of the forecast run',
        response: { 200: healthSchema },
      },
    },
    async (_request, reply) => {
      const forecastRun = await getForecastRunStatus(server.database, server.clock.getTime());
      return reply.header('cache-control', 'no-store').send({ status: 'ok', forecastRun });
    },
  );
};
