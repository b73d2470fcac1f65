import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../state/AppStateContext';
import { useIsOnline } from '../../state/useIsOnline';

/** The store's current terms. They are never cached: a trial can be used up between two visits. */
export function useOfferings() {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['offerings'],
    queryFn: () => billing.getOfferings(),
    enabled: isOnline,
    gcTime: 0,
  });
}
