import { useRouter } from 'expo-router';

import { formatRelativeDate } from '../../components/format/dateFormat';
import { useFormatter } from '../../components/format/useFormatter';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionBlock } from '../../components/ui/SectionBlock';
import { getLocalDate } from '../../engine/time';
import { useAccount } from '../../state/account/useAccount';
import { useAppState } from '../../state/AppStateContext';
import { useLocalDay } from '../../state/location/useLocalDay';
import { useSyncStatus } from '../../state/sync/useSyncStatus';
import { describeSync } from './accountText';

export function AccountSection() {
  const router = useRouter();
  const { user, isTokenExpired } = useAccount();
  const openSignIn = () => router.push('/sign-in');
  return (
    <SectionBlock title="Account">
      <ListGroup>
        {user ? (
          <ListRow
            icon="person-outline"
            title={isTokenExpired ? 'Your account' : 'Signed in'}
            subtitle={user.email ?? 'With Apple'}
          />
        ) : (
          <ListRow
            icon="person-outline"
            title="Sign in"
            subtitle="Keep your history in a private account."
            onPress={openSignIn}
          />
        )}
        {isTokenExpired && (
          <ListRow
            icon="key-outline"
            tone="warning"
            title="Sign in again"
            subtitle="Your sign-in has expired. Everything is still on this phone."
            onPress={openSignIn}
          />
        )}
        {user && !isTokenExpired && <SyncRow />}
      </ListGroup>
    </SectionBlock>
  );
}

function SyncRow() {
  const { sync } = useAppState();
  const { formatTime } = useFormatter();
  const { today, utcOffsetMinutes } = useLocalDay();

  function formatInstant(instant: string) {
    const timeMs = Date.parse(instant);
    const dateText = formatRelativeDate(getLocalDate(timeMs, utcOffsetMinutes), today);
    return `${dateText}, ${formatTime(timeMs, utcOffsetMinutes)}`;
  }

  return (
    <ListRow
      {...describeSync(useSyncStatus(), formatInstant)}
      trailing={false}
      onPress={() => void sync.syncRecords()}
    />
  );
}
