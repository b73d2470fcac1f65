import { useAppState } from '../../state/AppStateContext';
import { useSyncStatus } from '../../state/sync/useSyncStatus';

/** Props for a `NoticeBanner` or a `StateMessage` if the first sync has failed, otherwise null. */
export function useHistoryFailure() {
  const { sync } = useAppState();
  const { error, lastSyncedAt } = useSyncStatus();
  if (error === null || lastSyncedAt !== null) return null;
  return {
    icon: 'cloud-offline-outline',
    title: 'Your history hasn’t loaded\u00A0yet',
    message:
      error === 'needsConnection'
        ? 'This needs connection. Go online to see it.'
        : 'Sunpace couldn’t fetch it just now. It’s still in your account.',
    action: { label: 'Try again', onPress: () => void sync.syncRecords() },
  } as const;
}
