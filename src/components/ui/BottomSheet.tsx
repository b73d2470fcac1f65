import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/metrics';
import { AppText } from './AppText';
import { useOpenSheetRegistration } from './openSheets';
import { useIsMotionReduced } from './reducedMotion';
import { useThemeTokens } from './useThemeTokens';

interface BottomSheetProps {
  title: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** A sheet over the current screen, shown while it is mounted. iOS presents one at a time. */
export function BottomSheet({ title, onDismiss, children }: BottomSheetProps) {
  const { colors } = useThemeTokens();
  const insets = useSafeAreaInsets();
  useOpenSheetRegistration();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useIsMotionReduced() ? 'none' : 'fade'}
      onRequestClose={onDismiss}
    >
      <View style={[styles.fill, { backgroundColor: colors.scrim }]}>
        <Pressable
          role="button"
          accessibilityLabel="Dismiss"
          onPress={onDismiss}
          style={[styles.fill, { minHeight: insets.top + MIN_TOUCH_SIZE }]}
        />
        <View
          aria-modal
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, { backgroundColor: colors.sheet, borderColor: colors.border }]}
        >
          <ScrollView
            bounces={false}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: Math.max(insets.bottom, SPACING.gutter) },
            ]}
          >
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    borderWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    overflow: 'hidden',
  },
  content: { padding: SPACING.gutter, paddingTop: SPACING.section, gap: SPACING.item },
});
