import { useRouter } from 'expo-router';

import { EntitlementGate } from '../../components/access/EntitlementGate';
import { formatDate } from '../../components/format/dateFormat';
import { AdultConfirmation } from '../../components/photoCapture/AdultConfirmation';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { useGoBack } from '../../components/ui/useGoBack';
import { useActivePlan } from '../../state/plan/useActivePlan';
import { useSettings } from '../../state/settings/useSettings';
import { CheckInFlow } from './CheckInFlow';

export function CheckInScreen() {
  return (
    <EntitlementGate route="/check-in">
      <CheckInContent />
    </EntitlementGate>
  );
}

function CheckInContent() {
  const router = useRouter();
  const goBack = useGoBack();
  const activePlan = useActivePlan();
  const { adultConfirmedAt } = useSettings();
  const header = <ScreenHeader title="Morning check-in" />;

  if (!activePlan?.today) {
    return (
      <ScreenFrame header={header}>
        <StateMessage
          icon="calendar-outline"
          title="No check-in today"
          message={
            activePlan
              ? `Check-ins begin with your plan, on ${formatDate(activePlan.plan.startDate, 'full')}.`
              : 'A check-in adjusts a running plan, and you don’t have one.'
          }
          action={{ label: 'Go to Plan', onPress: () => router.dismissTo('/plan') }}
        />
      </ScreenFrame>
    );
  }
  if (adultConfirmedAt === null) return <AdultConfirmation header={header} onDecline={goBack} />;
  return <CheckInFlow key={activePlan.today.id} activePlan={activePlan} />;
}
