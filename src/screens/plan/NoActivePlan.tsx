import { useRouter } from 'expo-router';

import { useOpenPaidRoute } from '../../components/access/useOpenPaidRoute';
import { HistoryNotice, HistorySkeleton } from '../../components/history/HistoryStatus';
import { ActionButton } from '../../components/ui/ActionButton';
import { HeroHeader, HeroTitle } from '../../components/ui/HeroHeader';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { useEntitlement } from '../../state/entitlement/useEntitlement';
import { usePlan } from '../../state/plan/usePlan';
import { useRecords } from '../../state/records/useRecords';
import { useIsRestoringHistory } from '../../state/sync/useIsRestoringHistory';
import { EarlierPlans } from './EarlierPlans';
import { PlanIntroCard } from './PlanIntroCard';
import { PlanSummaryCard } from './PlanSummaryCard';

/** The Plan tab when it is locked or empty, and after a plan has ended. */
export function NoActivePlan() {
  const router = useRouter();
  const openPaidRoute = useOpenPaidRoute();
  const { isEntitled } = useEntitlement();
  const isRestoring = useIsRestoringHistory();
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
                : 'Plans and guided sessions need a subscription.'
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
      <HistoryNotice />
      {finishedPlan && (
        <PlanSummaryCard snapshot={finishedPlan}>
          <ActionButton
            isCompact
            variant="secondary"
            label="See days and photos"
            onPress={() => router.push(`/plans/${finishedPlan.plan.id}`)}
          />
        </PlanSummaryCard>
      )}
      {!finishedPlan && (isRestoring ? <HistorySkeleton /> : <PlanIntroCard />)}
      <ActionButton
        variant="link"
        icon={isEntitled ? undefined : 'lock-closed'}
        label="Start a single session"
        onPress={() => openPaidRoute('/session')}
      />
      <EarlierPlans excludedPlanId={finishedPlan?.plan.id} />
    </ScreenFrame>
  );
}
