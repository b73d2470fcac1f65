import { formatDate } from '../../components/format/dateFormat';
import { formatCount } from '../../components/format/quantityFormat';
import { getLocalDate } from '../../engine/time';
import type { EntitlementState } from '../../state/entitlement/createEntitlementManager';
import type { SyncStatus } from '../../state/sync/useSyncStatus';

const SYNC_ERROR_TEXTS = {
  needsConnection: 'Needs connection. Sunpace syncs once you’re online.',
  server: 'Sunpace couldn’t reach your account. Tap to try again.',
  storage: 'This phone is out of space. Free some up, then tap to try again.',
  rejected: 'Your account refused some changes. They stay on this phone.',
} satisfies Record<NonNullable<SyncStatus['error']>, string>;

export function describeSync(
  { isSyncing, unsyncedCount, lastSyncedAt, error }: SyncStatus,
  formatInstant: (instant: string) => string,
) {
  const subtitle = lastSyncedAt ? `Last synced: ${formatInstant(lastSyncedAt)}` : 'Tap to sync now';
  if (isSyncing) return { icon: 'sync', title: 'Syncing…', subtitle } as const;
  const waitingTitle = `${formatCount(unsyncedCount, 'change')} waiting to sync`;
  if (error) {
    const title = unsyncedCount > 0 ? waitingTitle : 'Sync paused';
    return {
      icon: 'cloud-offline-outline',
      tone: 'warning',
      title,
      subtitle: SYNC_ERROR_TEXTS[error],
    } as const;
  }
  if (unsyncedCount > 0)
    return { icon: 'cloud-upload-outline', title: waitingTitle, subtitle } as const;
  return {
    icon: 'cloud-done-outline',
    tone: 'success',
    title: 'History is up to date',
    subtitle,
  } as const;
}

export function describeSubscription(
  { entitlement, isEntitled }: EntitlementState,
  utcOffsetMinutes: number,
) {
  if (!entitlement) return { title: 'Free', subtitle: 'The UV dashboard is always free.' };
  const expiryDate = getLocalDate(Date.parse(entitlement.expiresAt), utcOffsetMinutes);
  const dateText = formatDate(expiryDate, 'dayMonthYear');
  if (!isEntitled)
    return { title: 'Subscription ended', subtitle: `Expired ${dateText}. Your history stays.` };
  if (entitlement.isTrial) return { title: 'Free trial', subtitle: `Until ${dateText}` };
  const period = entitlement.productId === 'weekly' ? 'Weekly' : 'Yearly';
  return { title: `${period} subscription`, subtitle: `Active until ${dateText}` };
}
