import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADII } from '../../constants/metrics';
import { IconGlyph } from '../ui/IconGlyph';
import { PressableSurface } from '../ui/PressableSurface';
import { useThemeTokens } from '../ui/useThemeTokens';

interface ShutterButtonProps {
  isBusy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ isBusy, disabled, onPress }: ShutterButtonProps) {
  const { colors } = useThemeTokens();
  return (
    <PressableSurface
      accessibilityLabel="Take photo"
      aria-busy={isBusy}
      disabled={disabled}
      onPress={onPress}
      style={[styles.ring, { borderColor: colors.accent }]}
    >
      <View style={[styles.disc, { backgroundColor: colors.action }]}>
        {isBusy ? (
          <ActivityIndicator color={colors.actionLabel} />
        ) : (
          <IconGlyph name="camera" size={26} color="actionLabel" />
        )}
      </View>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignSelf: 'center',
    width: 78,
    height: 78,
    padding: 4,
    borderWidth: 2.5,
    borderRadius: RADII.round,
  },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.round },
});
