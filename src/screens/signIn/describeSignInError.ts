import { describeError } from '../../components/describeError';
import { formatMinutes } from '../../components/format/quantityFormat';
import { ApiRequestError, isConnectionError } from '../../services/api/ApiRequestError';

export function isInvalidCodeError(error: unknown): boolean {
  return error instanceof ApiRequestError && error.code === 'code_invalid';
}

export function describeSignInError(error: unknown): string {
  if (isConnectionError(error)) {
    return 'Signing in needs connection. Check your signal and try again.';
  }
  if (isInvalidCodeError(error)) {
    return 'Code invalid. Use the newest email, or send a new code.';
  }
  if (error instanceof ApiRequestError && error.status === 429 && error.retryAfterSeconds) {
    return `Too many tries. Try again in ${formatMinutes(Math.ceil(error.retryAfterSeconds / 60))}.`;
  }
  return describeError(error);
}
