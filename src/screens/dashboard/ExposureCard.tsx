import { useRouter } from 'expo-router';

import { formatMinutes, SKIN_TYPE_NUMERALS } from '../../components/format/quantityFormat';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexRow } from '../../components/ui/Flex';
import { StatFigure } from '../../components/ui/StatFigure';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { calculateTimeToBurn, calculateVitaminDTime } from '../../engine/dose/exposureTimes';
import type { CurrentConditions } from '../../engine/outlook/currentConditions';
import type { UvCurve } from '../../engine/uvCurve';
import type { Fitzpatrick } from '../../schemas/skin';
import { useDailyDose } from '../../state/session/useDailyDose';
import { useSessionView } from '../../state/session/useSessionRunner';
import { DailyLimitMeter } from '../session/DailyLimitMeter';

interface ExposureCardProps {
  fitzpatrick: Fitzpatrick;
  curve: UvCurve;
  conditions: CurrentConditions;
  nowMs: number;
}

function formatExposureTime(minutes: number | null): string {
  return minutes === null ? 'Not today' : formatMinutes(minutes);
}

export function ExposureCard({ fitzpatrick, curve, conditions, nowMs }: ExposureCardProps) {
  const router = useRouter();
  const { date, daylightEndMs, sunsetMs } = conditions;
  const dose = useDailyDose(date, fitzpatrick);
  const isSessionRunning = useSessionView()?.endReason === null;
  const timeInput = { curve, fitzpatrick, nowMs, sunsetMs };
  const isBeforeSunrise = daylightEndMs === null && sunsetMs !== null;
  return (
    <SurfaceCard>
      <FlexRow wrap align="flex-start">
        <StatFigure
          label="Time to burn"
          value={formatExposureTime(calculateTimeToBurn(timeInput))}
        />
        <StatFigure
          label="Vitamin D, rough estimate"
          value={formatExposureTime(calculateVitaminDTime(timeInput))}
        />
      </FlexRow>
      <AppText variant="caption" color="secondaryText">
        For type {SKIN_TYPE_NUMERALS[fitzpatrick]} skin without sunscreen, under a clear sky. People
        vary widely.
        {isBeforeSunrise &&
          ' Both times count from now, before sunrise, and are far shorter later.'}
        {dose.countedDose > 0 && ' You’ve had sun today, so you can burn sooner.'}
      </AppText>
      <DailyLimitMeter
        title={isSessionRunning ? 'Today’s dose, before this session' : 'Today’s dose'}
        dose={dose}
      />
      <FlexRow wrap gap="small">
        <ActionButton
          isCompact
          variant="secondary"
          icon="add"
          label="Log sun time"
          onPress={() => router.push('/log-exposure')}
          style={{ flexGrow: 1 }}
        />
        <ActionButton
          isCompact
          variant="danger"
          icon="flame-outline"
          label="I’m burned"
          onPress={() => router.push('/report-burn')}
          style={{ flexGrow: 1 }}
        />
      </FlexRow>
    </SurfaceCard>
  );
}
