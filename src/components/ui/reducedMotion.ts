import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import type { Unsubscribe } from '../../services/types';

/** The phone's reduce-motion setting. Reanimated's own hook ignores a change after the launch. */
export const useIsMotionReduced = create(() => false);

/** Keeps `useIsMotionReduced` equal to the phone's setting. */
export function watchReducedMotion(): Unsubscribe {
  const setIsReduced = (isReduced: boolean) => useIsMotionReduced.setState(isReduced);
  void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
  return () => subscription.remove();
}
