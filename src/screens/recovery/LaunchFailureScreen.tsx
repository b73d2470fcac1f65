import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Pressable, ScrollView, StyleSheet, useColorScheme } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { StateIllustration } from '../../components/ui/StateIllustration';
import { ColorSchemeContext } from '../../components/ui/useThemeTokens';
import { THEME_COLORS } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/metrics';

/** Shown when the phone's storage cannot be read, so it uses nothing that needs the app state. */
export function LaunchFailureScreen({ onRetry }: { onRetry: () => void }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { page, action } = THEME_COLORS[scheme];
  return (
    <ColorSchemeContext value={scheme}>
      <ScrollView
        onLayout={hideSplashScreen}
        style={{ backgroundColor: page }}
        contentContainerStyle={styles.content}
      >
        <StateIllustration icon="file-tray-outline" />
        <AppText role="heading" variant="title" align="center">
          Sunpace can’t open your data
        </AppText>
        <AppText color="secondaryText" align="center">
          Nothing has been changed. Check that your phone has free space, then try again.
        </AppText>
        <Pressable
          role="button"
          onPress={onRetry}
          style={({ pressed }) => [
            styles.button,
            { backgroundColor: action },
            pressed && styles.pressed,
          ]}
        >
          <AppText variant="button" color="actionLabel" align="center">
            Try again
          </AppText>
        </Pressable>
      </ScrollView>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: SPACING.item,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 2 * SPACING.section,
  },
  button: {
    minHeight: 56,
    justifyContent: 'center',
    marginTop: SPACING.small,
    borderRadius: RADII.button,
  },
  pressed: { opacity: 0.8 },
});
