import { useRouter } from 'expo-router';

import { AppText } from '../../components/ui/AppText';
import { IconGlyph } from '../../components/ui/IconGlyph';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { RADII, SPACING } from '../../constants/metrics';
import { useSettings } from '../../state/settings/useSettings';

/** Names the chosen city, or else `deviceLabel`, and opens the city search. */
export function LocationButton({ deviceLabel }: { deviceLabel: string }) {
  const router = useRouter();
  const { colors } = useThemeTokens();
  const { manualLocation } = useSettings();
  const label = manualLocation?.label ?? deviceLabel;
  return (
    <PressableSurface
      accessibilityLabel={`${label}. Change location`}
      onPress={() => router.push('/city-search')}
      style={{
        alignSelf: 'flex-start',
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACING.small,
        paddingHorizontal: SPACING.medium,
        paddingVertical: SPACING.tiny,
        borderRadius: RADII.card + 4,
        backgroundColor: colors.heroPanel,
      }}
    >
      <IconGlyph name={manualLocation ? 'location' : 'navigate'} size={16} />
      <AppText variant="bodyStrong" maxFontSizeMultiplier={1.5}>
        {label}
      </AppText>
      <IconGlyph name="chevron-down" size={16} />
    </PressableSurface>
  );
}
