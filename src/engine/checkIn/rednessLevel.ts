/** The `rednessIndex` at which redness 1, 2 and 3 begin. The first is a just-visible burn. */
export const REDNESS_THRESHOLDS = [0.6, 1.45, 2.6];

export function getRednessLevel(rednessIndex: number): number {
  return REDNESS_THRESHOLDS.filter((threshold) => rednessIndex >= threshold).length;
}
