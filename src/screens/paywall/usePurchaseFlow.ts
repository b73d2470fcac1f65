import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { ProductId } from '../../schemas/billing';
import { useAppState } from '../../state/AppStateContext';
import { getSettings } from '../../state/settings/getSettings';

export type StoreRequest = { type: 'purchase'; productId: ProductId } | { type: 'restore' };

export type PurchaseFlow = ReturnType<typeof usePurchaseFlow>;

/** A step that the user has to complete, after which `request` is started again. */
interface Prerequisite {
  step: 'adultConfirmation' | 'signIn';
  request: StoreRequest;
}

export function usePurchaseFlow() {
  const { entitlement, records } = useAppState();
  const [prerequisite, setPrerequisite] = useState<Prerequisite | null>(null);

  const storeAction = useMutation({
    mutationFn: (request: StoreRequest) =>
      request.type === 'purchase'
        ? entitlement.purchaseProduct(request.productId)
        : entitlement.restorePurchases(),
    onSuccess(outcome, request) {
      if (outcome === 'needsSignIn') setPrerequisite({ step: 'signIn', request });
    },
  });

  function startRequest(request: StoreRequest) {
    if (storeAction.isPending) return;
    const needsConfirmation = request.type === 'purchase' && !getSettings(records).adultConfirmedAt;
    setPrerequisite(needsConfirmation ? { step: 'adultConfirmation', request } : null);
    if (!needsConfirmation) storeAction.mutate(request);
  }

  return {
    prerequisite,
    /** The latest request that reached the store, and its outcome once it has one. */
    request: storeAction.variables,
    outcome: storeAction.data,
    isPending: storeAction.isPending,
    startRequest,
    /** Returns to the offer. */
    resetFlow() {
      setPrerequisite(null);
      storeAction.reset();
    },
  };
}
