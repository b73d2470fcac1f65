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
import { requireMeasurement } from './requireMeasurement';

const UPLOAD_LIMITS = { fileSize: 10 * 1024 * 1024, fieldSize: 100_000, parts: 3 };

const photoSchema = z
  .instanceof(Buffer, { error: 'expected a file' })
  .meta({ type: 'string', format: 'binary' });

/** A part sent as application/json arrives parsed; a text field or a file does not. */
function parseJsonPart(value: unknown, context: z.RefinementCtx): unknown {
  if (typeof value !== 'string' && !Buffer.isBuffer(value)) return value;
  try {
    return JSON.parse(value.toString());
  } catch {
    context.addIssue('expected JSON');
    return z.NEVER;
  }
}

export const visionRoutes: FastifyPluginAsyncZod = async (server) => {
  // Files are buffered in memory and never written anywhere.
  await server.register(multipart, { attachFieldsToBody: 'keyValues', limits: UPLOAD_LIMITS });

  const pool = createPhotoPool({
    onThreadError: (error) => server.log.error({ err: error }, 'photo thread failed'),
  });
  server.addHook('onClose', pool.closePool);
  server.addHook('onRequest', server.requireEntitlement);
  // Under overload, answer before the upload is read.
  server.addHook('onRequest', async () => pool.assertCapacity());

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
        body: z.object({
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
      // The user cannot retake the previous photo, so an unusable one makes this one a baseline.
      const change =
        previousResult && 'measurement' in previousResult
          ? measureSkinChange(current, previousResult.measurement)
          : null;
      const scores = scoreCheckIn(checkInContext, change);
      return resolveCheckIn(checkInContext, scores, server.clock.getTime());
    },
  );
};
