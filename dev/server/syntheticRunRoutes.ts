import { eq } from 'drizzle-orm';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { writeRun } from '../../server/src/forecast/store/writeRun';
import { forecastRuns } from '../../server/src/forecast/tables';
import { toInstant } from '../../src/engine/time';
import { instantSchema } from '../../src/schemas/common';
import { createSyntheticRun, type SyntheticSky } from './syntheticRun';

const DEFAULT_SKY: SyntheticSky = { cloudyDayOffsets: [1, 5, 9], overcastDayOffsets: [3, 8, 12] };

const dayOffsetsSchema = z.array(z.int().min(0).max(16)).max(17).optional();
const skySchema = z.strictObject({
  cloudyDayOffsets: dayOffsetsSchema,
  overcastDayOffsets: dayOffsetsSchema,
});

export const syntheticRunRoutes: FastifyPluginAsyncZod = async (server) => {
  server.put(
    '/dev/forecast-run',
    {
      schema: {
        body: skySchema.nullish(),
        response: { 200: z.object({ runTime: instantSchema, isSynthetic: z.boolean() }) },
      },
    },
    async ({ body }) => {
      const sky =
        body?.cloudyDayOffsets || body?.overcastDayOffsets
          ? { cloudyDayOffsets: [], overcastDayOffsets: [], ...body }
          : DEFAULT_SKY;
      const run = createSyntheticRun(server.clock.getTime(), sky);
      await writeRun(server.database, run);
      return { runTime: toInstant(run.runTimeMs), isSynthetic: run.isSynthetic };
    },
  );

  server.delete(
    '/dev/forecast-run',
    { schema: { response: { 204: z.undefined() } } },
    async (_request, reply) => {
      await server.database.delete(forecastRuns).where(eq(forecastRuns.isSynthetic, true));
      return reply.code(204).send();
    },
  );
};
