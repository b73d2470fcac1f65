import { calculateBaseMinutes, requiresShade } from '../baseMinutes';
import { findDoseTime } from '../dose/doseIntegral';
import { roundDown } from '../rounding';
import { MINUTE_MS } from '../time';
import { getUvBand } from '../uvBand';
import { coversTime, interpolateValue } from '../uvCurve';
import {
  type BlockReason,
  type CutReason,
  getDoseFactor,
  getRemainingDose,
  type SessionProgress,
  type SideMinutes,
  sumSidesMs,
} from './progress';

const MIN_SIDE_MS = 2 * MINUTE_MS;

interface SidesMs {
  front: number;
  back: number;
}

function roundDownToMinute(durationMs: number): number {
  return roundDown(durationMs / MINUTE_MS) * MINUTE_MS;
}

export function toSideMinutes({ front, back }: SidesMs): SideMinutes {
  return { frontMinutes: roundDown(front / MINUTE_MS), backMinutes: roundDown(back / MINUTE_MS) };
}

export function findBlockReason(progress: SessionProgress, timeMs: number): BlockReason | null {
  if (progress.dayLimits.isBurnRestDate) return 'burnRestDay';
  if (progress.hasClockChanged) return 'clockChanged';
  if (timeMs >= progress.sunsetMs) return 'night';
  if (!coversTime(progress.curve, timeMs)) return 'noUvData';
  const uv = interpolateValue(progress.curve, 'clearSkyUv', timeMs);
  if (getUvBand(uv) === 'extreme') return 'extremeUv';
  return requiresShade(progress.session.fitzpatrick, uv) ? 'shadeRequired' : null;
}

function scaleSidesToUv({ session, curve }: SessionProgress, timeMs: number): SidesMs {
  const uv = interpolateValue(curve, 'clearSkyUv', timeMs);
  const ratio = calculateBaseMinutes(session.fitzpatrick, uv) / session.baseMinutes;
  return {
    front: roundDownToMinute(session.plannedFrontMinutes * MINUTE_MS * ratio),
    back: roundDownToMinute(session.plannedBackMinutes * MINUTE_MS * ratio),
  };
}

/** Each side's share of the time that the daily limit leaves along the curve from `timeMs`. */
function shareRemainingDose(progress: SessionProgress, timeMs: number): SidesMs {
  const { curve, durationMs, elapsedMs } = progress;
  const totalMs = sumSidesMs(durationMs);
  const endMs = timeMs + totalMs - sumSidesMs(elapsedMs);
  const unprotectedDose = getRemainingDose(progress) / getDoseFactor(progress);
  const limitTimeMs = findDoseTime(curve, timeMs, endMs, unprotectedDose) ?? endMs;
  if (limitTimeMs >= endMs) return durationMs;

  const allowedMs = sumSidesMs(elapsedMs) + limitTimeMs - timeMs;
  const front = roundDownToMinute((allowedMs * durationMs.front) / totalMs);
  // Time that front has already run beyond its share comes out of back.
  const backShareMs = Math.min(
    (allowedMs * durationMs.back) / totalMs,
    allowedMs - elapsedMs.front,
  );
  return { front, back: roundDownToMinute(backShareMs) };
}

/** Shortens the sides to `maximumMs`. If either falls under 2 minutes, exposure ends at once. */
function cutSides(progress: SessionProgress, reason: CutReason, maximumMs: SidesMs): void {
  const { durationMs, elapsedMs } = progress;
  const clampSide = (side: keyof SidesMs) =>
    Math.max(elapsedMs[side], Math.min(durationMs[side], maximumMs[side]));
  const clampedMs = { front: clampSide('front'), back: clampSide('back') };
  const { front, back } =
    Math.min(clampedMs.front, clampedMs.back) < MIN_SIDE_MS ? elapsedMs : clampedMs;
  if (front === durationMs.front && back === durationMs.back) return;

  progress.durationMs = { ...durationMs, front, back };
  progress.cuts.push({
    reason,
    before: toSideMinutes(durationMs),
    after: toSideMinutes(progress.durationMs),
  });
}

/** Applies every limit to exposure that would run from `timeMs`. Sides never grow. */
export function applySideLimits(progress: SessionProgress, timeMs: number): void {
  const blockReason = findBlockReason(progress, timeMs);
  if (blockReason) {
    cutSides(progress, blockReason, { front: 0, back: 0 });
    return;
  }
  cutSides(progress, 'higherUv', scaleSidesToUv(progress, timeMs));
  cutSides(progress, 'dailyLimit', shareRemainingDose(progress, timeMs));
}
