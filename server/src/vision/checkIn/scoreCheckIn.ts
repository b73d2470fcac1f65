import type { CheckInContext, SkinScores } from '../../../../src/schemas/checkIn';
import { clampValue } from '../statistics';
import type { SkinChange } from './measureSkinChange';

export function scoreCheckIn(context: CheckInContext, change: SkinChange | null): SkinScores {
  const latest = context.previousCheckIns.toSorted((a, b) => a.date.localeCompare(b.date)).at(-1);
  const tanLevel = context.previousPhotoTanLevel ?? latest?.tanLevel ?? context.profile.tanLevel;
  if (!change) return { redness: 0, evenness: 3, tanLevel };
  const redness = context.previousPhotoRedness ?? latest?.redness ?? 0;
  return {
    redness: clampValue(redness + Math.round(change.erythema / 4), 0, 3),
    evenness: change.patchiness > 3 ? 1 : 3,
    tanLevel: clampValue(tanLevel + Math.round(change.pigment / 0.2), 0, 10),
  };
}
