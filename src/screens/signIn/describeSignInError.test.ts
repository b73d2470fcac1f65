import { expect, test } from 'vitest';

import { ApiRequestError } from '../../services/api/ApiRequestError';
import { describeSignInError } from './describeSignInError';

test.each([
  [20, '1 min'],
  [841, '15 min'],
  [7200, '2 h'],
])('a rate limit of %i s is rounded up to %s', (retryAfterSeconds, expectedDelay) => {
  const error = new ApiRequestError('response', '', { status: 429, retryAfterSeconds });
  expect(describeSignInError(error)).toBe(`Too many tries. Try again in ${expectedDelay}.`);
});

test.each(['offline', 'timeout'] as const)('an error of kind %s needs connection', (kind) => {
  expect(describeSignInError(new ApiRequestError(kind, ''))).toContain('needs connection');
});
