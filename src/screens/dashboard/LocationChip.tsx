import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { IconGlyph } from '../../components/ui/IconGlyph';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../constants/metrics';
import { useSettings } from '../../state/settings/useSettings';

/** Names the chosen city, or else `deviceLabel`. */
export function LocationChip({ deviceLabel }: { deviceLabel: string }) {
  const { colors } = useThemeTokens();
  const { manualLocation } = useSettings();
  return (
    <View style={[styles.chip, { backgroundColor: colors.heroPanel }]}>
      <IconGlyph name={manualLocation ? 'location' : 'navigate'} size={16} />
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5}>
        {manualLocation?.label ?? deviceLabel}
      </AppText>
      <IconGlyph name="chevron-down" size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.card + 4,
  },
});
