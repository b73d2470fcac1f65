import { useRouter } from 'expo-router';

import { EntitlementGate } from '../../components/access/EntitlementGate';
import { HistoryNotice, HistorySkeleton } from '../../components/history/HistoryStatus';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { StateMessage } from '../../components/ui/StateMessage';
import { getLatestTanLevel, getMinTargetShade } from '../../engine/plan/planStart';
import { useRecords } from '../../state/records/useRecords';
import { useSkinProfile } from '../../state/skinProfile/useSkinProfile';
import { useIsRestoringHistory } from '../../state/sync/useIsRestoringHistory';
import { NewPlanFlow } from './NewPlanFlow';

export function NewPlanScreen() {
  return (
    <EntitlementGate route="/new-plan">
      <NewPlanContent />
    </EntitlementGate>
  );
}

function NewPlanContent() {
  const skinProfile = useSkinProfile();
  const checkIns = useRecords('checkIn');
  if (!skinProfile) return <ProfileRequired />;

  const tanLevel = getLatestTanLevel(skinProfile, checkIns);
  const minTargetShade = getMinTargetShade(tanLevel);
  if (minTargetShade === null) return <NoDarkerTarget />;
  return (
    <NewPlanFlow skinProfile={skinProfile} tanLevel={tanLevel} minTargetShade={minTargetShade} />
  );
}

function ProfileRequired() {
  const router = useRouter();
  const header = <ScreenHeader title="New plan" />;

  // On a new phone the account's profile arrives with the first sync.
  if (useIsRestoringHistory())
    return (
      <ScreenFrame header={header}>
        <HistorySkeleton />
      </ScreenFrame>
    );

  return (
    <ScreenFrame header={header}>
      <HistoryNotice />
      <StateMessage
        icon="person-outline"
        title="First, your skin"
        message="Your minutes and SPF depend on your skin type. One selfie is all it takes."
        action={{
          label: 'Analyse my skin',
          icon: 'camera-outline',
          onPress: () => router.push('/skin-analysis'),
        }}
        secondaryAction={{
          label: 'Pick my type instead',
          onPress: () => router.push('/skin-type'),
        }}
      />
    </ScreenFrame>
  );
}

function NoDarkerTarget() {
  const router = useRouter();
  return (
    <ScreenFrame header={<ScreenHeader title="New plan" />}>
      <StateMessage
        icon="ribbon-outline"
        title="There’s no darker shade"
        message="You’re at shade 10, the top of the scale, so there’s nothing to plan towards. You can still have a short, guided session."
        action={{ label: 'Start a single session', onPress: () => router.replace('/session') }}
        secondaryAction={{
          label: 'Tan faded? Analyse again',
          onPress: () => router.push('/skin-analysis'),
        }}
      />
    </ScreenFrame>
  );
}
