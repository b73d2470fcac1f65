import { createRequire } from 'node:module';
import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';

const litertEntryPath = createRequire(import.meta.url).resolve('@litertjs/core');

/** Serves the WebAssembly runtime of the browser preview's face check at /dev/litert/. */
export const litertAssets: FastifyPluginAsync = async (server) => {
  // The preview loads the runtime with a <script> tag from another origin.
  server.addHook('onSend', async (_request, reply) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
  });
  await server.register(fastifyStatic, {
    root: path.resolve(litertEntryPath, '../../wasm'),
    prefix: '/dev/litert/',
  });
};
