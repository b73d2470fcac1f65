import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HERO_GRADIENTS, type HeroTint } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/metrics';
import { AppText } from './AppText';
import { FlexColumn, FlexRow } from './Flex';
import { useThemeTokens } from './useThemeTokens';

/** How far the hero's colour continues above it, for an overscroll or a pull to refresh. */
const OVERSCROLL_HEIGHT = 600;

/** The full-bleed top of a tab. All text on it takes the `text` colour, for contrast. */
export function HeroHeader({
  tint = 'champagne',
  children,
}: {
  tint?: HeroTint;
  children: ReactNode;
}) {
  const { scheme, colors } = useThemeTokens();
  const insets = useSafeAreaInsets();
  const gradient = HERO_GRADIENTS[scheme][tint];
  return (
    <View>
      <View style={[styles.overscroll, { backgroundColor: gradient[0] }]} />
      <LinearGradient
        colors={gradient}
        style={[styles.hero, { paddingTop: insets.top + SPACING.item }]}
      >
        <View style={[styles.largeOrb, { top: insets.top + 8, backgroundColor: colors.heroOrb }]} />
        <View
          style={[styles.smallOrb, { top: insets.top + 68, backgroundColor: colors.heroOrb }]}
        />
        {children}
      </LinearGradient>
    </View>
  );
}

interface HeroTitleProps {
  overline?: string;
  title: string;
  subtitle?: string;
  accessory?: ReactNode;
}

export function HeroTitle({ overline, title, subtitle, accessory }: HeroTitleProps) {
  return (
    <FlexRow align="flex-start">
      <FlexColumn fill gap="tiny">
        {overline !== undefined && <AppText variant="overline">{overline}</AppText>}
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        {subtitle !== undefined && <AppText>{subtitle}</AppText>}
      </FlexColumn>
      {accessory}
    </FlexRow>
  );
}

const styles = StyleSheet.create({
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    height: OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
  },
  hero: {
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gutter + SPACING.tiny,
    gap: SPACING.medium,
    borderBottomLeftRadius: RADII.hero,
    borderBottomRightRadius: RADII.hero,
    overflow: 'hidden',
  },
  largeOrb: { position: 'absolute', right: -110, width: 300, height: 300, borderRadius: 150 },
  smallOrb: { position: 'absolute', right: -50, width: 180, height: 180, borderRadius: 90 },
});
