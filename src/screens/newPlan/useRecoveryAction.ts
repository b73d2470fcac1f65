import { type Href, useRouter } from 'expo-router';

import { ApiRequestError } from '../../services/api/ApiRequestError';

const RECOVERY_ROUTES: Record<number, { label: string; href: Href }> = {
  401: { label: 'Sign in', href: '/sign-in' },
  402: { label: 'See subscriptions', href: '/paywall' },
};

/** The way out of an expired sign-in or subscription. Both return to the form. */
export function useRecoveryAction(error: Error | null, clearError: () => void) {
  const router = useRouter();
  const status = error instanceof ApiRequestError ? error.status : null;
  const route = status === null ? undefined : RECOVERY_ROUTES[status];
  return (
    route && {
      label: route.label,
      onPress() {
        clearError();
        router.push(route.href);
      },
    }
  );
}
