import { useRouter } from 'expo-router';

import { useHistoryFailure } from '../../components/history/useHistoryFailure';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAccount } from '../../state/account/useAccount';

export function EmptyTracker() {
  const router = useRouter();
  const { user } = useAccount();
  const historyFailure = useHistoryFailure();
  if (historyFailure) return <StateMessage {...historyFailure} />;
  return (
    <StateMessage
      icon="stats-chart-outline"
      title="Your week starts here"
      message="Sessions, rest days and check-ins appear here, Monday to Sunday."
      action={{ label: 'Go to Plan', onPress: () => router.navigate('/plan') }}
      secondaryAction={
        user
          ? undefined
          : { label: 'Sign in to see my history', onPress: () => router.push('/sign-in') }
      }
    />
  );
}
