import { createStore } from 'zustand/vanilla';

import type { Entitlement, Receipt } from '../../schemas/billing';
import type { CancelTimer } from '../../services/clock/Clock';
import type { Unsubscribe } from '../../services/types';
import { addResumeListener, combineUnsubscribes } from '../addResumeListener';
import { ignoreError } from '../createTaskQueue';
import {
  createEntitlementVerifier,
  type EntitlementDependencies,
} from './createEntitlementVerifier';
import { createPurchases, isEntitlementActive } from './purchases';

export interface EntitlementState {
  /** The server's last answer. Null if the account has never subscribed. */
  entitlement: Entitlement | null;
  isEntitled: boolean;
}

export type EntitlementManager = ReturnType<typeof createEntitlementManager>;

export function createEntitlementManager(dependencies: EntitlementDependencies) {
  const { services, account } = dependencies;
  const { billing, clock } = services;
  const verifier = createEntitlementVerifier(dependencies);
  const { storedEntitlement, refreshEntitlement } = verifier;

  function calculateState(): EntitlementState {
    const entitlement = storedEntitlement.getValue();
    return { entitlement, isEntitled: isEntitlementActive(entitlement, clock.getTime()) };
  }

  const store = createStore(calculateState);
  storedEntitlement.subscribe(() => store.setState(calculateState()));

  function revalidateEntitlement() {
    store.setState(calculateState());
    void refreshEntitlement();
  }

  function handleReceipt(receipt: Receipt) {
    // While nobody is signed in the purchase stays unfinished, and sign-in verifies it.
    if (account.store.getState().token === null) return;
    void verifier.verifyReceipt(receipt).catch(ignoreError);
  }

  /** Verifies now, on sign-in, on return to the foreground, on a store update and at expiry. */
  function start(): Unsubscribe {
    let cancelExpiryTimer: CancelTimer | undefined;
    const stopWatchingExpiry = store.subscribe(({ entitlement, isEntitled }) => {
      cancelExpiryTimer?.();
      if (!entitlement || !isEntitled) return;
      const expiryTime = Date.parse(entitlement.expiresAt);
      cancelExpiryTimer = clock.scheduleCallback(expiryTime, revalidateEntitlement);
    });
    revalidateEntitlement();

    return combineUnsubscribes([
      stopWatchingExpiry,
      addResumeListener(services, account, revalidateEntitlement),
      billing.addReceiptListener(handleReceipt),
      verifier.cancelRetry,
      () => cancelExpiryTimer?.(),
    ]);
  }

  return { store, start, refreshEntitlement, ...createPurchases(dependencies, verifier) };
}
