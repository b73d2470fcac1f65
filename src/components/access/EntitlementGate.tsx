import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useEntitlement } from '../../state/entitlement/useEntitlement';
import { getPaywallHref, type PaidRoute } from './useOpenPaidRoute';

/**
 * Sends a link or an alert that opens a locked screen to the Paywall. It decides once, so a
 * subscription that expires while the screen is open does not discard the user's input.
 */
export function EntitlementGate({ route, children }: { route: PaidRoute; children: ReactNode }) {
  const [wasEntitled] = useState(useEntitlement().isEntitled);
  return wasEntitled ? children : <Redirect href={getPaywallHref(route)} />;
}
