import sharp from 'sharp';

import { PhotoError } from './PhotoError';

/** 8-bit sRGB pixels, three channels, row by row. */
export interface RgbImage {
  width: number;
  height: number;
  pixels: Uint8Array;
}

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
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
  if (file.length === 0) throwInvalidPhoto();
  const image = sharp(file, { limitInputPixels: false, failOn: 'error', autoOrient: true });

  const { format, width, height } = await image.metadata().catch(throwInvalidPhoto);
  if (!SUPPORTED_FORMATS.includes(format)) throwInvalidPhoto();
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
