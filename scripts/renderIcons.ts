// Renders assets/*.png from assets/source/*.svg. Run with `npx tsx scripts/renderIcons.ts`.
import path from 'node:path';

import sharp from 'sharp';

const ASSETS_DIRECTORY = path.join(import.meta.dirname, '../assets');
const ICON_SIZE = 1024;
/** Android launchers keep the central 66 dp of an adaptive icon's 108 dp. */
const ADAPTIVE_MARK_SIZE = 544;

function getAssetPath(fileName: string): string {
  return path.join(ASSETS_DIRECTORY, fileName);
}

/** The mark, centred on a transparent square of `canvasSize` pixels. */
function renderMark(markSize: number, canvasSize: number): Promise<Buffer> {
  const margin = (canvasSize - markSize) / 2;
  return sharp(getAssetPath('source/mark.svg'))
    .resize(markSize)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: '#0000' })
    .toBuffer();
}

/** Android draws themed and notification icons from the alpha channel of a white image. */
function convertToWhite(image: Buffer): Promise<Buffer> {
  return sharp(image).linear(0, 255).toBuffer();
}

/** The App Store rejects an icon with an alpha channel. */
async function renderOpaqueIcon(): Promise<Buffer> {
  const image = await sharp(getAssetPath('source/background.svg'))
    .composite([{ input: await renderMark(780, ICON_SIZE) }])
    .toBuffer();
  return sharp(image).removeAlpha().toBuffer();
}

const adaptiveIcon = await renderMark(ADAPTIVE_MARK_SIZE, ICON_SIZE);
const images = {
  'icon.png': await renderOpaqueIcon(),
  'adaptive-icon.png': adaptiveIcon,
  'adaptive-icon-monochrome.png': await convertToWhite(adaptiveIcon),
  'splash-icon.png': await renderMark(896, ICON_SIZE),
  'notification-icon.png': await convertToWhite(await renderMark(92, 96)),
};

for (const [fileName, image] of Object.entries(images)) {
  await sharp(image).png({ compressionLevel: 9 }).toFile(getAssetPath(fileName));
}
