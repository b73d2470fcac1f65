/** Linear-light sRGB, 0 to 1. */
export type Rgb = readonly [red: number, green: number, blue: number];

/** CIELAB under D65. */
export interface Lab {
  lightness: number;
  a: number;
  b: number;
}

const LINEAR_BY_BYTE = Float64Array.from({ length: 256 }, (_, byte) => {
  const value = byte / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
});

function readLinearValue(pixels: Uint8Array, offset: number): number {
  return LINEAR_BY_BYTE[pixels[offset] ?? 0] ?? 0;
}

export function readLinearPixel(pixels: Uint8Array, offset: number): Rgb {
  return [
    readLinearValue(pixels, offset),
    readLinearValue(pixels, offset + 1),
    readLinearValue(pixels, offset + 2),
  ];
}

export function mapChannels(getValue: (channel: 0 | 1 | 2) => number): Rgb {
  return [getValue(0), getValue(1), getValue(2)];
}

export function calculateMeanColor(colors: readonly Rgb[]): Rgb {
  return mapChannels(
    (channel) => colors.reduce((sum, color) => sum + color[channel], 0) / colors.length,
  );
}

export function calculateLuminance([red, green, blue]: Rgb): number {
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function compressTristimulus(value: number): number {
  return value > 216 / 24389 ? Math.cbrt(value) : (841 / 108) * value + 4 / 29;
}

export function convertRgbToLab(color: Rgb): Lab {
  const [red, green, blue] = color;
  const x = compressTristimulus((0.4124 * red + 0.3576 * green + 0.1805 * blue) / 0.9505);
  const y = compressTristimulus(calculateLuminance(color));
  const z = compressTristimulus((0.0193 * red + 0.1192 * green + 0.9505 * blue) / 1.089);
  return { lightness: 116 * y - 16, a: 500 * (x - y), b: 200 * (y - z) };
}

/** The individual typology angle in degrees. Lighter skin has a higher angle. */
export function calculateIta({ lightness, b }: Lab): number {
  return (Math.atan2(lightness - 50, b) * 180) / Math.PI;
}

export function calculateHueAngle({ a, b }: Lab): number {
  return (Math.atan2(b, a) * 180) / Math.PI;
}
