import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '../../../src/schemas/sync';
import { MAX_PUSH_BYTES } from './limits';
import { readChanges } from './readChanges';
import { storeRecords } from './storeRecords';

/** Sync needs no subscription: a user's history stays theirs after it ends. */
export const syncRoutes: FastifyPluginAsyncZod = async (server) => {
  server.put(
    '/sync',
    {
      onRequest: server.requireUser,
      bodyLimit: MAX_PUSH_BYTES,
      schema: {
        summary: 'Merge records into the account',
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
    },
    async ({ userId, body }) => ({
      rejections: await storeRecords(server.database, userId, body.records),
    }),
  );

  server.get(
    '/sync',
    {
      onRequest: server.requireUser,
      schema: {
        summary: 'List the records that changed after a cursor',
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema },
      },
    },
    ({ userId, query }) => readChanges(server.database, userId, query.cursor),
  );
};
