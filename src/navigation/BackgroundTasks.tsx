import { useEffect } from 'react';

import { useAppState } from '../state/AppStateContext';
import { BadgeHost } from './BadgeHost';
import { PlanHost } from './PlanHost';
import { SessionHost } from './SessionHost';

/** Everything that runs whichever screen is open. */
export function BackgroundTasks() {
  const appState = useAppState();
  // A parent's effect runs after its children's, so the hosts observe the first sync from its start.
  useEffect(() => appState.start(), [appState]);
  return (
    <>
      <SessionHost />
      <PlanHost />
      <BadgeHost />
    </>
  );
}
