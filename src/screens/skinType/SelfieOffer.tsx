import { useIsFocused, useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useEntitlement } from '../../state/entitlement/useEntitlement';

/**
 * The analysis replaces this screen, also after a purchase, so that its Save returns to the screen
 * that asked for a profile. The Paywall's `next` would leave this screen in between.
 */
export function SelfieOffer() {
  const router = useRouter();
  const isFocused = useIsFocused();
  const { isEntitled } = useEntitlement();
  const [isRequested, setIsRequested] = useState(false);

  const canOpenAnalysis = isRequested && isEntitled && isFocused;
  useEffect(() => {
    if (canOpenAnalysis) router.replace('/skin-analysis');
  }, [canOpenAnalysis, router]);

  function requestAnalysis() {
    setIsRequested(true);
    if (!isEntitled) router.push('/paywall');
  }

  return (
    <ListGroup>
      <ListRow
        icon="camera-outline"
        title="Not sure? Use a selfie"
        subtitle={isEntitled ? 'Get an estimate in seconds' : 'Part of the subscription'}
        onPress={requestAnalysis}
      />
    </ListGroup>
  );
}
