import sharp, { type OverlayOptions } from 'sharp';

const GAP_PX = 16;
const LABEL_HEIGHT_PX = 24;
/** A taller sheet is too small to read when it is fitted to a screen. */
const MAX_IMAGE_HEIGHT_PX = 2200;

export interface SheetImage {
  label: string;
  path: string;
  /** The width on the sheet. */
  width: number;
}

function drawLabel(label: string, width: number): Buffer {
  const text = label.replace(/[<&]/g, '');
  return Buffer.from(
    `<svg width="${width}" height="${LABEL_HEIGHT_PX}">
      <text y="16" font-family="sans-serif" font-size="13" fill="white">${text}</text>
    </svg>`,
  );
}

async function loadImage({ label, path, width }: SheetImage) {
  const { data, info } = await sharp(path).resize({ width }).toBuffer({ resolveWithObject: true });
  const height = Math.min(info.height, MAX_IMAGE_HEIGHT_PX);
  return {
    height,
    label: height < info.height ? `${label} (cropped)` : label,
    input: await sharp(data).extract({ left: 0, top: 0, width, height }).toBuffer(),
  };
}

/** Lays out `rows` of labelled images in one PNG file. */
export async function writeContactSheet(rows: SheetImage[][], path: string): Promise<void> {
  const overlays: OverlayOptions[] = [];
  let [width, height] = [0, GAP_PX];
  for (const row of rows) {
    const top = height;
    let left = GAP_PX;
    for (const image of row) {
      const loaded = await loadImage(image);
      overlays.push(
        { input: drawLabel(loaded.label, image.width), left, top },
        { input: loaded.input, left, top: top + LABEL_HEIGHT_PX },
      );
      left += image.width + GAP_PX;
      width = Math.max(width, left);
      height = Math.max(height, top + LABEL_HEIGHT_PX + loaded.height + GAP_PX);
    }
  }
  await sharp({ create: { width, height, channels: 3, background: 'slategray' } })
    .composite(overlays)
    .toFile(path);
}
