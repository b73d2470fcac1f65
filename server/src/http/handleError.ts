import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { createUnauthorizedError } from '../auth/guards';
import { isConnectionError, isInvalidCharacterError, isMissingUserError } from '../database/errors';
import { ApiError } from './ApiError';
import { RateLimitError } from './RateLimitError';

const MAX_REPORTED_ISSUE_COUNT = 5;

/** For the 4xx errors that Fastify and its plugins raise. Any other is `invalid_input`. */
const CODES_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  408: 'request_timeout',
  413: 'too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
  431: 'too_large',
};

function createClientError(statusCode: number, message: string): ApiError {
  return new ApiError(statusCode, CODES_BY_STATUS[statusCode] ?? 'invalid_input', message);
}

/** Names each invalid field, such as `email: Invalid email address`. */
function describeValidationIssues({ validation = [], validationContext }: FastifyError): string {
  return validation
    .slice(0, MAX_REPORTED_ISSUE_COUNT)
    .map(({ instancePath, message }) => {
      const fieldPath = instancePath.slice(1).replaceAll('/', '.') || validationContext;
      return `${fieldPath}: ${message}`;
    })
    .join('; ');
}

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) return createClientError(400, describeValidationIssues(error));

  const { statusCode = 500 } = error;
  if (statusCode >= 400 && statusCode < 500) return createClientError(statusCode, error.message);
  if (isMissingUserError(error)) return createUnauthorizedError();
  if (isInvalidCharacterError(error)) return createClientError(400, 'Text must not contain U+0000');
  if (isConnectionError(error)) {
    return new ApiError(503, 'service_unavailable', 'A service that the API needs is unavailable');
  }
  return new ApiError(500, 'internal_error', 'The server failed to handle the request');
}

export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { statusCode, code, message } = toApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  else if (error.cause) request.log.warn({ err: error }, 'request refused');

  if (error instanceof RateLimitError) reply.header('retry-after', error.retryAfterSeconds);
  reply.code(statusCode).send({ code, message });
}

export function handleNotFound(request: FastifyRequest): never {
  throw createClientError(404, `No route matches ${request.method} ${request.url.split('?')[0]}`);
}

const STATUSES_BY_PARSER_CODE: Record<string, number> = {
  ERR_HTTP_REQUEST_TIMEOUT: 408,
  HPE_HEADER_OVERFLOW: 431,
};

/** Answers a request that Node's HTTP parser rejected, for which there is no reply object. */
export function handleParserError(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const statusCode = STATUSES_BY_PARSER_CODE[error.code] ?? 400;
    const { code, message } = createClientError(statusCode, error.message);
    const body = JSON.stringify({ code, message });
    const headerLines = [
      `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
      'Connection: close',
      'Content-Type: application/json',
      `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    socket.write(`${headerLines.join('\r\n')}\r\n\r\n${body}`);
  }
  socket.destroy();
}
