import { useRouter } from 'expo-router';

import { useOpenPaidRoute } from '../../components/access/useOpenPaidRoute';
import { ActionButton } from '../../components/ui/ActionButton';
import { HeroHeader, HeroTitle } from '../../components/ui/HeroHeader';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useEntitlement } from '../../state/entitlement/useEntitlement';
import { usePlan } from '../../state/plan/usePlan';
import { useRecords } from '../../state/records/useRecords';
import { EarlierPlans } from './EarlierPlans';
import { PlanIntroCard } from './PlanIntroCard';
import { PlanSummaryCard } from './PlanSummaryCard';

/** The Plan tab when it is locked or empty, and after a plan has ended. */
export function NoActivePlan() {
  const router = useRouter();
  const openPaidRoute = useOpenPaidRoute();
  const { isEntitled } = useEntitlement();
  const latestPlan = usePlan(useRecords('plan').at(-1)?.id);
  const finishedPlan = latestPlan?.status === 'completed' ? latestPlan : null;

  return (
    <ScreenFrame
      hero={
        <HeroHeader>
          <HeroTitle
            overline="Your plan"
            title={finishedPlan ? 'Where to next?' : 'Tan at your skin’s\u00A0pace'}
            subtitle={
              isEntitled
                ? 'Plan 3, 5 or 7 days, at home or away.'
                : 'Plans of 3, 5 or 7 days come with a subscription.'
            }
          />
        </HeroHeader>
      }
      footer={
        <ActionButton
          label="New plan"
          icon={isEntitled ? 'add' : 'lock-closed'}
          onPress={() => openPaidRoute('/new-plan')}
        />
      }
    >
      {finishedPlan ? (
        <PlanSummaryCard snapshot={finishedPlan}>
          <ActionButton
            isCompact
            variant="secondary"
            label="See days and photos"
            onPress={() => router.push(`/plans/${finishedPlan.plan.id}`)}
          />
        </PlanSummaryCard>
      ) : (
        <PlanIntroCard />
      )}
      {isEntitled && (
        <ActionButton
          variant="link"
          label="Start a single session"
          onPress={() => openPaidRoute('/session')}
        />
      )}
      <EarlierPlans excludedPlanId={finishedPlan?.plan.id} />
    </ScreenFrame>
  );
}
