import { hide as hideSplashScreen } from 'expo-splash-screen';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { SilentErrorBoundary } from '../screens/launch/SilentErrorBoundary';

type LaunchPhase = 'firstFrame' | 'mountingNavigator' | 'finished';

const SetLaunchPhaseContext = createContext<(phase: LaunchPhase) => void>(() => {});

/** Removes the splash screen and the launch screen once the calling component is mounted. */
export function useFinishLaunch(): void {
  const setPhase = use(SetLaunchPhaseContext);
  useEffect(() => {
    hideSplashScreen();
    setPhase('finished');
  }, [setPhase]);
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
