import type { UvBand } from '../engine/uvBand';
import type { Fitzpatrick } from '../schemas/skin';

export type ColorScheme = 'light' | 'dark';

/** The top and bottom colours of a gradient. */
export type GradientStops = readonly [string, string];

const LIGHT_COLORS = {
  page: '#F7F3EC',
  card: '#FFFFFF',
  inset: '#EFE9DF',
  sheet: '#FBF8F2',
  border: '#E4DCCF',
  /** The outline of a field or control: at least 3:1 on a card. */
  controlBorder: '#958B7D',
  text: '#2B2722',
  secondaryText: '#6B655D',
  action: '#665845',
  actionLabel: '#FFFFFF',
  accent: '#B79B6E',
  accentLabel: '#2B2722',
  accentSurface: '#F2E9D8',
  success: '#2C6647',
  successSurface: '#E3F1E8',
  warning: '#7A4F0B',
  warningSurface: '#FAEFD4',
  danger: '#A23524',
  dangerSurface: '#FAE6E1',
  heroOrb: 'rgba(255, 255, 255, 0.28)',
  heroPanel: 'rgba(255, 255, 255, 0.55)',
  scrim: 'rgba(26, 23, 20, 0.55)',
};

export type ThemeColors = typeof LIGHT_COLORS;

const DARK_COLORS: ThemeColors = {
  page: '#1A1714',
  card: '#241F1A',
  inset: '#2E2823',
  sheet: '#1F1B17',
  border: '#3A332C',
  controlBorder: '#7D7468',
  text: '#F2EDE3',
  secondaryText: '#B3ACA1',
  action: '#B7A083',
  actionLabel: '#1A1714',
  accent: '#CBAE80',
  accentLabel: '#1A1714',
  accentSurface: '#352C20',
  success: '#8CCBA8',
  successSurface: '#1F3027',
  warning: '#E8C574',
  warningSurface: '#382D16',
  danger: '#F0A090',
  dangerSurface: '#3D231E',
  heroOrb: 'rgba(255, 255, 255, 0.06)',
  heroPanel: 'rgba(26, 23, 20, 0.42)',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const THEME_COLORS: Record<ColorScheme, ThemeColors> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

export const UV_BAND_COLORS: Record<UvBand, string> = {
  low: '#6FB58F',
  moderate: '#E3C15A',
  high: '#E39A55',
  veryHigh: '#DE7F6C',
  extreme: '#B394D1',
};

/** Text on a UV band colour, in both themes. */
export const UV_BAND_LABEL_COLOR = '#2B2722';

export type HeroTint = UvBand | 'night' | 'champagne';

/** Hero backgrounds. Text on them is the theme's `text` colour. */
export const HERO_GRADIENTS: Record<ColorScheme, Record<HeroTint, GradientStops>> = {
  light: {
    low: ['#CFE6D6', '#8FC7A8'],
    moderate: ['#F6E7B4', '#E3C15A'],
    high: ['#F7D9B4', '#E39A55'],
    veryHigh: ['#F6CDBE', '#DE7F6C'],
    extreme: ['#E3D4F0', '#B394D1'],
    night: ['#DADDEA', '#ACB3CE'],
    champagne: ['#F0E3CB', '#D2BA92'],
  },
  dark: {
    low: ['#1D2B23', '#2F5A44'],
    moderate: ['#302512', '#6E5016'],
    high: ['#33220F', '#7A4719'],
    veryHigh: ['#351C17', '#80392B'],
    extreme: ['#271E32', '#573F72'],
    night: ['#171925', '#303652'],
    champagne: ['#2A2319', '#5A492F'],
  },
};

export const SKIN_TYPE_COLORS: Record<Fitzpatrick, string> = {
  1: '#F8E2D3',
  2: '#F0CDB0',
  3: '#DDAE86',
  4: '#BC8659',
  5: '#8D5A36',
  6: '#543423',
};

/** Tan levels 0 to 10, on one scale for everyone. A selfie gives its type's shade, 0 to 5. */
export const TAN_SHADE_COLORS = [
  '#F6E3CE',
  '#F1D8BB',
  '#EBCBA6',
  '#E3BD92',
  '#DAAE7E',
  '#CF9E6B',
  '#C28D5A',
  '#B37C4B',
  '#A16B3E',
  '#8D5A33',
  '#784A2A',
] as const;

/** Illustrations and overlays on photos, which are the same in both themes. */
export const ARTWORK_COLORS = {
  sun: '#EBC56F',
  sunDeep: '#E39A55',
  sunGlow: '#F7E3B0',
  sea: '#7FA9A6',
  moon: '#DADDEA',
  ink: '#2B2722',
  onPhoto: '#FFFFFF',
  photoScrim: 'rgba(26, 23, 20, 0.62)',
} as const;

/** Redness 0 to 3. */
export const REDNESS_COLORS = ['#E9CDB0', '#EBB3A0', '#DE7F6C', '#B8432F'] as const;
