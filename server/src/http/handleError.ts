import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError } from './ApiError';

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const statusCode = error.statusCode ?? 500;
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  const fallbackCode = statusCode === 413 ? 'too_large' : 'invalid_input';
  const code = error instanceof ApiError ? error.code : fallbackCode;
  return reply.code(statusCode).send({ code, message: error.message });
}
