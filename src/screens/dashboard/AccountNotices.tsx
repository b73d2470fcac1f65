import { useRouter } from 'expo-router';

import { formatCount } from '../../components/format/quantityFormat';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { useAccount } from '../../state/account/useAccount';
import { useStorageProblem } from '../../state/storage/useStorageProblem';

export function AccountNotices() {
  const router = useRouter();
  const { isTokenExpired } = useAccount();
  const { unreadableRecordCount, dismissUnreadableRecords } = useStorageProblem();
  return (
    <>
      {isTokenExpired && (
        <NoticeBanner
          tone="warning"
          icon="key-outline"
          title="Sign in again"
          message="Your sign-in has expired. Everything is still on this phone and will sync once you’re back in."
          action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
        />
      )}
      {unreadableRecordCount > 0 && (
        <NoticeBanner
          tone="warning"
          title={`${formatCount(unreadableRecordCount, 'saved item')} couldn’t be read`}
          message="Sunpace set the damaged data aside and keeps it in your export. The rest of your history is fine."
          action={{ label: 'OK', onPress: dismissUnreadableRecords }}
        />
      )}
    </>
  );
}
