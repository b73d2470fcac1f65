export const SPACING = {
  tiny: 4,
  small: 8,
  item: 12,
  medium: 16,
  gutter: 20,
  card: 20,
  section: 28,
} as const;

export const RADII = { small: 12, card: 18, button: 18, hero: 32, sheet: 32, round: 999 } as const;

export const CARD_SHADOW = '0 4px 14px rgba(60, 44, 22, 0.06)';

export const MIN_TOUCH_SIZE = 44;

export const DURATIONS_MS = { short: 180, medium: 280, long: 480 } as const;

export const PRESS_SCALE = 0.97;
