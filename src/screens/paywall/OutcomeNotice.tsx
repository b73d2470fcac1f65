import type { ComponentProps } from 'react';

import { NoticeBanner } from '../../components/ui/NoticeBanner';
import type { PurchaseOutcome } from '../../state/entitlement/purchases';
import type { PurchaseFlow } from './usePurchaseFlow';

type Notice = ComponentProps<typeof NoticeBanner>;

const NOTICES: Partial<Record<PurchaseOutcome, Notice>> = {
  cancelled: { message: 'Purchase cancelled. Nothing was charged.' },
  failed: {
    tone: 'danger',
    message: 'The purchase didn’t go through. Check your payment method and try again.',
  },
  nothingToRestore: { message: 'This store account has no subscription to restore.' },
  needsConnection: {
    tone: 'danger',
    message: 'This needs connection. Check your signal and try again.',
  },
  // The server reports an active subscription that has already expired by this phone's clock.
  purchased: { tone: 'warning', message: 'You’re subscribed. Check your phone’s date and time.' },
};

const RESTORE_FAILURE: Notice = {
  tone: 'danger',
  message: 'Restoring didn’t work. Try again in a moment.',
};

/** An outcome after which the user can simply try again. */
export function OutcomeNotice({ outcome, request }: Pick<PurchaseFlow, 'outcome' | 'request'>) {
  const isRestoreFailure = outcome === 'failed' && request?.type === 'restore';
  const notice = isRestoreFailure ? RESTORE_FAILURE : outcome && NOTICES[outcome];
  return notice ? <NoticeBanner {...notice} /> : null;
}
