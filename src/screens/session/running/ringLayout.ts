import type { SessionStage } from '../../../engine/session/progress';
import type { SessionView } from '../../../state/session/sessionSnapshot';

/** Between two arcs, in stroke widths. Their round caps take up one. */
const GAP_STROKE_WIDTHS = 1.35;

export interface RingSegment {
  stage: SessionStage;
  /** The session's elapsed time at which this stage starts. */
  startMs: number;
  durationMs: number;
  path: string;
  length: number;
}

/** One arc per stage that has any time, clockwise from the top, in proportion to its duration. */
export function layOutRingSegments(
  stageDurations: SessionView['stageDurations'],
  size: number,
  strokeWidth: number,
): RingSegment[] {
  const stages = stageDurations.filter(({ durationMs }) => durationMs > 0);
  const sumDurations = (count: number) =>
    stages.slice(0, count).reduce((total, { durationMs }) => total + durationMs, 0);
  const radius = (size - strokeWidth) / 2;
  const gapAngle = (strokeWidth * GAP_STROKE_WIDTHS) / radius;
  const anglePerMs = (2 * Math.PI - stages.length * gapAngle) / sumDurations(stages.length);
  const formatPoint = (angle: number) =>
    `${size / 2 + radius * Math.sin(angle)} ${size / 2 - radius * Math.cos(angle)}`;

  return stages.map(({ stage, durationMs }, index) => {
    const startMs = sumDurations(index);
    const startAngle = startMs * anglePerMs + (index + 0.5) * gapAngle;
    const sweepAngle = durationMs * anglePerMs;
    const largeArcFlag = sweepAngle > Math.PI ? 1 : 0;
    const endPoint = formatPoint(startAngle + sweepAngle);
    const path = `M${formatPoint(startAngle)}A${radius} ${radius} 0 ${largeArcFlag} 1 ${endPoint}`;
    return { stage, startMs, durationMs, path, length: sweepAngle * radius };
  });
}
