import { formatDate } from '../../components/format/dateFormat';
import { getCityName } from '../../components/format/quantityFormat';
import { DeleteButton } from '../../components/history/DeleteButton';
import { AppText } from '../../components/ui/AppText';
import { ListRow } from '../../components/ui/ListRow';
import { PagedListGroup } from '../../components/ui/PagedListGroup';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { useGoBack } from '../../components/ui/useGoBack';
import type { Plan } from '../../schemas/plan';
import { useAppState } from '../../state/AppStateContext';
import { deletePlan } from '../../state/history/deletePlan';
import { useActivePlan } from '../../state/plan/useActivePlan';
import { useRecords } from '../../state/records/useRecords';

export function StoredPlansScreen() {
  const goBack = useGoBack();
  const plans = useRecords('plan');
  const activePlanId = useActivePlan()?.plan.id;
  return (
    <ScreenFrame header={<ScreenHeader title="Your plans" />}>
      {plans.length === 0 ? (
        <StateMessage
          icon="calendar-outline"
          title="No plans"
          message="Current and past plans are listed here."
          action={{ label: 'Back to Settings', onPress: goBack }}
        />
      ) : (
        <>
          <AppText color="secondaryText">
            Deleting a plan keeps its sessions in your Tracker.
          </AppText>
          <PagedListGroup
            items={[...plans].reverse()}
            renderRow={(plan) => (
              <PlanRow key={plan.id} plan={plan} isActive={plan.id === activePlanId} />
            )}
          />
        </>
      )}
    </ScreenFrame>
  );
}

function PlanRow({ plan, isActive }: { plan: Plan; isActive: boolean }) {
  const appState = useAppState();
  const title = `${plan.days} days in ${getCityName(plan.destination.label)}`;
  const dateText = formatDate(plan.startDate, 'dayMonthYear');
  return (
    <ListRow
      icon="calendar-outline"
      tone={isActive ? 'success' : 'accent'}
      title={title}
      subtitle={isActive ? `Active, from ${dateText}` : `From ${dateText}`}
      trailing={
        <DeleteButton
          noun="Plan"
          qualifier={`of ${title} from ${dateText}`}
          consequences="Its check-ins, photos and reminders are deleted too. Its sessions stay."
          onDelete={() => deletePlan(appState, plan.id)}
        />
      }
    />
  );
}
