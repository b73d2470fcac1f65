import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { PAID_ROUTES } from '../../components/access/useOpenPaidRoute';
import { useToast } from '../../components/toast/useToast';
import { useGoBack } from '../../components/ui/useGoBack';
import { useEntitlement } from '../../state/entitlement/useEntitlement';

/**
 * Leaves the Paywall when the entitlement arrives, by a purchase, a restore or a late approval: for
 * the route in its `next` parameter, or else for the previous screen.
 */
export function useFinishWhenUnlocked(): void {
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const { isEntitled, entitlement } = useEntitlement();
  const [wasLocked, setWasLocked] = useState(false);
  if (!isEntitled && !wasLocked) setWasLocked(true);

  // Any link can set `next`, so an unknown value is ignored.
  const { next } = useLocalSearchParams();
  const nextRoute = PAID_ROUTES.find((route) => route === next);

  const finishPaywall = useEffectEvent(() => {
    if (nextRoute) router.replace(nextRoute);
    else goBack();
    if (wasLocked) showToast(entitlement?.isTrial ? 'Your free trial is on' : 'You’re subscribed');
  });
  const isFinished = isEntitled && isFocused && (wasLocked || nextRoute !== undefined);
  useEffect(() => {
    if (isFinished) finishPaywall();
  }, [isFinished]);
}
