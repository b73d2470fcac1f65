import type { ReactNode } from 'react';

import { getCityName } from '../../components/format/quantityFormat';
import { PlanDayStrip } from '../../components/plan/PlanDayStrip';
import { describePlanStage, formatPlanPeriod } from '../../components/plan/planText';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn } from '../../components/ui/Flex';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import type { PlanSnapshot } from '../../state/plan/getPlanSnapshot';
import { PlanWrapUp } from './PlanWrapUp';

interface PlanSummaryCardProps {
  snapshot: PlanSnapshot;
  children?: ReactNode;
}

/** A plan's destination, dates and days, with its wrap-up once it has ended. */
export function PlanSummaryCard({ snapshot, children }: PlanSummaryCardProps) {
  const { plan, planDays, status, todayDate } = snapshot;
  return (
    <SurfaceCard>
      <FlexColumn gap="tiny">
        <AppText variant="overline" color="action">
          {describePlanStage(snapshot)}
        </AppText>
        <AppText role="heading" variant="title">
          {getCityName(plan.destination.label)}
        </AppText>
        <AppText color="secondaryText">{formatPlanPeriod(plan, 'dayMonthYear')}</AppText>
      </FlexColumn>
      {planDays.length > 0 && <PlanDayStrip planDays={planDays} todayDate={todayDate} />}
      {status !== 'active' && <PlanWrapUp snapshot={snapshot} />}
      {children}
    </SurfaceCard>
  );
}
