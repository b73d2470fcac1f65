import { useLocalSearchParams, useRouter } from 'expo-router';

import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { usePlan } from '../../state/plan/usePlan';
import { PlanDetail } from './PlanDetail';
import { PlanSummaryCard } from './PlanSummaryCard';

export function PlanDetailScreen() {
  const router = useRouter();
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const snapshot = usePlan(planId);
  const openPlanTab = () => router.dismissTo('/plan');

  return (
    <ScreenFrame
      header={<ScreenHeader title={snapshot ? `${snapshot.plan.days}-day plan` : 'Plan'} />}
    >
      {snapshot ? (
        <>
          <PlanSummaryCard snapshot={snapshot} />
          <PlanDetail snapshot={snapshot} onDeleted={openPlanTab} />
        </>
      ) : (
        <StateMessage
          icon="calendar-clear-outline"
          title="This plan isn’t here"
          message="It was deleted, or it hasn’t reached this phone yet."
          action={{ label: 'See my plans', onPress: openPlanTab }}
        />
      )}
    </ScreenFrame>
  );
}
