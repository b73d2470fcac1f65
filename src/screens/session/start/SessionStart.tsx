import { useRouter } from 'expo-router';
import { useState } from 'react';

import { HistoryNotice, HistorySkeleton } from '../../../components/history/HistoryStatus';
import { ActionButton } from '../../../components/ui/ActionButton';
import { StateMessage } from '../../../components/ui/StateMessage';
import { useGoBack } from '../../../components/ui/useGoBack';
import { checkSessionStart } from '../../../engine/session/sessionStart';
import { MINUTE_MS } from '../../../engine/time';
import { useAlertAccess } from '../../../state/alerts/useAlertAccess';
import { useServices } from '../../../state/AppStateContext';
import { useActivePlan } from '../../../state/plan/useActivePlan';
import { useDoseRecords } from '../../../state/session/useDoseRecords';
import { useSessionLocation } from '../../../state/session/useSessionLocation';
import { useSkinProfile } from '../../../state/skinProfile/useSkinProfile';
import { useIsRestoringHistory } from '../../../state/sync/useIsRestoringHistory';
import { useCurrentTime } from '../../../state/useCurrentTime';
import { AlertAccessNotice } from '../AlertAccessNotice';
import { CutNotices } from '../CutNotices';
import { ChangeLocationButton } from '../location/ChangeLocationButton';
import { LocationPrompt } from '../location/LocationPrompt';
import { StrongerCityNotice } from '../location/StrongerCityNotice';
import { PlanNotice } from './PlanNotice';
import { RednessQuestion } from './RednessQuestion';
import { RefusalMessage } from './RefusalMessage';
import { SessionPreview } from './SessionPreview';
import { StartButton } from './StartButton';
import { StartFrame } from './StartFrame';

const PREVIEW_SESSION_ID = 'preview';

function SkinTypePrompt() {
  const router = useRouter();
  return (
    <StateMessage
      icon="color-palette-outline"
      title="First, your skin type"
      message="It sets your minutes and your SPF."
      action={{ label: 'Pick my skin type', onPress: () => router.push('/skin-type') }}
    />
  );
}

export function SessionStart() {
  const { clock } = useServices();
  const goBack = useGoBack();
  const [refusedAtMs, setRefusedAtMs] = useState<number | null>(null);
  const minuteMs = useCurrentTime(MINUTE_MS);
  // A refusal at the tap is shown at once, and holds until the next minute's check.
  const nowMs = refusedAtMs !== null && refusedAtMs > minuteMs ? refusedAtMs : minuteMs;
  const profile = useSkinProfile();
  const activePlan = useActivePlan();
  const doseRecords = useDoseRecords();
  const locationState = useSessionLocation(nowMs);
  const alertAccess = useAlertAccess();
  const [isHealed, setIsHealed] = useState(false);
  const isRestoringHistory = useIsRestoringHistory();
  const { location } = locationState;

  // Today's dose or a burn can still be on its way from the account.
  if (isRestoringHistory) {
    return (
      <StartFrame>
        <HistorySkeleton />
      </StartFrame>
    );
  }
  if (!profile || locationState.isLoading || location.status !== 'resolved') {
    return (
      <StartFrame>
        {profile ? <LocationPrompt locationState={locationState} /> : <SkinTypePrompt />}
      </StartFrame>
    );
  }

  const planDay = activePlan?.today ?? null;
  const { forecast, isAtDestination } = location;
  const { fitzpatrick } = profile;
  const request = { fitzpatrick, forecast, planDay: isAtDestination ? planDay : null };
  const check = checkSessionStart(PREVIEW_SESSION_ID, { ...request, ...doseRecords, nowMs });

  if (check.refusal) {
    return (
      <StartFrame footer={<ActionButton label="Got it" onPress={goBack} />}>
        <RefusalMessage refusal={check.refusal} location={location} nowMs={nowMs} />
        <StrongerCityNotice location={location} />
        <ChangeLocationButton locationState={locationState} />
      </StartFrame>
    );
  }
  if (check.isRednessQuestionDue && !isHealed) {
    return <RednessQuestion date={check.session.date} onHealed={() => setIsHealed(true)} />;
  }

  const overline =
    activePlan && planDay && check.session.planDayId
      ? `Day ${planDay.dayIndex + 1} of ${activePlan.plan.days}`
      : 'Single session';
  return (
    <StartFrame
      footer={
        <StartButton
          request={request}
          alertAccess={alertAccess}
          onRefused={() => setRefusedAtMs(clock.getTime())}
        />
      }
    >
      <HistoryNotice />
      <AlertAccessNotice problem={alertAccess.problem} />
      <SessionPreview check={check} overline={overline} locationLabel={location.label} />
      <CutNotices cuts={check.withSunscreen.cuts} />
      <StrongerCityNotice location={location} />
      {activePlan && planDay && (
        <PlanNotice
          plan={activePlan.plan}
          planDay={planDay}
          isAtDestination={isAtDestination}
          nowMs={nowMs}
        />
      )}
      <ChangeLocationButton locationState={locationState} />
    </StartFrame>
  );
}
