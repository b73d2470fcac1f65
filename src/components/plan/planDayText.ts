import type { AdjustmentReason, PlanDay, RestReason } from '../../schemas/plan';
import type { Formatter } from '../format/createFormatter';

export const REST_REASON_TEXTS: Record<RestReason, string> = {
  tooWeak: 'The sun is too weak to tan: it doesn’t hold UV\u00A03 for ten minutes.',
  tooStrong: 'The sun is too strong, or would be if the cloud cleared.',
  noWindowLeft: 'The day’s gentler sun was already over when it was planned.',
  burn: 'Burned skin needs two days out of the sun.',
  chosen: 'You chose to rest. The plan carries on from where you were.',
};

export const ADJUSTMENT_REASON_TEXTS: Record<AdjustmentReason, string> = {
  rednessHold: 'Held at your last session’s level, because your skin was a little red.',
  burnReduction: 'Shortened by a fifth after a burn.',
  recoveryRamp: 'Building back up slowly after redness.',
  unevenTone: 'A little longer on your back, to even out your tone.',
  targetReached: 'Kept short, because you’ve reached your target shade.',
  shortenedToFit: 'Shortened to fit the window.',
  missedDay: 'Building up later because you missed a day. Missed minutes are never made up.',
  earlierRestDay: 'Building up later because you rested on an earlier day.',
  doseLimited: 'Your daily limit was lower than usual after redness.',
  newerForecast: 'Adjusted because a newer forecast changed an earlier day.',
};

/** A session is also limited by clear-sky UV and by the day's dose, which a plan day does not show. */
export const SESSION_TIMER_NOTE = 'Go by the session timer: it may stop sooner.';

export const DOSE_LIMIT_WARNING = {
  title: 'Use the session timer',
  message:
    'Your daily limit is lower after redness, so the planned minutes may be too long. Stop when the timer does.',
};

/** Whether the session that is still to come can be shorter than the planned minutes of `day`. */
export function needsDoseLimitWarning(day: PlanDay): boolean {
  return day.status === 'pending' && day.adjustmentReasons.includes('doseLimited');
}

export const INTENSITY_LABELS: Record<PlanDay['intensity'], string> = {
  low: 'Low',
  medium: 'Medium',
  high: 'High',
  rest: 'Rest',
};

/** "14 + 14 min". */
export function formatSideMinutes(day: Pick<PlanDay, 'frontMin' | 'backMin'>): string {
  return `${day.frontMin}\u00A0+\u00A0${day.backMin}\u00A0min`;
}

/** The window in the destination's time, or null on a rest day. */
export function formatPlanWindow(
  { windowStart, windowEnd }: Pick<PlanDay, 'windowStart' | 'windowEnd'>,
  formatter: Formatter,
): string | null {
  return windowStart && windowEnd ? formatter.formatClockRange(windowStart, windowEnd) : null;
}

function describeForecastChange(day: PlanDay, formatter: Formatter): string {
  const before = day.beforeForecastChange;
  if (!before) return ADJUSTMENT_REASON_TEXTS.newerForecast;

  const trend = day.peakUv < before.peakUv ? 'lowered' : 'raised';
  const cause =
    day.peakUv === before.peakUv
      ? 'A newer forecast changed this day.'
      : `A newer forecast ${trend} the peak from UV\u00A0${before.peakUv} to ${day.peakUv}.`;
  const earlierWindow = formatPlanWindow(before, formatter);
  if (!earlierWindow) return `${cause} It was a rest day.`;
  return `${cause} It was ${earlierWindow}, ${formatSideMinutes(before)}, SPF\u00A0${before.spf}.`;
}

function isExplainedElsewhere(day: PlanDay, reason: AdjustmentReason): boolean {
  if (reason === 'doseLimited') return needsDoseLimitWarning(day);
  // Both reasons say that the ramp is behind, so one sentence is enough.
  return reason === 'earlierRestDay' && day.adjustmentReasons.includes('missedDay');
}

/** One sentence for each reason why `day` is rest or differs from the plain ramp. */
export function explainPlanDay(day: PlanDay, formatter: Formatter): string[] {
  const reasons = day.adjustmentReasons.filter((reason) => !isExplainedElsewhere(day, reason));
  const adjustmentTexts = reasons.map((reason) =>
    reason === 'newerForecast'
      ? describeForecastChange(day, formatter)
      : ADJUSTMENT_REASON_TEXTS[reason],
  );
  return day.restReason ? [REST_REASON_TEXTS[day.restReason], ...adjustmentTexts] : adjustmentTexts;
}
