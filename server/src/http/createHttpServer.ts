import type { Socket } from 'node:net';
import { constants as zlibConstants } from 'node:zlib';

import fastifyCompress from '@fastify/compress';
import fastifyHelmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

import { MINUTE_MS } from '../../../src/engine/time';
import { handleError, handleNotFound, handleParserError } from './handleError';
import { createLoggerOptions, type LogOptions } from './logging';
import { openApiDocument } from './openApi';

export interface HttpOptions {
  log: LogOptions;
  /** IP addresses and CIDR ranges whose `X-Forwarded-For` header identifies the client. */
  trustedProxies?: string[];
}

/**
 * Validates a response and strips undeclared fields. The type provider's serializer encodes, which
 * zod cannot compile, and would cost more than building a forecast does.
 */
function compileSerializer({ schema }: { schema: z.ZodType }) {
  const compiledSchema = z.compile(schema);
  return (body: unknown) => JSON.stringify(compiledSchema.parse(body));
}

/** Clients label an empty body as JSON or as a form, which Fastify would refuse to parse. */
function ignoreContentTypeOfEmptyBody(server: FastifyInstance): void {
  server.addHook('onRequest', async ({ raw: { headers } }) => {
    const hasBody = 'transfer-encoding' in headers || Number(headers['content-length']) > 0;
    if (!hasBody) delete headers['content-type'];
  });
}

/** `close()` ends only idle connections; one that was busy would stay open until it timed out. */
function disableKeepAliveOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}

/**
 * Discards the rest of a body whose request was answered early, because a phone reads the response
 * only after sending all of it. Such a connection is not idle, so `close()` would wait for it.
 */
function discardUnreadBodies(server: FastifyInstance): void {
  const drainingSockets = new Set<Socket>();
  server.addHook('onResponse', async ({ raw, socket }) => {
    if (raw.complete || !socket.readable) return;
    function removeSocket() {
      drainingSockets.delete(socket);
      socket.off('close', removeSocket);
    }
    drainingSockets.add(socket.on('close', removeSocket));
    raw.unpipe().on('end', removeSocket).resume();
  });
  server.addHook('preClose', async () => {
    for (const socket of drainingSockets) socket.destroy();
  });
}

/** A Fastify instance with what all routes share: validation, errors, logs and compression. */
export function createHttpServer({ log, trustedProxies }: HttpOptions): FastifyInstance {
  const server = Fastify({
    logger: createLoggerOptions(log),
    trustProxy: trustedProxies ?? false,
    requestTimeout: MINUTE_MS,
    // Plugins load the vision models and the city index.
    pluginTimeout: MINUTE_MS,
    // A request that arrives on an open connection during shutdown is still served.
    return503OnClosing: false,
    frameworkErrors: handleError,
    clientErrorHandler: handleParserError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(compileSerializer);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(handleNotFound);
  ignoreContentTypeOfEmptyBody(server);
  disableKeepAliveOnClose(server);
  discardUnreadBodies(server);

  server.register(fastifyHelmet);
  // Higher levels save a few hundred bytes of a forecast for three times the CPU time.
  server.register(fastifyCompress, {
    encodings: ['br', 'gzip'],
    brotliOptions: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 3 },
    globalDecompression: false,
  });
  server.register(openApiDocument);
  return server;
}
