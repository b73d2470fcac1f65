import { expect, it } from 'vitest';

import { readTestPhoto } from '../../../test/helpers/testPhotos';
import { loadPhoneFaceModel } from '../../../test/helpers/testPhotosFaceModel';
import { createModelInput, getThumbnailSize, isFaceDetected } from './faceModel';

const runModel = await loadPhoneFaceModel();

it.each([
  ['portrait', true],
  ['too-dark', true],
  ['no-face', false],
])('detects a face in %s: %s', async (name, expected) => {
  expect(isFaceDetected(await runModel(readTestPhoto(name)))).toBe(expected);
});

it('keeps the aspect ratio in the thumbnail', () => {
  expect(getThumbnailSize({ width: 960, height: 1280 })).toEqual({ width: 96, height: 128 });
});

it('centres the thumbnail on black and scales it from -1 to 1', () => {
  const input = createModelInput({ width: 1, height: 1, data: [255, 0, 255, 255] });
  const centerOffset = (63 * 128 + 63) * 3;
  expect([...input.subarray(centerOffset - 1, centerOffset + 4)]).toEqual([-1, 1, -1, 1, -1]);
});
