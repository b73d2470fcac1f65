import { useState } from 'react';

import { AdultConfirmation } from '../../components/photoCapture/AdultConfirmation';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAndroidBackHandler } from '../../components/ui/useAndroidBackHandler';
import type { ProductId } from '../../schemas/billing';
import { useEntitlement } from '../../state/entitlement/useEntitlement';
import { SignInFlow } from '../signIn/SignInFlow';
import { OfferStep } from './OfferStep';
import { StatusStep } from './StatusStep';
import { useFinishWhenUnlocked } from './useFinishWhenUnlocked';
import { useOfferings } from './useOfferings';
import { usePurchaseFlow } from './usePurchaseFlow';

/** The notice and the sign-in are steps of this sheet, so a purchase leaves no other sheet behind. */
export function PaywallScreen() {
  const { isEntitled } = useEntitlement();
  const offeringsQuery = useOfferings();
  const [preferredId, setPreferredId] = useState<ProductId>('yearly');
  const flow = usePurchaseFlow();
  const { prerequisite, outcome, startRequest, resetFlow } = flow;
  useFinishWhenUnlocked();
  useAndroidBackHandler(prerequisite?.step === 'adultConfirmation' ? resetFlow : null);

  if (isEntitled) return <StatusStep status="subscribed" onShowOffer={resetFlow} />;
  if (prerequisite?.step === 'adultConfirmation') {
    return (
      <AdultConfirmation
        header={<ScreenHeader kind="sheet" onBack={resetFlow} />}
        onConfirmed={() => startRequest(prerequisite.request)}
        onDecline={resetFlow}
      />
    );
  }
  if (prerequisite?.step === 'signIn') {
    return (
      <SignInFlow
        title={prerequisite.request.type === 'restore' ? 'Welcome back' : 'One last step'}
        onSignedIn={() => startRequest(prerequisite.request)}
        onCancel={resetFlow}
      />
    );
  }
  if (outcome === 'pending' || outcome === 'unverified' || outcome === 'otherAccount') {
    return <StatusStep status={outcome} onShowOffer={resetFlow} />;
  }
  return (
    <OfferStep
      flow={flow}
      offeringsQuery={offeringsQuery}
      preferredId={preferredId}
      onSelect={setPreferredId}
    />
  );
}
