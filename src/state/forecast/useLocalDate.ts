import { getLocalDate, MINUTE_MS } from '../../engine/time';
import { getUtcOffsetAt } from '../../engine/uvCurve';
import { useCurrentTime } from '../useCurrentTime';
import { useLocalForecast } from './useLocalForecast';

/** Every UTC offset is a multiple of this, so a date can only change on one of its multiples. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;

/** Today's date at the Dashboard's location, or in the phone's time zone without a forecast. */
export function useLocalDate(): string {
  const nowMs = useCurrentTime(OFFSET_STEP_MS);
  const { curve } = useLocalForecast();
  return getLocalDate(
    nowMs,
    curve ? getUtcOffsetAt(curve, nowMs) : -new Date(nowMs).getTimezoneOffset(),
  );
}
