import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { apiErrorSchema, coordinatesSchema } from '../../../src/schemas/common';
import { forecastSchema } from '../../../src/schemas/forecast';
import { buildForecast } from './buildForecast';
import { resolveLocation } from './resolveLocation';

// `z.coerce` would read an empty parameter as 0, which is a valid coordinate.
const decimalSchema = z
  .string()
  .trim()
  .regex(/^[+-]?(\d+\.?\d*|\.\d+)(e-\d+)?$/, 'expected decimal degrees')
  .transform(Number);

const forecastQuerySchema = z.object({
  lat: decimalSchema.pipe(coordinatesSchema.shape.lat),
  lon: decimalSchema.pipe(coordinatesSchema.shape.lon),
});

export const forecastRoutes: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/forecast',
    {
      schema: {
        summary: 'Hourly UV and temperature, and sun times, for 15 local days',
        querystring: forecastQuerySchema,
        response: { 200: forecastSchema, 400: apiErrorSchema },
      },
    },
    async (request) => buildForecast(resolveLocation(request.query), server.clock.getTime()),
  );
};
