import type { AdjustmentReason, PlanDay } from '../../schemas/plan';

/** Why a day differs from its first version, and since when. */
export interface Adjustment {
  reason: AdjustmentReason;
  timeMs: number;
}

/** A plan day before the ramp and the skin reports are applied. */
export interface BaselineDay {
  /** Its minutes, percentage and intensity are ignored. */
  planDay: PlanDay;
  windowMinutes: number;
  /** Reports created from this instant on leave the day unchanged. */
  reportCutoffTime: number;
  /** True if a session ran on it without being done. */
  hasPartialSession: boolean;
  /** True for a rest day whose session a burn during this plan has cancelled. */
  isCancelledByBurn: boolean;
  /** Set if the day has moved the later days one step down (-1) or up (1) the ramp. */
  rampShift?: Adjustment & { stepCount: -1 | 1 };
  /** An earlier result for the day, which the new result never exceeds. */
  upperBound?: Pick<PlanDay, 'exposurePercent' | 'frontMin'>;
}

/** A day with a session advances the ramp, and so does one that a burn cancelled. */
export function advancesRamp({ planDay, isCancelledByBurn }: BaselineDay): boolean {
  return isCancelledByBurn || planDay.status === 'done' || planDay.status === 'pending';
}
