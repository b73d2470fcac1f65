import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { ARTWORK_COLORS, HERO_GRADIENTS } from '../constants/colors';
import { RADII, SPACING } from '../constants/metrics';
import { AppText } from './ui/AppText';
import { useThemeTokens } from './ui/useThemeTokens';

const ARTWORK_SIZE = 180;

interface SunriseBannerProps {
  overline: string;
  title: string;
  /** Takes some of the free height of a `ScreenFrame`. */
  isFlexible?: boolean;
}

/** A sheet's headline, beside a sun that rises from the lower corner. */
export function SunriseBanner({ overline, title, isFlexible }: SunriseBannerProps) {
  const { scheme, colors } = useThemeTokens();
  return (
    <LinearGradient
      colors={HERO_GRADIENTS[scheme].champagne}
      style={[styles.banner, isFlexible && styles.flexible]}
    >
      <View aria-hidden style={styles.artwork}>
        <Svg width={ARTWORK_SIZE} height={ARTWORK_SIZE} viewBox="-48 -60 180 180">
          <Circle cx={88} cy={92} r={116} fill={colors.heroOrb} opacity={0.6} />
          <Circle cx={88} cy={92} r={84} fill={colors.heroOrb} />
          <Circle cx={88} cy={92} r={58} fill={colors.heroOrb} />
          <Path d="M56 92a32 32 0 0 1 64 0z" fill={ARTWORK_COLORS.sunDeep} />
          <Path d="M65 92a23 23 0 0 1 46 0z" fill={ARTWORK_COLORS.sun} />
          <Path
            d="M50 92h82M66 100h44M78 108h20"
            stroke={colors.action}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <AppText variant="overline">{overline}</AppText>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: 120,
    justifyContent: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.medium,
    borderRadius: RADII.card + 6,
    overflow: 'hidden',
  },
  flexible: { flexGrow: 1, maxHeight: 200 },
  artwork: { position: 'absolute', right: 0, bottom: 0 },
  title: { marginRight: 72 },
});
