import { describe, expect, test } from 'vitest';

import { TONE_COLORS } from '../components/ui/tones';
import { HERO_GRADIENTS, THEME_COLORS, UV_BAND_COLORS, UV_BAND_LABEL_COLOR } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

function parseHexColor(color: string) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

function blendOverlay(background: number[], rgbaColor: string) {
  const overlay = rgbaColor.match(/[\d.]+/g)!.map(Number);
  const alpha = overlay[3]!;
  return background.map((channel, index) => channel * (1 - alpha) + overlay[index]! * alpha);
}

/** WCAG 2 relative luminance. */
function calculateLuminance(channels: number[]) {
  const [red, green, blue] = channels.map((channel) => {
    const value = channel / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function calculateContrast(foregroundColor: string, background: string | number[]) {
  const backgroundChannels =
    typeof background === 'string' ? parseHexColor(background) : background;
  const luminances = [parseHexColor(foregroundColor), backgroundChannels].map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('%s theme', (scheme) => {
  const colors = THEME_COLORS[scheme];
  const textColors = ['text', 'secondaryText', 'action', 'success', 'warning', 'danger'] as const;
  const surfaces = ['page', 'card', 'inset', 'sheet', 'accentSurface'] as const;

  const textPairs = [
    ...textColors.flatMap((foreground) =>
      surfaces.map((background) => ({ foreground, background })),
    ),
    ...Object.values(TONE_COLORS).flatMap(({ foreground, background }) =>
      [foreground, 'text' as const, 'action' as const].map((color) => ({
        foreground: color,
        background,
      })),
    ),
    { foreground: 'actionLabel', background: 'action' } as const,
    { foreground: 'accentLabel', background: 'accent' } as const,
    { foreground: 'page', background: 'text' } as const,
  ];

  test.each(textPairs)(
    '$foreground on $background has text contrast',
    ({ foreground, background }) => {
      expect(calculateContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );

  test.each(Object.entries(HERO_GRADIENTS[scheme]))(
    'text on the %s hero has text contrast',
    (_tint, stops) => {
      const backgrounds = stops.map(parseHexColor).flatMap((stop) => {
        const underBothOrbs = blendOverlay(blendOverlay(stop, colors.heroOrb), colors.heroOrb);
        return [stop, underBothOrbs, blendOverlay(stop, colors.heroPanel)];
      });
      const contrasts = backgrounds.map((background) => calculateContrast(colors.text, background));
      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test('a control outline stands out on a card', () => {
    expect(calculateContrast(colors.controlBorder, colors.card)).toBeGreaterThanOrEqual(
      MIN_CONTROL_CONTRAST,
    );
  });
});

test.each(Object.entries(UV_BAND_COLORS))(
  'the label on the %s band has text contrast',
  (_band, color) => {
    expect(calculateContrast(UV_BAND_LABEL_COLOR, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  },
);
