import { useState } from 'react';

import { describeError } from '../../components/describeError';
import { formatCount, getCityName } from '../../components/format/quantityFormat';
import { PlanDayList } from '../../components/plan/PlanDayList';
import { SESSION_TIMER_NOTE } from '../../components/plan/planDayText';
import { formatPlanPeriod } from '../../components/plan/planText';
import { useDestinationTimeNote } from '../../components/plan/useDestinationTimeNote';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { FlexColumn } from '../../components/ui/Flex';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAndroidBackHandler } from '../../components/ui/useAndroidBackHandler';
import { SPACING } from '../../constants/metrics';
import { isAllRestPlan } from '../../engine/plan/planCalendar';
import type { Plan } from '../../schemas/plan';
import type { PlanSnapshot } from '../../state/plan/getPlanSnapshot';
import { useActivePlan } from '../../state/plan/useActivePlan';
import { explainAllRestPlan } from './allRestText';
import { useStartPlan } from './useStartPlan';

export function ReviewStep({ draft, onBack }: { draft: PlanSnapshot; onBack: () => void }) {
  const { plan, planForecast, planDays, todayDate } = draft;
  const activePlan = useActivePlan()?.plan;
  const timeNote = useDestinationTimeNote(plan.destination);
  const start = useStartPlan(draft);
  const [planToReplace, setPlanToReplace] = useState<Plan | null>(null);
  useAndroidBackHandler(onBack);

  const cityName = getCityName(plan.destination.label);
  const isAllRest = isAllRestPlan(planDays);
  const sessionCount = planDays.filter(({ status }) => status === 'pending').length;

  function requestStart() {
    if (activePlan && activePlan.id !== plan.id) setPlanToReplace(activePlan);
    else start.mutate();
  }

  return (
    <ScreenFrame
      header={<ScreenHeader title="Review" onBack={onBack} />}
      footer={
        <>
          {start.error && <NoticeBanner tone="danger" message={describeError(start.error)} />}
          {isAllRest && <ActionButton label="Change dates or place" onPress={onBack} />}
          <ActionButton
            label={isAllRest ? 'Save it anyway' : 'Start plan'}
            variant={isAllRest ? 'link' : 'primary'}
            isBusy={start.isPending || start.isSuccess}
            onPress={requestStart}
          />
        </>
      }
    >
      <FlexColumn gap="tiny" style={{ marginBottom: SPACING.tiny }}>
        <AppText variant="overline" color="action">
          {formatPlanPeriod(plan)} · {formatCount(sessionCount, 'session')}
        </AppText>
        <AppText role="heading" variant="title">
          {plan.days} days in {cityName}
        </AppText>
        <AppText color="secondaryText">
          Each day follows the forecast and your check-ins. {!isAllRest && SESSION_TIMER_NOTE}{' '}
          {timeNote}
        </AppText>
      </FlexColumn>
      {isAllRest && (
        <NoticeBanner
          tone="warning"
          title="Every day would be a rest day"
          message={explainAllRestPlan(planDays, cityName)}
        />
      )}
      <PlanDayList planDays={planDays} planForecast={planForecast} todayDate={todayDate} />
      {planToReplace && (
        <ConfirmSheet
          title="Replace your current plan?"
          message={`Your ${getCityName(planToReplace.destination.label)} plan, ${formatPlanPeriod(planToReplace)}, ends now. Its sessions and photos stay in your history.`}
          confirmLabel="Replace plan"
          cancelLabel="Keep current plan"
          onConfirm={() => void start.mutate()}
          onDismiss={() => setPlanToReplace(null)}
        />
      )}
    </ScreenFrame>
  );
}
