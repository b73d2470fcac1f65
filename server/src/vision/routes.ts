import multipart from '@fastify/multipart';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { resolveCheckIn } from '../../../src/engine/checkIn/resolveCheckIn';
import { checkInContextSchema, checkInResultSchema } from '../../../src/schemas/checkIn';
import { skinAnalysisSchema } from '../../../src/schemas/skin';
import { measureSkinChange } from './checkIn/measureSkinChange';
import { scoreCheckIn } from './checkIn/scoreCheckIn';
import { classifySkin } from './classifySkin';
import { createPhotoPool } from './photoPool';
import { getPreviousMeasurement, requireMeasurement } from './requireMeasurement';
import { parseJsonPart, photoSchema, readMultipartBody, UPLOAD_LIMITS } from './uploads';

export const visionRoutes: FastifyPluginAsyncZod = async (server) => {
  await server.register(multipart, { limits: UPLOAD_LIMITS });

  const pool = createPhotoPool({
    onThreadError: (error) => server.log.error({ err: error }, 'photo thread failed'),
  });
  server.addHook('onClose', pool.closePool);
  server.addHook('onRequest', server.requireEntitlement);
  // Under overload, answer before the upload is read.
  server.addHook('onRequest', async () => pool.assertCapacity());
  server.addHook('preValidation', readMultipartBody);

  server.post(
    '/skin/analyze',
    {
      schema: {
        summary: 'Estimate skin type, undertone and tan level from a selfie',
        consumes: ['multipart/form-data'],
        body: z.object({ photo: photoSchema }),
        response: { 200: skinAnalysisSchema },
      },
    },
    async ({ body }) => classifySkin(requireMeasurement(await pool.measurePhoto(body.photo))),
  );

  server.post(
    '/checkins/analyze',
    {
      schema: {
        summary: 'Compare a morning photo with the previous one and adjust the plan',
        consumes: ['multipart/form-data'],
        // A misnamed previousPhoto must not pass as a baseline with no redness.
        body: z.strictObject({
          currentPhoto: photoSchema,
          previousPhoto: photoSchema.optional(),
          checkInContext: z.preprocess(parseJsonPart, checkInContextSchema),
        }),
        response: { 200: checkInResultSchema },
      },
    },
    async ({ body: { currentPhoto, previousPhoto, checkInContext } }) => {
      const [currentResult, previousResult] = await Promise.all([
        pool.measurePhoto(currentPhoto),
        previousPhoto && pool.measurePhoto(previousPhoto),
      ]);
      const current = requireMeasurement(currentResult);
      const previous = previousResult && getPreviousMeasurement(previousResult);
      const change = previous ? measureSkinChange(current, previous) : null;
      const scores = scoreCheckIn(checkInContext, change);
      return resolveCheckIn(checkInContext, scores, server.clock.getTime());
    },
  );
};
