import type { Services } from '../services/Services';
import type { Unsubscribe } from '../services/types';
import type { Account } from './account/createAccount';

export function combineUnsubscribes(unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

/** Calls `listener` on sign-in, on return to the foreground and when the connection returns. */
export function addResumeListener(
  { appLifecycle, connectivity }: Services,
  account: Account,
  listener: () => void,
): Unsubscribe {
  return combineUnsubscribes([
    account.store.subscribe(({ token }) => token !== null && listener()),
    appLifecycle.addChangeListener((isForeground) => isForeground && listener()),
    connectivity.addChangeListener((isOnline) => isOnline && listener()),
  ]);
}
