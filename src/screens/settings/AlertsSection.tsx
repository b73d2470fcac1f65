import { ListGroup } from '../../components/ui/ListGroup';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { SectionBlock } from '../../components/ui/SectionBlock';
import { useAlertAccess } from '../../state/alerts/useAlertAccess';
import { useAppState } from '../../state/AppStateContext';
import { ignoreError } from '../../state/createTaskQueue';
import { updateSettings } from '../../state/settings/updateSettings';
import { useSettings } from '../../state/settings/useSettings';
import { SwitchRow } from './SwitchRow';

const TOGGLES = [
  {
    field: 'voiceOn',
    icon: 'volume-medium-outline',
    title: 'Voice guidance',
    subtitle: 'Speaks each stage of a session.',
  },
  {
    field: 'notifySession',
    icon: 'timer-outline',
    title: 'Session reminders',
    subtitle: 'Before each day’s window. Flip and stop alerts are always on.',
  },
  {
    field: 'notifyMorning',
    icon: 'alarm-outline',
    title: 'Morning reminder',
    subtitle: 'A note on each plan day.',
  },
] as const;

export function AlertsSection() {
  const appState = useAppState();
  const { notifier, system } = appState.services;
  const settings = useSettings();
  const { problem, promptForPermission } = useAlertAccess();

  /** The tab bar's banner reports a failed write. */
  function setToggle(field: (typeof TOGGLES)[number]['field'], isOn: boolean) {
    updateSettings(appState, { [field]: isOn }).catch(ignoreError);
    if (isOn && field !== 'voiceOn') promptForPermission().catch(ignoreError);
  }

  return (
    <SectionBlock title="Voice and alerts">
      <ListGroup>
        {TOGGLES.map(({ field, ...rowProps }) => (
          <SwitchRow
            key={field}
            {...rowProps}
            isOn={settings[field]}
            onChange={(isOn) => setToggle(field, isOn)}
          />
        ))}
      </ListGroup>
      {problem === 'silenced' && (
        <NoticeBanner
          tone="warning"
          icon="notifications-off-outline"
          title="Alerts are in-app only"
          message="Notifications are off for Sunpace, so keep it open during a session."
          action={{
            label: 'Open system settings',
            onPress: () => void system.openAppSettings().catch(ignoreError),
          }}
        />
      )}
      {problem === 'delayed' && (
        <NoticeBanner
          tone="warning"
          icon="alarm-outline"
          title="Alerts can arrive late"
          message="Allow alarms and reminders so that flip and stop alerts come on time."
          action={{
            label: 'Allow exact alarms',
            onPress: () => void notifier.openExactAlarmSettings().catch(ignoreError),
          }}
        />
      )}
    </SectionBlock>
  );
}
