import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useThemeTokens } from './useThemeTokens';

/** Keeps the status bar legible while content scrolls beneath it. */
export function StatusBarBackdrop({ isVisible }: { isVisible: boolean }) {
  const { scheme, colors } = useThemeTokens();
  const { top } = useSafeAreaInsets();
  if (!isVisible) return null;
  return (
    <BlurView tint={scheme} intensity={40} style={[styles.backdrop, { height: top }]}>
      <View style={[styles.tint, { backgroundColor: colors.page }]} />
    </BlurView>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  tint: { flex: 1, opacity: 0.8 },
});
