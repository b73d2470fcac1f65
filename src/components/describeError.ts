import { ApiRequestError } from '../services/api/ApiRequestError';

/** A sentence for the user about a failed request or a failed write to the phone's storage. */
export function describeError(error: unknown): string {
  if (!(error instanceof ApiRequestError)) {
    return 'That didn’t work. Check that your phone has free space, then try again.';
  }
  if (error.kind === 'offline') return 'This needs connection. Go online and try again.';
  if (error.kind === 'timeout')
    return 'That took too long. It needs connection, so check your signal and try again.';
  if (error.status === 401) return 'Your sign-in has expired. Sign in again to continue.';
  if (error.status === 402) return 'This needs an active subscription.';
  if (error.status === 429) return 'Too many tries. Wait a little and try again.';
  return 'Sunpace couldn’t do that just now. Try again in a moment.';
}
