import { expect, test } from 'vitest';

import { photoRefusalSchema } from '../../schemas/skin';
import { ApiRequestError } from '../../services/api/ApiRequestError';
import { NoFaceError } from '../../state/photos/NoFaceError';
import { describePhotoError } from './describePhotoError';

const describeResponse = (status: number, code: string) =>
  describePhotoError(new ApiRequestError('response', '', { status, code }));

test('each refusal has a tip of its own', () => {
  const codes = [...photoRefusalSchema.options, 'unknown_refusal'];
  const messages = codes.map((code) => describeResponse(403, code).message);
  expect(new Set(messages).size).toBe(codes.length);
});

test('the phone and the server report a missing face alike', () => {
  expect(describeResponse(422, 'no_face')).toEqual(describePhotoError(new NoFaceError()));
});

test.each([
  [401, 'unauthorized', '/sign-in'],
  [402, 'entitlement_required', '/paywall'],
  [500, 'internal', undefined],
])('status %i (%s) leads to %s', (status, code, expectedRoute) => {
  expect(describeResponse(status, code).prerequisite?.route).toBe(expectedRoute);
});
