import { useId } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { UV_BAND_COLORS } from '../../constants/colors';
import type { TimeRange } from '../../engine/outlook/dayOutlook';
import { getUvBand } from '../../engine/uvBand';
import { interpolateValue, type UvCurve, type UvField } from '../../engine/uvCurve';
import { useThemeTokens } from '../ui/useThemeTokens';
import { createSmoothPath } from './createSmoothPath';
import type { UvChartScale } from './uvChartScale';

/** Half a UV step, the least that changes a displayed number. */
const VISIBLE_CLOUD_EFFECT = 0.5;
const BAND_BOUNDARIES = [2.5, 5.5, 7.5, 10.5];
const BAND_BLEND_UV = 0.3;

export interface ShadedRange extends TimeRange {
  color: string;
  opacity: number;
}

interface UvChartProps {
  /** One day's curve. */
  curve: UvCurve;
  scale: UvChartScale;
  shadedRanges?: readonly ShadedRange[];
  markerTimeMs?: number;
  gridUvValues?: readonly number[];
}

export function hasCloudEffect(curve: UvCurve): boolean {
  return curve.some(({ uv, clearSkyUv }) => clearSkyUv - uv >= VISIBLE_CLOUD_EFFECT);
}

function listGradientUvValues(maxUv: number): number[] {
  const blendValues = BAND_BOUNDARIES.flatMap((uv) => [uv - BAND_BLEND_UV, uv + BAND_BLEND_UV]);
  return [0, ...blendValues.filter((uv) => uv < maxUv), maxUv];
}

/**
 * A UV curve coloured by band, under a dashed clear-sky curve where cloud lowers it. It is
 * decorative: the caller gives it an accessible description.
 */
export function UvChart({
  curve,
  scale,
  shadedRanges = [],
  markerTimeMs,
  gridUvValues = [],
}: UvChartProps) {
  const { colors } = useThemeTokens();
  const gradientId = useId();
  const { width, height, maxUv, getX, getY } = scale;
  const baselineY = getY(0);
  const createFieldPath = (field: UvField) =>
    createSmoothPath(curve.map((point) => ({ x: getX(point.timeMs), y: getY(point[field]) })));
  const uvPath = createFieldPath('uv');
  const bandPaint = `url(#${gradientId})`;

  return (
    <Svg aria-hidden width={width} height={height}>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={baselineY}
          y2={getY(maxUv)}
        >
          {listGradientUvValues(maxUv).map((uv) => (
            <Stop key={uv} offset={uv / maxUv} stopColor={UV_BAND_COLORS[getUvBand(uv)]} />
          ))}
        </LinearGradient>
      </Defs>
      {shadedRanges.map(({ startMs, endMs, color, opacity }) => (
        <Rect
          key={`${color}-${startMs}`}
          x={getX(startMs)}
          width={Math.max(4, getX(endMs) - getX(startMs))}
          height={baselineY}
          rx={4}
          fill={color}
          opacity={opacity}
        />
      ))}
      {gridUvValues.map((uv) => (
        <Line
          key={uv}
          x1={20}
          x2={width}
          y1={getY(uv)}
          y2={getY(uv)}
          stroke={colors.border}
          strokeDasharray="2 4"
        />
      ))}
      {hasCloudEffect(curve) && (
        <Path
          d={createFieldPath('clearSkyUv')}
          fill="none"
          stroke={colors.secondaryText}
          strokeWidth={1.5}
          strokeDasharray="4 4"
        />
      )}
      <Path d={`${uvPath}V${baselineY}H0Z`} fill={bandPaint} opacity={0.42} />
      <Path d={uvPath} fill="none" stroke={bandPaint} strokeWidth={3} strokeLinecap="round" />
      {markerTimeMs !== undefined && (
        <TimeMarker curve={curve} scale={scale} timeMs={markerTimeMs} />
      )}
    </Svg>
  );
}

function TimeMarker({
  curve,
  scale,
  timeMs,
}: {
  curve: UvCurve;
  scale: UvChartScale;
  timeMs: number;
}) {
  const { colors } = useThemeTokens();
  const radius = 6;
  const x = Math.min(scale.width - radius - 1, Math.max(radius + 1, scale.getX(timeMs)));
  const y = scale.getY(interpolateValue(curve, 'uv', timeMs));
  return (
    <>
      <Line x1={x} x2={x} y1={0} y2={scale.getY(0)} stroke={colors.text} strokeWidth={1.25} />
      <Circle cx={x} cy={y} r={radius} fill={colors.text} stroke={colors.card} strokeWidth={2.5} />
    </>
  );
}
