import type { TextStyle } from 'react-native';

export const SERIF_FONT_FAMILY = 'Fraunces_600SemiBold';

interface TextVariantTokens {
  style: TextStyle;
  /** Large type grows less than body text under the phone's text-size setting. */
  maxScale: number;
}

function createSerifStyle(fontSize: number, lineHeight: number): TextStyle {
  return { fontFamily: SERIF_FONT_FAMILY, fontSize, lineHeight, letterSpacing: fontSize * -0.012 };
}

export const TEXT_VARIANTS = {
  heroNumeral: { style: createSerifStyle(104, 112), maxScale: 1 },
  numeral: { style: createSerifStyle(56, 64), maxScale: 1.1 },
  display: { style: createSerifStyle(34, 40), maxScale: 1.3 },
  title: { style: createSerifStyle(26, 32), maxScale: 1.5 },
  heading: { style: createSerifStyle(20, 26), maxScale: 1.7 },
  button: { style: { fontSize: 16, lineHeight: 22, fontWeight: '600' }, maxScale: 1.6 },
  body: { style: { fontSize: 15, lineHeight: 22 }, maxScale: 2 },
  bodyStrong: { style: { fontSize: 15, lineHeight: 22, fontWeight: '600' }, maxScale: 2 },
  caption: { style: { fontSize: 13, lineHeight: 18 }, maxScale: 2 },
  captionStrong: { style: { fontSize: 13, lineHeight: 18, fontWeight: '600' }, maxScale: 2 },
  overline: {
    style: {
      fontSize: 11,
      lineHeight: 16,
      fontWeight: '700',
      letterSpacing: 2.4,
      textTransform: 'uppercase',
    },
    maxScale: 1.6,
  },
  /** Chart axes and tab labels, whose width is fixed. */
  label: { style: { fontSize: 11, lineHeight: 14, fontWeight: '600' }, maxScale: 1.15 },
} satisfies Record<string, TextVariantTokens>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
