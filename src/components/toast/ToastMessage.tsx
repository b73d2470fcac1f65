import { Platform, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { DURATIONS_MS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/metrics';
import { AppText } from '../ui/AppText';
import { useThemeTokens } from '../ui/useThemeTokens';

/** Leaves the buttons of a `ScreenHeader` uncovered. */
const SIDE_MARGIN = SPACING.medium + MIN_TOUCH_SIZE + SPACING.small;

export function ToastMessage({ message }: { message: string }) {
  const { colors } = useThemeTokens();
  const insets = useSafeAreaInsets();

  const content = (
    <View style={[styles.frame, { top: insets.top + SPACING.small }]}>
      <Animated.View
        entering={FadeInUp.duration(DURATIONS_MS.medium)}
        style={[styles.pill, { backgroundColor: colors.text }]}
      >
        <AppText variant="bodyStrong" color="page" align="center" maxFontSizeMultiplier={1.4}>
          {message}
        </AppText>
      </Animated.View>
    </View>
  );

  // iOS presents a sheet above the root view, where it would hide the toast.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: SIDE_MARGIN,
    right: SIDE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.small,
    borderRadius: RADII.card + 4,
  },
});
