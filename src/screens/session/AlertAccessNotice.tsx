import { NoticeBanner } from '../../components/ui/NoticeBanner';
import type { AlertProblem } from '../../state/alerts/useAlertAccess';
import { useServices } from '../../state/AppStateContext';

export function AlertAccessNotice({ problem }: { problem: AlertProblem | null }) {
  const { system, notifier } = useServices();
  if (problem === null) return null;
  return problem === 'silenced' ? (
    <NoticeBanner
      tone="warning"
      icon="notifications-off-outline"
      title="Locking your phone silences alerts"
      message="Notifications are off, so keep Sunpace open to hear when to flip and stop."
      action={{ label: 'Turn on notifications', onPress: () => void system.openAppSettings() }}
    />
  ) : (
    <NoticeBanner
      tone="warning"
      icon="alarm-outline"
      title="Locking your phone delays alerts"
      message="Flip and stop alerts can come minutes late. Allow exact alarms, or keep Sunpace open."
      action={{
        label: 'Allow exact alarms',
        onPress: () => void notifier.openExactAlarmSettings(),
      }}
    />
  );
}
