import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const UPLOAD_EDGE_PX = 1280;
const JPEG_QUALITY = 0.9;

/** Writes an upright JPEG copy without EXIF data to the cache directory and returns its URI. */
export async function resizePhoto(photoUri: string, maxEdgePx = UPLOAD_EDGE_PX): Promise<string> {
  const context = ImageManipulator.manipulate(photoUri);
  // The rendered size has the EXIF rotation applied; the size that the camera reports may not.
  const original = await context.renderAsync();
  if (Math.max(original.width, original.height) > maxEdgePx) {
    context.resize(original.width > original.height ? { width: maxEdgePx } : { height: maxEdgePx });
  }
  const resized = await context.renderAsync();
  try {
    return (await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    for (const nativeObject of [context, original, resized]) nativeObject.release();
  }
}
