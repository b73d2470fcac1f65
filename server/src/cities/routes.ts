import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { apiErrorSchema, citySchema } from '../../../src/schemas/common';
import { searchCities } from './searchCities';

export const cityRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/cities',
    {
      schema: {
        summary: 'Search cities, islands and regions by name, best match first',
        querystring: z.object({ q: z.string().max(200) }),
        response: { 200: z.array(citySchema), 400: apiErrorSchema },
      },
    },
    async (request) => searchCities(request.query.q),
  );
};
