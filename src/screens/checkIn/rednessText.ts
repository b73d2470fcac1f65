import type { Tone } from '../../components/ui/tones';

export const REDNESS_NAMES = ['None', 'Slight', 'Burned', 'Severe'] as const;
export const EVENNESS_NAMES = ['Patchy', 'Uneven', 'Mostly even', 'Even'] as const;

/** The answers to "Any redness or soreness?". The index is the redness. */
export const SORENESS_ANSWERS = [
  { title: 'No', detail: 'My skin looks and feels normal.' },
  { title: 'A little pink', detail: 'Slightly red or warm, but not sore.' },
  { title: 'Red or sore', detail: 'Tender to the touch, or it stings.' },
  { title: 'Badly burned', detail: 'Painful, swollen or blistered.' },
] as const;

export function getRednessTone(redness: number): Tone {
  if (redness === 0) return 'success';
  return redness === 1 ? 'warning' : 'danger';
}
