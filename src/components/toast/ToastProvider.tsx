import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { ToastMessage } from './ToastMessage';
import { ToastContext } from './useToast';

const VISIBLE_DURATION_MS = 4000;

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) return;
    const timeout = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && <ToastMessage message={toast.message} />}
    </ToastContext>
  );
}
