import { formatMinutes } from '../../components/format/quantityFormat';
import { useFormatter } from '../../components/format/useFormatter';
import { AppText } from '../../components/ui/AppText';
import { FlexRow } from '../../components/ui/Flex';
import { IconGlyph } from '../../components/ui/IconGlyph';
import { StatFigure } from '../../components/ui/StatFigure';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import type { DayOutlook } from '../../engine/outlook/dayOutlook';
import { MINUTE_MS } from '../../engine/time';
import { getCurveEndTime, type UvCurve } from '../../engine/uvCurve';
import { SunArc } from './SunArc';

interface DaylightCardProps {
  outlook: DayOutlook;
  /** The whole forecast's curve, since a sunset can fall after midnight. */
  curve: UvCurve;
  nowMs: number;
}

function getProgress(startMs: number, endMs: number, nowMs: number): number | null {
  return nowMs >= startMs && nowMs < endMs ? (nowMs - startMs) / (endMs - startMs) : null;
}

export function DaylightCard({ outlook, curve, nowMs }: DaylightCardProps) {
  const { sunrise, sunset } = outlook.sunTimes;
  return (
    <SurfaceCard>
      {sunrise !== null && sunset !== null ? (
        <SunriseAndSunset
          curve={curve}
          sunriseMs={Date.parse(sunrise)}
          sunsetMs={Date.parse(sunset)}
          nowMs={nowMs}
        />
      ) : (
        <PolarState outlook={outlook} nowMs={nowMs} />
      )}
      <FlexRow gap="small" justify="center">
        <IconGlyph name="eye-off-outline" size={16} color="secondaryText" />
        <AppText variant="caption" color="secondaryText">
          Never look directly at the sun.
        </AppText>
      </FlexRow>
    </SurfaceCard>
  );
}

interface SunriseAndSunsetProps {
  curve: UvCurve;
  sunriseMs: number;
  sunsetMs: number;
  nowMs: number;
}

function SunriseAndSunset({ curve, sunriseMs, sunsetMs, nowMs }: SunriseAndSunsetProps) {
  const { formatTimeAt } = useFormatter();
  const progress = getProgress(sunriseMs, sunsetMs, nowMs);
  const daylightMinutes = Math.round(
    (sunsetMs - (progress === null ? sunriseMs : nowMs)) / MINUTE_MS,
  );
  return (
    <>
      <AppText variant="bodyStrong">
        {formatMinutes(daylightMinutes)} of daylight {progress === null ? 'today' : 'left'}
      </AppText>
      <SunArc progress={progress} />
      <FlexRow wrap gap="tiny" style={{ marginTop: -16 }}>
        <StatFigure label="Sunrise" value={formatTimeAt(curve, sunriseMs)} />
        <StatFigure label="Sunset" value={formatTimeAt(curve, sunsetMs)} align="right" />
      </FlexRow>
    </>
  );
}

function PolarState({ outlook: { curve, sunTimes }, nowMs }: Omit<DaylightCardProps, 'curve'>) {
  const isPolarDay = sunTimes.polarState === 'day';
  return (
    <>
      <SunArc
        progress={isPolarDay ? getProgress(curve[0].timeMs, getCurveEndTime(curve), nowMs) : null}
      />
      <StatFigure
        align="center"
        value={isPolarDay ? 'Sun up all day' : 'Polar night'}
        label="No sunrise or sunset today"
      />
    </>
  );
}
