import type { BadgeCode } from '../schemas/badge';
import type { ColorScheme } from './colors';

export const STAMP_INK_COLORS: Record<BadgeCode, Record<ColorScheme, string>> = {
  first_session: { light: '#B94A28', dark: '#F29B78' },
  first_plan: { light: '#2A5FA5', dark: '#8DB8F0' },
  early_bird: { light: '#B03A66', dark: '#F29BBB' },
  spf_hero: { light: '#14706E', dark: '#6FD0C8' },
  streak_7: { light: '#B02E2E', dark: '#F58E88' },
  target_shade: { light: '#85502A', dark: '#DDAE86' },
  plan_3_done: { light: '#1C6A8C', dark: '#7CC8E8' },
  plan_5_done: { light: '#8E3C96', dark: '#DDA0E4' },
  plan_7_done: { light: '#2B7040', dark: '#8AD19E' },
  minutes_60: { light: '#8F6200', dark: '#EBC56F' },
  minutes_300: { light: '#4F48A8', dark: '#B1ABF5' },
  check_ins_5: { light: '#5C6B1F', dark: '#C0CF7C' },
};
