import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Button, useColorScheme } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { FlexColumn } from '../../components/ui/Flex';
import { StateIllustration } from '../../components/ui/StateIllustration';
import { ColorSchemeContext } from '../../components/ui/useThemeTokens';
import { THEME_COLORS } from '../../constants/colors';
import { SPACING } from '../../constants/metrics';

/** Shown when the phone's storage cannot be read, so it uses nothing that needs the app state. */
export function LaunchFailureScreen({ onRetry }: { onRetry: () => void }) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { page, action } = THEME_COLORS[scheme];
  return (
    <ColorSchemeContext value={scheme}>
      <FlexColumn
        fill
        justify="center"
        onLayout={hideSplashScreen}
        style={{ padding: SPACING.gutter, backgroundColor: page }}
      >
        <StateIllustration icon="file-tray-outline" />
        <AppText role="heading" variant="title" align="center">
          Sunpace can’t open your data
        </AppText>
        <AppText color="secondaryText" align="center">
          Nothing has been changed. Check that your phone has free space, then try again.
        </AppText>
        <Button title="Try again" color={action} onPress={onRetry} />
      </FlexColumn>
    </ColorSchemeContext>
  );
}
