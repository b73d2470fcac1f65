import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { apiErrorSchema, coordinatesSchema } from '../../../src/schemas/common';
import { forecastSchema } from '../../../src/schemas/forecast';
import { buildForecast } from './buildForecast';
import { resolveLocation } from './resolveLocation';
import { createPointSeriesReader } from './store/readPointSeries';

// `z.coerce` would read an empty parameter as 0, which is a valid coordinate.
const decimalSchema = z
  .string()
  .trim()
  .regex(/^[+-]?(\d+(\.\d*)?|\.\d+)(e-\d+)?$/i, 'expected decimal degrees, such as -3.7')
  .transform(Number);

const forecastQuerySchema = z.object({
  lat: decimalSchema.pipe(coordinatesSchema.shape.lat),
  lon: decimalSchema.pipe(coordinatesSchema.shape.lon),
});

export const forecastRoutes: FastifyPluginAsyncZod = async (server) => {
  const readPointSeries = createPointSeriesReader(server.database);

  server.get(
    '/forecast',
    {
      schema: {
        summary: 'Hourly UV and temperature, and sun times, for 15 local days',
        querystring: forecastQuerySchema,
        response: { 200: forecastSchema, 400: apiErrorSchema },
      },
      // A forecast is under 64 kB, and one call compresses it for less than a stream costs.
      compress: { syncThreshold: 65_536 },
      // Validating 360 computed hours would cost more than computing them; tests check the schema.
      serializerCompiler: () => (body) => JSON.stringify(body),
    },
    async (request) => {
      const nowMs = server.clock.getTime();
      // The estimate needs no database, so an outage does not take the UV away.
      const series = await readPointSeries(request.query, nowMs).catch((error: unknown) => {
        request.log.error({ err: error }, 'the model run could not be read');
        return null;
      });
      return buildForecast(resolveLocation(request.query), series, nowMs);
    },
  );
};
