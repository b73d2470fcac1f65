import { useAppState } from '../../state/AppStateContext';
import { useSyncStatus } from '../../state/sync/useSyncStatus';
import { FlexColumn } from '../ui/Flex';
import { NoticeBanner } from '../ui/NoticeBanner';
import { SkeletonBlock } from '../ui/SkeletonBlock';

export function HistorySkeleton() {
  return (
    <FlexColumn accessible aria-busy accessibilityLabel="Loading your history">
      <SkeletonBlock height={88} />
      <SkeletonBlock height={150} />
      <SkeletonBlock height={150} />
    </FlexColumn>
  );
}

/** Says that the account's history has yet to reach this phone. */
export function HistoryNotice() {
  const { sync } = useAppState();
  const { error, lastSyncedAt } = useSyncStatus();
  if (error === null || lastSyncedAt !== null) return null;
  return (
    <NoticeBanner
      tone="warning"
      icon="cloud-offline-outline"
      title="Your history hasn’t loaded yet"
      message={
        error === 'needsConnection'
          ? 'This needs connection. Go online to see it.'
          : 'Sunpace couldn’t fetch it just now. It’s still in your account.'
      }
      action={{ label: 'Try again', onPress: () => void sync.syncRecords() }}
    />
  );
}
