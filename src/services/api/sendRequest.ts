import type { z } from 'zod';

import { apiErrorSchema } from '../../schemas/common';
import { parseJson } from '../../schemas/parseJson';
import type { Services } from '../Services';
import { ApiRequestError } from './ApiRequestError';

export type HttpServices = Pick<Services, 'apiBaseUrl' | 'fetch' | 'clock'>;

export interface ApiRequest<Result> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  json?: unknown;
  form?: FormData;
  /** An empty response body is validated as null. */
  responseSchema: z.ZodType<Result>;
  /** Covers the response body too. */
  timeoutMs: number;
  token: string | null;
}

function fetchText(services: HttpServices, request: ApiRequest<unknown>, routeName: string) {
  const { method, path, json, form, timeoutMs, token } = request;
  const { clock } = services;
  const abortController = new AbortController();
  const headers: Record<string, string> = { Accept: 'application/json' };
  if (token !== null) headers.Authorization = `Bearer ${token}`;
  if (json !== undefined) headers['Content-Type'] = 'application/json';
  const body = json === undefined ? form : JSON.stringify(json);

  return new Promise<{ response: Response; text: string }>((resolve, reject) => {
    const cancelTimeout = clock.scheduleCallback(clock.getTime() + timeoutMs, () => {
      reject(new ApiRequestError('timeout', `${routeName} timed out after ${timeoutMs} ms`));
      abortController.abort();
    });
    services
      .fetch(services.apiBaseUrl + path, { method, headers, body, signal: abortController.signal })
      .then(async (response) => resolve({ response, text: await response.text() }))
      .catch((cause: unknown) => {
        reject(new ApiRequestError('offline', `${routeName} got no response`, { cause }));
      })
      .finally(cancelTimeout);
  });
}

/** Resolves to the validated response body, or rejects with an `ApiRequestError`. */
export async function sendRequest<Result>(
  services: HttpServices,
  request: ApiRequest<Result>,
): Promise<Result> {
  // The query string stays out of error messages because it can hold coordinates.
  const routeName = `${request.method} ${request.path.split('?')[0]}`;
  const { response, text } = await fetchText(services, request, routeName);
  const { status } = response;

  const result = response.ok ? parseJson(text || 'null', request.responseSchema) : undefined;
  if (result !== undefined) return result;

  const { code, message } = parseJson(text, apiErrorSchema) ?? {
    code: 'invalid_response',
    message: `${routeName} answered ${status} with a body that does not match its schema`,
  };
  const retryAfterSeconds = Number(response.headers.get('Retry-After')) || undefined;
  throw new ApiRequestError('response', message, { status, code, retryAfterSeconds });
}
