import type { FastifyRequest, FastifyServerOptions, LogLevel } from 'fastify';

export interface LogOptions {
  level: LogLevel;
  /** Receives one JSON line for each entry. The default is standard output. */
  stream?: { write: (line: string) => void };
}

interface SerializedError {
  [field: string]: unknown;
  type: string;
  message: string;
  stack: string;
}

/**
 * Keeps an error's class, codes and stack frames. The message is dropped: drizzle, pg, nodemailer
 * and zod quote query parameters, addresses and input in theirs.
 */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error, message: '', stack: '' };
  const { code, responseCode } = error as { code?: unknown; responseCode?: unknown };
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code,
    responseCode,
    message: '',
    stack: stackLines.filter((line) => line.startsWith('    at ')).join('\n'),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Keeps the route pattern only: the URL holds coordinates and the headers hold the token. */
function serializeRequest(request: FastifyRequest) {
  return { method: request.method, url: request.routeOptions.url };
}

/** pino falls back to the error's message, and Fastify quotes the URL in some of its own. */
function sanitizeLogArguments([first, second]: unknown[]): [object, string] {
  if (typeof first === 'string') return sanitizeLogArguments([{}, first]);
  const fields = (first instanceof Error ? { err: first } : (first ?? {})) as { err?: Error };
  const hasOwnMessage = typeof second === 'string' && second !== fields.err?.message;
  return [fields, hasOwnMessage ? second.replace(/\?\S+/g, '') : 'no message'];
}

/** Logs hold no coordinates, photos, codes, tokens, email addresses or IP addresses. */
export function createLoggerOptions(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: { req: serializeRequest, err: serializeError },
    hooks: {
      logMethod(logArguments, method) {
        method.apply(this, sanitizeLogArguments(logArguments));
      },
    },
  };
}
