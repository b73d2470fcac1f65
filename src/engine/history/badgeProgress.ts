export interface BadgeProgress {
  current: number;
  target: number;
  /** From 0 to 1. For Target Shade it is measured from the plan's initial tan level. */
  fraction: number;
  /** The date on which the records first met the condition, or null. */
  earnedDate: string | null;
}

export function createBadgeProgress(
  count: number,
  target: number,
  earnedDate: string | null,
): BadgeProgress {
  const current = Math.min(count, target);
  return { current, target, fraction: current / target, earnedDate };
}

/** Progress toward `target` occurrences, given the date of each in any order. */
export function countOccurrences(dates: readonly string[], target: number): BadgeProgress {
  return createBadgeProgress(dates.length, target, [...dates].sort()[target - 1] ?? null);
}
