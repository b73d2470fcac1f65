import { useRouter } from 'expo-router';
import { useMemo } from 'react';

import { formatMinutes, SKIN_TYPE_NUMERALS } from '../../components/format/quantityFormat';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { StatFigure } from '../../components/ui/StatFigure';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { calculateDailyDose } from '../../engine/dose/dailyDose';
import { calculateTimeToBurn, calculateVitaminDTime } from '../../engine/dose/exposureTimes';
import type { CurrentConditions } from '../../engine/outlook/currentConditions';
import type { UvCurve } from '../../engine/uvCurve';
import type { Fitzpatrick } from '../../schemas/skin';
import { useRecords } from '../../state/records/useRecords';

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
  const timeInput = { curve, fitzpatrick, nowMs, daylightEndMs: conditions.daylightEndMs };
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
      </AppText>
      <DailyDoseMeter fitzpatrick={fitzpatrick} date={conditions.date} />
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

function DailyDoseMeter({ fitzpatrick, date }: { fitzpatrick: Fitzpatrick; date: string }) {
  const sessionLogs = useRecords('sessionLog');
  const exposureLogs = useRecords('exposureLog');
  const skinReports = useRecords('skinReport');
  const { countedDose, limit, isLimitedAfterRedness } = useMemo(
    () => calculateDailyDose({ date, fitzpatrick, sessionLogs, exposureLogs, skinReports }),
    [date, fitzpatrick, sessionLogs, exposureLogs, skinReports],
  );
  const isLimitReached = countedDose >= limit;
  return (
    <FlexColumn gap="small">
      <FlexRow wrap justify="space-between" gap="tiny">
        <AppText variant="bodyStrong">Today’s dose</AppText>
        <AppText color={isLimitReached ? 'danger' : 'secondaryText'}>
          {isLimitReached
            ? 'Limit reached'
            : `${Math.round((countedDose / limit) * 100)}% of your limit`}
        </AppText>
      </FlexRow>
      <ProgressBar
        accessibilityLabel="Share of today’s limit used"
        progress={isLimitReached ? 1 : countedDose / limit}
        color={isLimitReached ? 'danger' : 'accent'}
      />
      {isLimitedAfterRedness && (
        <AppText variant="caption" color="secondaryText">
          Your limit is lower for now because your skin reddened.
        </AppText>
      )}
    </FlexColumn>
  );
}
