import { MINUTE_MS } from '../time';
import { interpolateValue, type UvCurve } from '../uvCurve';

/** J/m² received in one minute at UV 1. */
const DOSE_PER_UV_MINUTE = 1.5;

/** An interval over which the dose rate, in J/m² per minute, is linear. */
interface RateInterval {
  startMs: number;
  minutes: number;
  startRate: number;
  endRate: number;
}

function splitIntoRateIntervals(curve: UvCurve, startMs: number, endMs: number): RateInterval[] {
  if (endMs <= startMs) return [];
  const getRate = (timeMs: number) =>
    DOSE_PER_UV_MINUTE * interpolateValue(curve, 'clearSkyUv', timeMs);
  const innerTimes = curve
    .map(({ timeMs }) => timeMs)
    .filter((timeMs) => timeMs > startMs && timeMs < endMs);
  return [startMs, ...innerTimes].map((intervalStartMs, index) => {
    const intervalEndMs = innerTimes[index] ?? endMs;
    return {
      startMs: intervalStartMs,
      minutes: (intervalEndMs - intervalStartMs) / MINUTE_MS,
      startRate: getRate(intervalStartMs),
      endRate: getRate(intervalEndMs),
    };
  });
}

function calculateIntervalDose({ minutes, startRate, endRate }: RateInterval): number {
  return ((startRate + endRate) / 2) * minutes;
}

/** The unprotected dose in J/m² between two instants, along `clearSkyUv`. */
export function integrateDose(curve: UvCurve, startMs: number, endMs: number): number {
  return splitIntoRateIntervals(curve, startMs, endMs).reduce(
    (total, interval) => total + calculateIntervalDose(interval),
    0,
  );
}

/** When the unprotected dose since `startMs` reaches `dose`, or null if not by `endMs`. */
export function findDoseTime(
  curve: UvCurve,
  startMs: number,
  endMs: number,
  dose: number,
): number | null {
  if (dose <= 0) return startMs;
  let remainingDose = dose;
  for (const interval of splitIntoRateIntervals(curve, startMs, endMs)) {
    const intervalDose = calculateIntervalDose(interval);
    if (intervalDose >= remainingDose) {
      // Solves startRate × t + slope × t² / 2 = remainingDose, in a form that allows slope 0.
      const { startRate, endRate, minutes } = interval;
      const slope = (endRate - startRate) / minutes;
      const finalRate = Math.sqrt(Math.max(0, startRate ** 2 + 2 * slope * remainingDose));
      const elapsedMinutes = (2 * remainingDose) / (startRate + finalRate);
      return interval.startMs + Math.round(elapsedMinutes * MINUTE_MS);
    }
    remainingDose -= intervalDose;
  }
  return null;
}
