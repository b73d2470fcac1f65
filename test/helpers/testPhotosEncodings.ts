import sharp, { type Sharp } from 'sharp';

/** Saves the same picture in another way, as phones and editors do. */
export const PHOTO_ENCODINGS: Record<string, (image: Sharp) => Sharp> = {
  PNG: (image) => image.png(),
  '16-bit PNG': (image) => image.toColourspace('rgb16').png(),
  WebP: (image) => image.webp({ quality: 90 }),
  'EXIF-rotated JPEG': (image) =>
    image.rotate(270).withMetadata({ orientation: 6 }).jpeg({ quality: 90 }),
  'mirrored JPEG': (image) => image.flop().jpeg({ quality: 90 }),
  'Display P3 JPEG': (image) => image.withIccProfile('p3').jpeg({ quality: 90 }),
  'PNG with alpha': (image) => image.ensureAlpha(0.8).png(),
  '12-megapixel JPEG': (image) =>
    image.resize(3000, 4000, { fit: 'contain' }).jpeg({ quality: 90 }),
};

export function createBlankPng(width: number, height: number): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } })
    .png()
    .toBuffer();
}
