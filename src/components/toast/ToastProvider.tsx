import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS, RADII, SPACING } from '../../constants/metrics';
import { AppText } from '../ui/AppText';
import { useThemeTokens } from '../ui/useThemeTokens';
import { ToastContext } from './useToast';

const VISIBLE_DURATION_MS = 4000;

export function ToastProvider({ children }: { children: ReactNode }) {
  const { colors } = useThemeTokens();
  const insets = useSafeAreaInsets();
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
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(DURATIONS_MS.medium)}
          style={[styles.toast, { top: insets.top + SPACING.small, backgroundColor: colors.text }]}
        >
          <AppText variant="bodyStrong" color="page" align="center">
            {toast.message}
          </AppText>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    padding: SPACING.medium,
    borderRadius: RADII.card,
    pointerEvents: 'none',
  },
});
