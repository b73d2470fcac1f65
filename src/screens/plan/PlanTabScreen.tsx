import { describeError } from '../../components/describeError';
import { getCityName } from '../../components/format/quantityFormat';
import { PlanDayStrip } from '../../components/plan/PlanDayStrip';
import { describePlanStage, formatPlanPeriod } from '../../components/plan/planText';
import { useToast } from '../../components/toast/useToast';
import { HeroHeader, HeroTitle } from '../../components/ui/HeroHeader';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useAppState } from '../../state/AppStateContext';
import { refreshActivePlan } from '../../state/plan/refreshActivePlan';
import { useActivePlan } from '../../state/plan/useActivePlan';
import { EarlierPlans } from './EarlierPlans';
import { NoActivePlan } from './NoActivePlan';
import { PlanDetail } from './PlanDetail';

export function PlanTabScreen() {
  const appState = useAppState();
  const showToast = useToast();
  const snapshot = useActivePlan();
  if (!snapshot) return <NoActivePlan />;

  const { plan, planDays, todayDate } = snapshot;
  return (
    <ScreenFrame
      // A replacement opens at the top, not at the previous plan's scroll position.
      key={plan.id}
      hero={
        <HeroHeader>
          <HeroTitle
            overline={`${describePlanStage(snapshot)} · ${formatPlanPeriod(plan)}`}
            title={getCityName(plan.destination.label)}
          />
          <PlanDayStrip isOnHero planDays={planDays} todayDate={todayDate} />
        </HeroHeader>
      }
      onRefresh={() =>
        refreshActivePlan(appState).catch((error: unknown) => showToast(describeError(error)))
      }
    >
      <PlanDetail snapshot={snapshot} />
      <EarlierPlans excludedPlanId={plan.id} />
    </ScreenFrame>
  );
}
