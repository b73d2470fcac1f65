/** "offline" is any failure to reach the server; "response" is an error or unreadable response. */
export type ApiRequestErrorKind = 'offline' | 'timeout' | 'response';

interface ApiRequestErrorOptions extends ErrorOptions {
  status?: number;
  code?: string;
  retryAfterSeconds?: number;
}

export class ApiRequestError extends Error {
  override readonly name = 'ApiRequestError';
  readonly kind: ApiRequestErrorKind;
  /** The HTTP status. Null unless `kind` is "response". */
  readonly status: number | null;
  /** The server's error code, or "invalid_response" for a body that fails its schema. */
  readonly code: string | null;
  readonly retryAfterSeconds: number | null;

  constructor(kind: ApiRequestErrorKind, message: string, options: ApiRequestErrorOptions = {}) {
    super(message, options);
    this.kind = kind;
    this.status = options.status ?? null;
    this.code = options.code ?? null;
    this.retryAfterSeconds = options.retryAfterSeconds ?? null;
  }
}

/** True if `error` is a request that got no response. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiRequestError && error.kind !== 'response';
}
