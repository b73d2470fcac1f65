import type { Fitzpatrick } from '../../schemas/skin';

export const SKIN_TYPES: readonly Fitzpatrick[] = [1, 2, 3, 4, 5, 6];

/** The colour of untanned skin, and how it reacts to the sun. */
export const SKIN_TYPE_DESCRIPTIONS: Record<Fitzpatrick, { shade: string; reaction: string }> = {
  1: { shade: 'Very fair', reaction: 'Always burns, never tans' },
  2: { shade: 'Fair', reaction: 'Burns easily, barely tans' },
  3: { shade: 'Medium', reaction: 'Sometimes burns, tans slowly' },
  4: { shade: 'Olive', reaction: 'Burns a little, tans easily' },
  5: { shade: 'Brown', reaction: 'Rarely burns, tans deeply' },
  6: { shade: 'Deep brown', reaction: 'Very rarely burns' },
};
