import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { AdultConfirmation } from '../../components/photoCapture/AdultConfirmation';
import { useToast } from '../../components/toast/useToast';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAndroidBackHandler } from '../../components/ui/useAndroidBackHandler';
import type { ProductId } from '../../schemas/billing';
import { useEntitlement } from '../../state/entitlement/useEntitlement';
import { SignInFlow } from '../signIn/SignInFlow';
import { useFinishSheet } from '../signIn/useFinishSheet';
import { OfferStep } from './OfferStep';
import { StatusStep } from './StatusStep';
import { useOfferings } from './useOfferings';
import { usePurchaseFlow } from './usePurchaseFlow';

/** Leaves the Paywall when the entitlement arrives, by a purchase, a restore or a late approval. */
function useFinishWhenUnlocked(): void {
  const { isEntitled, entitlement } = useEntitlement();
  const { nextRoute, finishSheet } = useFinishSheet();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const [wasLocked, setWasLocked] = useState(false);
  if (!isEntitled && !wasLocked) setWasLocked(true);

  const finishPaywall = useEffectEvent(() => {
    finishSheet();
    if (wasLocked) showToast(entitlement?.isTrial ? 'Your free trial is on' : 'You’re subscribed');
  });
  const isFinished = isEntitled && isFocused && (wasLocked || nextRoute !== undefined);
  useEffect(() => {
    if (isFinished) finishPaywall();
  }, [isFinished]);
}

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
        title="One step to your plan"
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
