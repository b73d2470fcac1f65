import { useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { ARTWORK_COLORS } from '../../constants/colors';
import { CARD_SHADOW } from '../../constants/metrics';
import { IconGlyph, type IconName } from './IconGlyph';
import { useThemeTokens } from './useThemeTokens';

/** In a shorter window the drawing shrinks, so that the action under it stays visible. */
const MIN_FULL_SIZE_WINDOW_HEIGHT = 640;

/** A sun over the sea, with a medallion whose icon names the state. */
export function StateIllustration({ icon }: { icon: IconName }) {
  const { colors } = useThemeTokens();
  const gradientId = useId();
  const isCompact = useWindowDimensions().height < MIN_FULL_SIZE_WINDOW_HEIGHT;
  return (
    <View aria-hidden style={[styles.frame, isCompact && styles.compact]}>
      <Svg width={220} height={150} viewBox="0 0 220 150">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={ARTWORK_COLORS.sun} />
            <Stop offset="1" stopColor={ARTWORK_COLORS.sunDeep} />
          </LinearGradient>
        </Defs>
        <Path d="M18 104a92 92 0 0 1 184 0z" fill={colors.accent} opacity={0.13} />
        <Path d="M40 104a70 70 0 0 1 140 0z" fill={colors.accent} opacity={0.18} />
        <Path d="M64 104a46 46 0 0 1 92 0z" fill={`url(#${gradientId})`} />
        <Path
          d="M4 104h212M34 118h38M148 118h38M54 131h20M146 131h20"
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Circle cx={196} cy={28} r={3} fill={colors.accent} />
        <Circle cx={22} cy={42} r={2} fill={colors.accent} />
      </Svg>
      <View
        style={[styles.medallion, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        <IconGlyph name={icon} size={26} color="action" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center' },
  compact: { marginVertical: -24, transform: [{ scale: 0.72 }] },
  medallion: {
    position: 'absolute',
    top: 84,
    width: 56,
    height: 56,
    borderRadius: 28,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
    boxShadow: CARD_SHADOW,
  },
});
