import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { readTestPhoto } from '../../../test/helpers/testPhotos';
import {
  applyEffects,
  createExposureEffect,
  createTemperatureEffect,
  createTintEffect,
  encodeJpeg,
} from '../../../test/helpers/testPhotosEffects';
import { PHOTO_ENCODINGS } from '../../../test/helpers/testPhotosEncodings';
import {
  createBlotchEffect,
  createErythemaEffect,
  createSideLightEffect,
  createTanEffect,
} from '../../../test/helpers/testPhotosSkinEffects';
import { measureSkinChange } from './checkIn/measureSkinChange';
import { scoreCheckIn } from './checkIn/scoreCheckIn';
import { classifySkin } from './classifySkin';
import { calculateIta } from './color/colorSpaces';
import { decodePhoto } from './decodePhoto';
import { loadFaceModels } from './face/faceModels';
import { locateFace } from './face/locateFace';
import { correctSkinColor } from './measure/illumination';
import { measurePhoto } from './measurePhoto';
import { requireMeasurement } from './requireMeasurement';

const models = await loadFaceModels();
const portrait = readTestPhoto('portrait');
const image = await decodePhoto(portrait);
const face = locateFace(models, image);
const original = await measureFile(portrait);

async function measureFile(file) {
  return requireMeasurement(await measurePhoto(models, await file));
}

function alterPortrait(...effects) {
  return encodeJpeg(applyEffects(image, effects));
}

function drawOnPortrait(shapes) {
  const svg = `<svg width="${image.width}" height="${image.height}">${shapes}</svg>`;
  return sharp(portrait)
    .composite([{ input: Buffer.from(svg) }])
    .toBuffer();
}

function drawSunglasses() {
  const lenses = face.eyes.map(
    ({ irisCenter: { x, y } }) => `<circle cx="${x}" cy="${y}" r="40"/>`,
  );
  return drawOnPortrait(`<g opacity="0.8">${lenses.join('')}</g>`);
}

function addSecondFace(secondPhoto) {
  return sharp(portrait)
    .extend({ right: image.width })
    .composite([{ input: secondPhoto, gravity: 'east' }])
    .toBuffer();
}

async function measureItaError(file) {
  const ita = calculateIta(correctSkinColor(await measureFile(file)));
  return Math.abs(ita - calculateIta(correctSkinColor(original)));
}

describe('skin colour', () => {
  it.each(Object.entries(PHOTO_ENCODINGS))('is within 3° of ITA as %s', async (_, encode) => {
    expect(await measureItaError(encode(sharp(portrait)).toBuffer())).toBeLessThan(3);
  });

  it.each([
    [
      'a tightly cropped face',
      () => sharp(portrait).extract({ left: 165, top: 240, width: 245, height: 280 }).toBuffer(),
    ],
    [
      'a face above a skin-coloured shirt',
      () => drawOnPortrait('<rect y="530" width="576" height="240" fill="peru"/>'),
    ],
    ['a tilted face', () => sharp(portrait).rotate(25).toBuffer()],
    [
      'a face with a small one in the background',
      async () => addSecondFace(await sharp(portrait).resize(200).toBuffer()),
    ],
  ])('is measured on %s', async (_, createFile) => {
    expect(await measureItaError(createFile())).toBeLessThan(3);
  });

  it.each([
    ['one stop under', createExposureEffect(-1)],
    ['in cool light', createTemperatureEffect(7500)],
    ['in warm light', createTemperatureEffect(5000)],
  ])('gives no darker type %s', async (_, effect) => {
    const { fitzpatrick } = classifySkin(await measureFile(alterPortrait(effect)));
    expect(fitzpatrick).toBeLessThanOrEqual(classifySkin(original).fitzpatrick);
  });
});

describe('refusal', () => {
  it.each([
    ['photo_too_dark', () => readTestPhoto('too-dark')],
    ['photo_clipped', () => alterPortrait(createExposureEffect(1.5))],
    ['photo_tinted', () => alterPortrait(createTemperatureEffect(3000))],
    ['photo_tinted', () => alterPortrait(createTintEffect([0.5, 1, 0.5]))],
    ['photo_greyscale', () => sharp(portrait).toColourspace('b-w').toBuffer()],
    ['photo_blurred', () => sharp(portrait).blur(5).toBuffer()],
    ['multiple_faces', () => addSecondFace(portrait)],
    ['eyes_not_visible', drawSunglasses],
    ['no_face', () => sharp(portrait).resize(1, 1).toBuffer()],
  ])('gives %s', async (errorCode, createFile) => {
    expect(await measurePhoto(models, await createFile())).toEqual({ errorCode });
  });
});

describe('comparison with the previous photo', () => {
  const context = { date: '2027-06-08', profile: { tanLevel: 2 }, previousCheckIns: [] };

  async function scoreEffects(...effects) {
    const current = await measureFile(alterPortrait(...effects));
    return scoreCheckIn(context, measureSkinChange(current, original));
  }

  it.each([
    ['warm light', createTemperatureEffect(5000)],
    ['dim light', createExposureEffect(-1)],
    ['side light', createSideLightEffect(face, 0.7)],
    ['magenta light', createTintEffect([1, 0.92, 1])],
  ])('finds no change under %s', async (_, effect) => {
    expect(await scoreEffects(effect)).toMatchObject({ redness: 0, evenness: 3, tanLevel: 2 });
  });

  it.each(['upperFace', 'wholeFace'])('finds mild erythema of the %s', async (extent) => {
    const effects = [createErythemaEffect(face, 4, extent), createTemperatureEffect(7500)];
    expect(await scoreEffects(...effects)).toMatchObject({ redness: 1, evenness: 3 });
  });

  it('finds blotches', async () => {
    expect((await scoreEffects(createBlotchEffect(face, 1))).evenness).toBeLessThanOrEqual(1);
  });

  it('finds an even tan', async () => {
    const scores = await scoreEffects(createTanEffect(face, 6));
    expect(scores).toMatchObject({ redness: 0, evenness: 3, tanLevel: 3 });
  });
});
