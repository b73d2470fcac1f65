import { formatCount } from '../../components/format/quantityFormat';
import { useToast } from '../../components/toast/useToast';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { saveAndSignOut } from '../../state/account/saveAndSignOut';
import { useAppState } from '../../state/AppStateContext';
import { useSessionView } from '../../state/session/useSessionRunner';
import { useSyncStatus } from '../../state/sync/useSyncStatus';

export function SignOutSheet({ onDismiss }: { onDismiss: () => void }) {
  const appState = useAppState();
  const showToast = useToast();
  const { unsyncedCount } = useSyncStatus();
  const isSessionRunning = useSessionView()?.endReason === null;
  return (
    <ConfirmSheet
      title="Sign out?"
      message="Reminders stop, and your history and photos are hidden until you sign in again."
      confirmLabel="Yes, sign out"
      onConfirm={() => saveAndSignOut(appState).then(() => showToast('Signed out'))}
      onDismiss={onDismiss}
    >
      {isSessionRunning && (
        <NoticeBanner
          tone="warning"
          title="A session is running"
          message="Signing out stops it and its alerts, so move into the shade."
        />
      )}
      {unsyncedCount > 0 && (
        <NoticeBanner
          tone="warning"
          icon="cloud-offline-outline"
          title={`${formatCount(unsyncedCount, 'change')} not synced yet`}
          message="Anything that can’t sync now stays on this phone only, until you sign in here again."
        />
      )}
    </ConfirmSheet>
  );
}
