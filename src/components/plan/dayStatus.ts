import type { PlanDay } from '../../schemas/plan';
import type { IconName } from '../ui/IconGlyph';
import type { Tone } from '../ui/tones';

export const DAY_STATUS_APPEARANCES = {
  pending: { label: 'Planned', tone: 'accent', icon: 'sunny-outline' },
  done: { label: 'Done', tone: 'success', icon: 'checkmark' },
  skipped: { label: 'Skipped', tone: 'warning', icon: 'remove' },
  rest: { label: 'Rest', tone: 'neutral', icon: 'umbrella-outline' },
} as const satisfies Record<PlanDay['status'], { label: string; tone: Tone; icon: IconName }>;
