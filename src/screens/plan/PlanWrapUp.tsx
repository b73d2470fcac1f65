import { formatMinutes } from '../../components/format/quantityFormat';
import { AppText } from '../../components/ui/AppText';
import { FlexRow } from '../../components/ui/Flex';
import { StatFigure } from '../../components/ui/StatFigure';
import { getCurrentTanLevel } from '../../engine/checkIn/tanLevel';
import { summarizePlan } from '../../engine/plan/planSummary';
import type { PlanSnapshot } from '../../state/plan/getPlanSnapshot';
import { useRecords } from '../../state/records/useRecords';

function describeOutcome({ plan, status }: PlanSnapshot, tanLevel: number, doneDayCount: number) {
  if (status === 'abandoned') return 'You replaced this plan with a newer one.';
  if (tanLevel >= plan.targetShade)
    return 'You reached your target. Tanned skin still burns, so keep using sunscreen.';
  if (doneDayCount === 0) return 'No sessions this time. Your next plan starts gently, as always.';
  return 'A tan can keep developing for a few days, so give your skin a break.';
}

/** The totals of a plan that has ended, for the inside of a card. */
export function PlanWrapUp({ snapshot }: { snapshot: PlanSnapshot }) {
  const { plan, planDays } = snapshot;
  const summary = summarizePlan(planDays, useRecords('sessionLog'));
  const tanLevel = getCurrentTanLevel(plan, useRecords('checkIn'));
  const shadeText =
    tanLevel === plan.profile.tanLevel
      ? String(tanLevel)
      : `${plan.profile.tanLevel} to ${tanLevel}`;
  return (
    <>
      <FlexRow wrap align="flex-start">
        <StatFigure
          label="Sessions"
          value={`${summary.doneDayCount} of ${summary.sessionDayCount}`}
        />
        <StatFigure label="In the sun" value={formatMinutes(summary.totalMinutes)} />
        <StatFigure label="Shade" value={shadeText} />
      </FlexRow>
      <AppText color="secondaryText">
        {describeOutcome(snapshot, tanLevel, summary.doneDayCount)}
      </AppText>
    </>
  );
}
