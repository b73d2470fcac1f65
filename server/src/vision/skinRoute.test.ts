import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createTestServer } from '../../../test/helpers/createTestServer';
import { createPhotoForm, readTestPhoto } from '../../../test/helpers/testPhotos';
import { createBlankPng } from '../../../test/helpers/testPhotosEncodings';

const portrait = readTestPhoto('portrait');
let testServer;
let subscriberHeaders;

beforeAll(async () => {
  testServer = await createTestServer();
  subscriberHeaders = (await testServer.signIn()).headers;
});
afterAll(() => testServer.close());

async function postSkinAnalysis(body, headers = subscriberHeaders) {
  const response = await fetch(`${testServer.url}/skin/analyze`, { method: 'POST', headers, body });
  return { status: response.status, ...(await response.json()) };
}

function analyzePhoto(photo, headers = subscriberHeaders) {
  return postSkinAnalysis(createPhotoForm({ photo }), headers);
}

describe('POST /skin/analyze', () => {
  it('returns the type, undertone and tan level of a portrait', async () => {
    expect(await analyzePhoto(portrait)).toEqual({
      status: 200,
      fitzpatrick: 2,
      undertone: 'warm',
      tanLevel: 1,
    });
  });

  it('answers 401 without a token', async () => {
    expect(await analyzePhoto(portrait, {})).toMatchObject({ status: 401 });
  });

  it.each(['none', 'expired'])('answers 402 when the entitlement is %s', async (entitlement) => {
    const { headers } = await testServer.signIn({ entitlement });
    expect(await analyzePhoto(portrait, headers)).toMatchObject({ status: 402 });
  });

  it('answers 422 for a photo with no face', async () => {
    const result = await analyzePhoto(readTestPhoto('no-face'));
    expect(result).toMatchObject({ status: 422, code: 'no_face' });
  });

  it('answers 403 with the reason for a refused photo', async () => {
    const result = await analyzePhoto(readTestPhoto('too-dark'));
    expect(result).toMatchObject({ status: 403, code: 'photo_too_dark' });
  });

  it.each(['jpeg', 'png', 'webp'])('answers 400 for a truncated %s file', async (format) => {
    const file = await sharp(portrait).toFormat(format).toBuffer();
    const result = await analyzePhoto(file.subarray(0, Math.floor(file.length * 0.9)));
    expect(result).toMatchObject({ status: 400, code: 'invalid_photo' });
  });

  it.each([
    ['an empty file', ''],
    ['a text file', 'not an image'],
    ['an SVG file', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('answers 400 for %s', async (_, text) => {
    expect(await analyzePhoto(Buffer.from(text))).toMatchObject({ status: 400 });
  });

  it.each([
    ['a form without the photo field', createPhotoForm({ picture: portrait })],
    ['text in the photo field', createPhotoForm({ photo: 'selfie.jpg' })],
    ['a request without a body', undefined],
  ])('answers 400 for %s', async (_, body) => {
    expect(await postSkinAnalysis(body)).toMatchObject({ status: 400, code: 'invalid_input' });
  });

  it.each([
    ['no boundary', 'multipart/form-data', '--edge--'],
    [
      'an unfinished part',
      'multipart/form-data; boundary=edge',
      '--edge\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc',
    ],
  ])('answers 400 for a multipart body with %s', async (_, contentType, body) => {
    const headers = { ...subscriberHeaders, 'content-type': contentType };
    expect(await postSkinAnalysis(body, headers)).toMatchObject({ status: 400 });
  });

  it('answers 413 for a file over 10 MB', async () => {
    const file = Buffer.concat([portrait, Buffer.alloc(10 * 1024 * 1024)]);
    expect(await analyzePhoto(file)).toMatchObject({ status: 413, code: 'too_large' });
  });

  it('answers 413 for over 50 megapixels, from the header alone', async () => {
    const header = (await createBlankPng(7100, 7100)).subarray(0, 1000);
    expect(await analyzePhoto(header)).toMatchObject({ status: 413, code: 'photo_too_large' });
  });
});
