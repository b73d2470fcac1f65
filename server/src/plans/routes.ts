import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import { createPlanDays } from '../../../src/engine/plan/createPlanDays';
import { validatePlanRequest } from '../../../src/engine/plan/planStart';
import { createPlanRequestSchema, createPlanResponseSchema } from '../../../src/schemas/plan';
import { ApiError } from '../http/ApiError';

export const planRoutes: FastifyPluginAsyncZod = async (server) => {
  server.post(
    '/plans',
    {
      onRequest: server.requireEntitlement,
      schema: {
        summary: 'Compute the days of a new plan',
        body: createPlanRequestSchema,
        response: { 200: createPlanResponseSchema },
      },
    },
    async ({ body }) => {
      const nowMs = server.clock.getTime();
      const error = validatePlanRequest(body, nowMs);
      if (error) throw new ApiError(400, error.code, error.message);
      return { planDays: createPlanDays(body, nowMs) };
    },
  );
};
