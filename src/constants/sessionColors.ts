import type { SessionStage } from '../engine/session/progress';
import type { ColorScheme } from './colors';

/** The ring's segments. Each has a contrast of at least 3:1 on the page, for sunlight. */
export const STAGE_COLORS: Record<ColorScheme, Record<SessionStage, string>> = {
  light: { spf: '#3F7F7B', front: '#C2741F', back: '#B5503A', coolDown: '#5A6699' },
  dark: { spf: '#7FBDB8', front: '#EBB55F', back: '#E88F76', coolDown: '#A3AEDB' },
};
