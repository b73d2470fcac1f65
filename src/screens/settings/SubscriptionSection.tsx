import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';

import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { SectionBlock } from '../../components/ui/SectionBlock';
import { useServices } from '../../state/AppStateContext';
import { useEntitlement } from '../../state/entitlement/useEntitlement';
import { useLocalDay } from '../../state/location/useLocalDay';
import { describeSubscription } from './accountText';

export function SubscriptionSection() {
  const router = useRouter();
  const { billing } = useServices();
  const status = useEntitlement();
  const { utcOffsetMinutes } = useLocalDay();
  const management = useMutation({ mutationFn: () => billing.openSubscriptionManagement() });
  return (
    <SectionBlock title="Subscription">
      <ListGroup>
        <ListRow icon="sunny-outline" {...describeSubscription(status, utcOffsetMinutes)} />
        {!status.isEntitled && (
          <ListRow
            icon="sparkles-outline"
            title="Subscribe or restore"
            subtitle="Plans, guided sessions and check-ins."
            onPress={() => router.push('/paywall')}
          />
        )}
        {status.entitlement && (
          <ListRow
            icon="card-outline"
            title="Manage subscription"
            subtitle="Change or cancel it in the store."
            onPress={() => management.isPending || management.mutate()}
          />
        )}
      </ListGroup>
      {management.isError && (
        <NoticeBanner
          tone="danger"
          message="The store didn’t open. You can also manage your subscription in your phone’s store account."
        />
      )}
    </SectionBlock>
  );
}
