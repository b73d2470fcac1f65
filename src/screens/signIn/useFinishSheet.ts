import { useLocalSearchParams, useRouter } from 'expo-router';

import type { PaidRoute } from '../../components/access/useOpenPaidRoute';
import { useGoBack } from '../../components/ui/useGoBack';

const NEXT_ROUTES: PaidRoute[] = ['/skin-analysis', '/new-plan', '/check-in', '/session'];

/**
 * `finishSheet` replaces the sheet with the route in its `next` parameter, or else goes back.
 * Any link can set `next`, so an unknown value is ignored.
 */
export function useFinishSheet() {
  const router = useRouter();
  const goBack = useGoBack();
  const { next } = useLocalSearchParams();
  const nextRoute = NEXT_ROUTES.find((route) => route === next);
  return { nextRoute, finishSheet: () => (nextRoute ? router.replace(nextRoute) : goBack()) };
}
