import type { IconName } from '../../components/ui/IconGlyph';
import type { Tone } from '../../components/ui/tones';
import type { VerdictAnswer, VerdictReason } from '../../engine/outlook/verdict';

export const VERDICT_APPEARANCES: Record<
  VerdictAnswer,
  { title: string; icon: IconName; tone: Tone }
> = {
  yes: { title: 'Yes, with sunscreen', icon: 'checkmark', tone: 'success' },
  caution: { title: 'Caution', icon: 'warning', tone: 'warning' },
  no: { title: 'No', icon: 'hand-left', tone: 'danger' },
};

export const VERDICT_REASONS: Record<VerdictReason, string> = {
  night: 'No sun right now.',
  tooWeak: 'But the sun is too weak to tan.',
  moderate: 'Moderate UV. Keep an eye on the time.',
  high: 'High UV. Keep it short.',
  veryHigh: 'Very high UV burns skin quickly.',
  extreme: 'Extreme UV. Stay in the shade.',
};
