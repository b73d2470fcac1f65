import type { AdjustmentReason, PlanDay } from '../../schemas/plan';

const COMPARED_FIELDS = [
  'status',
  'windowStart',
  'windowEnd',
  'frontMin',
  'backMin',
  'spf',
  'intensity',
] as const;

export interface PlanDayChange {
  date: string;
  before: PlanDay;
  after: PlanDay;
  /** The reasons that `after` gained. A new rest day has its reason in `after.restReason`. */
  addedReasons: AdjustmentReason[];
  /** The reasons that no longer apply, such as `unevenTone` once the tone is even. */
  removedReasons: AdjustmentReason[];
}

function subtractReasons(day: PlanDay, otherDay: PlanDay): AdjustmentReason[] {
  return day.adjustmentReasons.filter((reason) => !otherDay.adjustmentReasons.includes(reason));
}

/** The days whose status, window, minutes, SPF or intensity differ, in the order of `afterDays`. */
export function comparePlanDays(
  beforeDays: readonly PlanDay[],
  afterDays: readonly PlanDay[],
): PlanDayChange[] {
  return afterDays.flatMap((after) => {
    const before = beforeDays.find((day) => day.date === after.date);
    if (!before || COMPARED_FIELDS.every((field) => before[field] === after[field])) return [];
    const addedReasons = subtractReasons(after, before);
    const removedReasons = subtractReasons(before, after);
    return [{ date: after.date, before, after, addedReasons, removedReasons }];
  });
}
