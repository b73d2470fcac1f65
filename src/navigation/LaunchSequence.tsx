import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { SilentErrorBoundary } from '../screens/launch/SilentErrorBoundary';

type LaunchPhase = 'firstFrame' | 'mountingNavigator' | 'finished';

const SetLaunchPhaseContext = createContext<(phase: LaunchPhase) => void>(() => {});

/** Removes the launch screen once the calling component is mounted above it. */
export function useFinishLaunch(): void {
  const setPhase = use(SetLaunchPhaseContext);
  useEffect(() => setPhase('finished'), [setPhase]);
}

/** Draws the launch screen first, because loading the navigator in `children` takes much longer. */
export function LaunchSequence({ children }: { children: ReactNode }) {
  const [phase, setPhase] = useState<LaunchPhase>('firstFrame');
  useEffect(() => {
    const frameId = requestAnimationFrame(() => setPhase('mountingNavigator'));
    return () => cancelAnimationFrame(frameId);
  }, []);

  return (
    <SetLaunchPhaseContext value={setPhase}>
      {phase !== 'finished' && (
        // If the hero throws here, it throws again in the Dashboard, which has a recovery screen.
        <SilentErrorBoundary>
          <LaunchScreen />
        </SilentErrorBoundary>
      )}
      {phase !== 'firstFrame' && children}
    </SetLaunchPhaseContext>
  );
}
