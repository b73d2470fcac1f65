import { type Href, useRouter } from 'expo-router';

import { useEntitlement } from '../../state/entitlement/useEntitlement';

export const PAID_ROUTES = ['/skin-analysis', '/new-plan', '/check-in', '/session'] as const;

export type PaidRoute = (typeof PAID_ROUTES)[number];

/** The Paywall opens `next` after a purchase. */
export function getPaywallHref(next: PaidRoute): Href {
  return { pathname: '/paywall', params: { next } };
}

/** Returns a function that opens a paid screen, by way of the Paywall if it is locked. */
export function useOpenPaidRoute(): (route: PaidRoute) => void {
  const router = useRouter();
  const { isEntitled } = useEntitlement();
  return (route) => router.push(isEntitled ? route : getPaywallHref(route));
}
