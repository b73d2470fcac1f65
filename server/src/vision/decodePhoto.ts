import sharp from 'sharp';

import { PhotoError } from './PhotoError';

/** 8-bit sRGB pixels, three channels, row by row. */
export interface RgbImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

/** JPEG, PNG and WebP. libvips would also parse SVG, TIFF and others, even to read a header. */
const FILE_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const MAX_PIXEL_COUNT = 50_000_000;
/** A selfie's sclera is still some hundreds of pixels at this size. */
const MAX_DECODED_SIDE = 1024;

// libvips would otherwise keep recent photos in its operation cache.
sharp.cache(false);

function throwInvalidPhoto(): never {
  throw new PhotoError('invalid_photo');
}

/** Decodes a JPEG, PNG or WebP file, applying its EXIF orientation and its colour profile. */
export async function decodePhoto(file: Uint8Array): Promise<RgbImage> {
  if (!FILE_SIGNATURE.test(String.fromCharCode(...file.subarray(0, 12)))) throwInvalidPhoto();
  const image = sharp(file, { limitInputPixels: false, failOn: 'error', autoOrient: true });

  const { width, height } = await image.metadata().catch(throwInvalidPhoto);
  if (width * height > MAX_PIXEL_COUNT) throw new PhotoError('photo_too_large');

  const { data, info } = await image
    .resize(MAX_DECODED_SIDE, MAX_DECODED_SIDE, { fit: 'inside', withoutEnlargement: true })
    .removeAlpha()
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(throwInvalidPhoto);
  return { width: info.width, height: info.height, pixels: data };
}
