import { SKIN_TYPE_NUMERALS } from '../../components/format/quantityFormat';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import type { Plan } from '../../schemas/plan';
import { useAlertAccess } from '../../state/alerts/useAlertAccess';
import { useServices } from '../../state/AppStateContext';
import { useEntitlement } from '../../state/entitlement/useEntitlement';
import { useSettings } from '../../state/settings/useSettings';
import { useSkinProfile } from '../../state/skinProfile/useSkinProfile';

/** Warns when the active plan's minutes are for darker skin than the latest profile has. */
export function SkinTypeNotice({ plan }: { plan: Plan }) {
  const profile = useSkinProfile();
  if (!profile || profile.fitzpatrick >= plan.profile.fitzpatrick) return null;
  return (
    <NoticeBanner
      tone="warning"
      title="Your skin type has changed"
      message={`These minutes are for type ${SKIN_TYPE_NUMERALS[plan.profile.fitzpatrick]}. Sessions are cut to suit type ${SKIN_TYPE_NUMERALS[profile.fitzpatrick]}, and a new plan will fit you better.`}
    />
  );
}

/** Says why the active plan's reminders will not arrive. */
export function ReminderNotice() {
  const { system } = useServices();
  const { isEntitled } = useEntitlement();
  const { notifyMorning, notifySession } = useSettings();
  const { problem } = useAlertAccess();

  if (!isEntitled) {
    return (
      <NoticeBanner
        icon="lock-closed-outline"
        title="Your subscription has ended"
        message="You can still read your plan. Sessions, check-ins and reminders need a subscription."
      />
    );
  }
  if (problem !== 'silenced' || (!notifyMorning && !notifySession)) return null;
  return (
    <NoticeBanner
      icon="notifications-off-outline"
      title="Reminders are off"
      message="Allow notifications to hear when your window opens."
      action={{ label: 'Open system settings', onPress: () => void system.openAppSettings() }}
    />
  );
}
