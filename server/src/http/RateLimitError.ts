import { ApiError } from './ApiError';

/** A 429 response with a `Retry-After` header. */
export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super(429, 'rate_limited', `Too many requests; retry after ${retryAfterSeconds} seconds`);
  }
}
