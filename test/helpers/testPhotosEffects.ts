import sharp from 'sharp';

import {
  calculateLuminance,
  convertRgbToLab,
  type Lab,
  mapChannels,
  readLinearPixel,
  type Rgb,
} from '../../server/src/vision/color/colorSpaces';
import type { RgbImage } from '../../server/src/vision/decodePhoto';
import type { Point } from '../../server/src/vision/face/geometry';

/** Maps a linear-light pixel at `point` to its new colour. */
export type PhotoEffect = (color: Rgb, point: Point) => Rgb;

/** Linear sRGB of a black body, by temperature in kelvin (CIE 1931, 2° observer). */
const BLACK_BODY_COLORS = {
  3000: [1, 0.479, 0.154],
  4000: [1, 0.653, 0.377],
  5000: [1, 0.793, 0.629],
  6500: [1, 0.944, 0.993],
  7500: [1, 1.017, 1.208],
} as const;

const LINEAR_STEP_COUNT = 65_535;
const BYTE_BY_LINEAR_STEP = Uint8ClampedArray.from({ length: LINEAR_STEP_COUNT + 1 }, (_, step) => {
  const value = step / LINEAR_STEP_COUNT;
  return 255 * (value <= 0.0031308 ? 12.92 * value : 1.055 * value ** (1 / 2.4) - 0.055);
});

function encodeChannel(value: number): number {
  return BYTE_BY_LINEAR_STEP[Math.round(Math.max(0, value) * LINEAR_STEP_COUNT)] ?? 255;
}

export function applyEffects(image: RgbImage, effects: PhotoEffect[]): RgbImage {
  const pixels = new Uint8Array(image.pixels.length);
  for (let index = 0; index < image.width * image.height; index++) {
    const point = { x: (index % image.width) + 0.5, y: Math.floor(index / image.width) + 0.5 };
    let color = readLinearPixel(image.pixels, index * 3);
    for (const effect of effects) color = effect(color, point);
    pixels[index * 3] = encodeChannel(color[0]);
    pixels[index * 3 + 1] = encodeChannel(color[1]);
    pixels[index * 3 + 2] = encodeChannel(color[2]);
  }
  return { ...image, pixels };
}

/** Encodes as a phone does: JPEG with 4:2:0 chroma subsampling. */
export function encodeJpeg({ width, height, pixels }: RgbImage): Promise<Buffer> {
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 90 })
    .toBuffer();
}

/** A light of colour `tint` and unchanged luminance, which the camera does not balance. */
export function createTintEffect(tint: Rgb): PhotoEffect {
  const luminance = calculateLuminance(tint);
  const gains = mapChannels((channel) => tint[channel] / luminance);
  return (color) => [color[0] * gains[0], color[1] * gains[1], color[2] * gains[2]];
}

export function createTemperatureEffect(kelvin: keyof typeof BLACK_BODY_COLORS): PhotoEffect {
  return createTintEffect(
    mapChannels((channel) => BLACK_BODY_COLORS[kelvin][channel] / BLACK_BODY_COLORS[6500][channel]),
  );
}

export function createExposureEffect(stops: number): PhotoEffect {
  const gain = 2 ** stops;
  return (color) => [color[0] * gain, color[1] * gain, color[2] * gain];
}

function expandTristimulus(value: number): number {
  return value > 6 / 29 ? value ** 3 : (108 / 841) * (value - 4 / 29);
}

/** Adds `weight` times `shift` to a colour in CIELAB. */
export function shiftLab(color: Rgb, shift: Lab, weight: number): Rgb {
  if (weight === 0) return color;
  const { lightness, a, b } = convertRgbToLab(color);
  const compressedY = (lightness + weight * shift.lightness + 16) / 116;
  const x = 0.9505 * expandTristimulus(compressedY + (a + weight * shift.a) / 500);
  const y = expandTristimulus(compressedY);
  const z = 1.089 * expandTristimulus(compressedY - (b + weight * shift.b) / 200);
  return [
    3.2406 * x - 1.5372 * y - 0.4986 * z,
    -0.9689 * x + 1.8758 * y + 0.0415 * z,
    0.0557 * x - 0.204 * y + 1.057 * z,
  ];
}
