import type { ThemeColors } from '../../constants/colors';

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger';

export const TONE_COLORS = {
  neutral: { foreground: 'secondaryText', background: 'inset' },
  accent: { foreground: 'action', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
} as const satisfies Record<Tone, Record<'foreground' | 'background', keyof ThemeColors>>;
