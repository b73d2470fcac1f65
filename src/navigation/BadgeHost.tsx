import { useRouter, useSegments } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { useIsSheetOpen } from '../components/ui/openSheets';
import { UnlockDialog } from '../screens/passport/UnlockDialog';
import { useAppState, useServices } from '../state/AppStateContext';
import { createBadgeRecorder } from '../state/badges/createBadgeRecorder';
import { useLocalValue } from '../state/records/useLocalValue';
import { useSessionView } from '../state/session/useSessionRunner';

/** Longer than the dismissal of a sheet, during which iOS presents no other modal. */
const DIALOG_DELAY_MS = 600;

/** Stores new unlocks, and announces them once a tab is in front and no session is running. */
export function BadgeHost() {
  const appState = useAppState();
  const router = useRouter();
  const [recorder] = useState(() => createBadgeRecorder(appState));
  useEffect(() => recorder.start(), [recorder]);

  const unlocks = useLocalValue(recorder.unseenUnlocks);
  const [routeGroup] = useSegments();
  const isSheetOpen = useIsSheetOpen();
  const isSessionRunning = useSessionView()?.endReason === null;
  if (!unlocks || routeGroup !== '(tabs)' || isSheetOpen || isSessionRunning) return null;

  return (
    <DelayedMount>
      <UnlockDialog
        unlocks={unlocks}
        onDismiss={recorder.markUnlocksSeen}
        onOpenPassport={() => {
          recorder.markUnlocksSeen();
          router.navigate('/passport');
        }}
      />
    </DelayedMount>
  );
}

function DelayedMount({ children }: { children: ReactNode }) {
  const { clock } = useServices();
  const [isMounted, setIsMounted] = useState(false);
  useEffect(
    () => clock.scheduleCallback(clock.getTime() + DIALOG_DELAY_MS, () => setIsMounted(true)),
    [clock],
  );
  return isMounted ? children : null;
}
