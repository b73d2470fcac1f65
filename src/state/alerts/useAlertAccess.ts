import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../AppStateContext';

/** "silenced": a locked phone gives no alert. "delayed": Android can deliver them late. */
export type AlertProblem = 'silenced' | 'delayed';

/** Reads the permissions again on each return to the app, as from the system settings. */
export function useAlertAccess() {
  const { notifier, appLifecycle } = useServices();
  const { data: problem = null, refetch } = useQuery({
    queryKey: ['alertAccess'],
    gcTime: 0,
    queryFn: async (): Promise<AlertProblem | null> => {
      if ((await notifier.getPermission()) === 'denied') return 'silenced';
      return (await notifier.canScheduleExactAlarms()) ? null : 'delayed';
    },
  });

  useEffect(
    () => appLifecycle.addChangeListener((isForeground) => isForeground && void refetch()),
    [appLifecycle, refetch],
  );

  /** Asks if the user has never been asked. `wasRefused` refers to this prompt alone. */
  async function promptForPermission(): Promise<{ wasRefused: boolean }> {
    if ((await notifier.getPermission()) !== 'undetermined') return { wasRefused: false };
    const permission = await notifier.requestPermission();
    await refetch();
    return { wasRefused: permission === 'denied' };
  }

  return { problem, promptForPermission };
}
