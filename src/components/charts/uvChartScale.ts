import { getCurveEndTime, type UvCurve } from '../../engine/uvCurve';

/** A weak day must look weak, so the vertical axis always reaches at least this UV. */
const MIN_AXIS_UV = 8;
const TOP_PADDING = 10;
const BOTTOM_PADDING = 8;

export type UvChartScale = ReturnType<typeof createUvChartScale>;

export function createUvChartScale(curve: UvCurve, width: number, height: number) {
  const startMs = curve[0].timeMs;
  const durationMs = Math.max(1, getCurveEndTime(curve) - startMs);
  const maxUv = Math.max(
    MIN_AXIS_UV,
    ...curve.map(({ uv, clearSkyUv }) => Math.max(uv, clearSkyUv)),
  );
  const plotHeight = height - TOP_PADDING - BOTTOM_PADDING;
  const clampFraction = (fraction: number) => Math.min(1, Math.max(0, fraction));
  return {
    width,
    height,
    maxUv,
    getX: (timeMs: number) => clampFraction((timeMs - startMs) / durationMs) * width,
    getY: (uv: number) => TOP_PADDING + (1 - uv / maxUv) * plotHeight,
    getTime: (x: number) => startMs + clampFraction(x / width) * durationMs,
  };
}
