import { useDeferredValue, useMemo } from 'react';

import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { SectionBlock } from '../../components/ui/SectionBlock';
import { getCurrentConditions } from '../../engine/outlook/currentConditions';
import { getDayOutlook } from '../../engine/outlook/dayOutlook';
import { MINUTE_MS } from '../../engine/time';
import { useLocalForecast } from '../../state/forecast/useLocalForecast';
import { useActivePlan } from '../../state/plan/useActivePlan';
import { useCurrentTime } from '../../state/useCurrentTime';
import { AccountNotices } from './AccountNotices';
import { ConditionsHero } from './ConditionsHero';
import { DashboardPlaceholder } from './DashboardPlaceholder';
import { DaylightCard } from './DaylightCard';
import { HourlyUvCard } from './HourlyUvCard';
import { LocationButton } from './LocationButton';
import { NextDaysCard } from './NextDaysCard';
import { SkinSection } from './SkinSection';
import { SkinWarningBanner } from './SkinWarningBanner';
import { TodayPlanCard } from './TodayPlanCard';

const NEXT_DAY_COUNT = 7;

export function DashboardScreen() {
  const localForecast = useLocalForecast();
  const nowMs = useCurrentTime(MINUTE_MS);
  const hasSessionToday = useActivePlan()?.today?.status === 'pending';
  // The sections below the fold render after the first frame.
  const isComplete = useDeferredValue(true, false);
  const { forecast, curve, isOffline, refresh } = localForecast;

  const outlooks = useMemo(
    () =>
      forecast && curve ? forecast.sunTimes.flatMap((day) => getDayOutlook(curve, day) ?? []) : [],
    [forecast, curve],
  );
  const conditions = forecast && curve && getCurrentConditions(forecast, curve, nowMs);
  const [today, ...nextDays] = outlooks.filter(
    ({ sunTimes }) => conditions && sunTimes.date >= conditions.date,
  );
  if (!conditions || !today) return <DashboardPlaceholder localForecast={localForecast} />;

  return (
    <ScreenFrame
      hero={
        <ConditionsHero
          location={<LocationButton deviceLabel={forecast.label} />}
          forecast={forecast}
          curve={curve}
          conditions={conditions}
          isOffline={isOffline}
        />
      }
      onRefresh={refresh}
    >
      <SkinWarningBanner conditions={conditions} />
      <AccountNotices />
      {hasSessionToday && <TodayPlanCard />}
      <HourlyUvCard outlook={today} nowMs={nowMs} />
      {!hasSessionToday && <TodayPlanCard />}
      {isComplete && (
        <>
          <SkinSection curve={curve} conditions={conditions} nowMs={nowMs} />
          <SectionBlock title="Daylight">
            <DaylightCard outlook={today} curve={curve} nowMs={nowMs} />
          </SectionBlock>
          {nextDays.length > 0 && (
            <SectionBlock title="Next days">
              <NextDaysCard outlooks={nextDays.slice(0, NEXT_DAY_COUNT)} />
            </SectionBlock>
          )}
        </>
      )}
    </ScreenFrame>
  );
}
