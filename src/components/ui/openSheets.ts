import { useEffect } from 'react';
import { create } from 'zustand';

const useOpenSheetCount = create(() => 0);

/** Counts the calling sheet as open while it is mounted. */
export function useOpenSheetRegistration(): void {
  useEffect(() => {
    useOpenSheetCount.setState((count) => count + 1);
    return () => useOpenSheetCount.setState((count) => count - 1);
  }, []);
}

/** iOS presents one `Modal` at a time, so one that opens by itself waits until this is false. */
export function useIsSheetOpen(): boolean {
  return useOpenSheetCount((count) => count > 0);
}
