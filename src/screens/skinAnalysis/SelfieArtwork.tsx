import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { ARTWORK_COLORS, HERO_GRADIENTS, SKIN_TYPE_COLORS } from '../../constants/colors';
import { RADII } from '../../constants/metrics';

const SWATCH_ARC_RADIUS = 108;

/** A portrait in an oval guide, with daylight on one side and the six swatches on the other. */
export function SelfieArtwork() {
  const { scheme, colors } = useThemeTokens();
  return (
    <LinearGradient aria-hidden colors={HERO_GRADIENTS[scheme].champagne} style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 300 190"
        preserveAspectRatio="xMidYMax meet"
        style={StyleSheet.absoluteFill}
      >
        <Circle cx={46} cy={58} r={38} fill={colors.heroOrb} />
        <Circle cx={46} cy={58} r={26} fill={colors.heroOrb} />
        <Circle cx={46} cy={58} r={16} fill={ARTWORK_COLORS.sun} />
        <Path
          d="M114 86c0-32 14-48 36-48s36 16 36 48c0 20 8 34 4 54h-80c-4-20 4-34 4-54z"
          fill={SKIN_TYPE_COLORS[6]}
        />
        <Path d="M88 190c2-26 20-34 48-42v-26h28v26c28 8 46 16 48 42z" fill={SKIN_TYPE_COLORS[4]} />
        <Ellipse cx={150} cy={94} rx={29} ry={38} fill={SKIN_TYPE_COLORS[3]} />
        <Path
          d="M119 88c-2-26 12-38 31-38s33 12 31 38c-6-8-16-12-21-24-8 14-28 16-41 24z"
          fill={SKIN_TYPE_COLORS[6]}
        />
        <Path
          d="M142 114q8 6 16 0"
          stroke={SKIN_TYPE_COLORS[6]}
          strokeWidth={2}
          strokeLinecap="round"
          fill="none"
        />
        <Circle cx={138} cy={96} r={2.4} fill={SKIN_TYPE_COLORS[6]} />
        <Circle cx={162} cy={96} r={2.4} fill={SKIN_TYPE_COLORS[6]} />
        <Ellipse
          cx={150}
          cy={90}
          rx={56}
          ry={70}
          stroke={colors.action}
          strokeWidth={2}
          strokeDasharray="1 7"
          strokeLinecap="round"
          fill="none"
        />
        {Object.values(SKIN_TYPE_COLORS).map((color, index) => {
          const angle = (index - 2.5) * 0.23;
          return (
            <Circle
              key={color}
              cx={150 + SWATCH_ARC_RADIUS * Math.cos(angle)}
              cy={92 + SWATCH_ARC_RADIUS * Math.sin(angle)}
              r={9}
              fill={color}
              stroke={ARTWORK_COLORS.onPhoto}
              strokeWidth={1.5}
            />
          );
        })}
      </Svg>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 120,
    maxHeight: 230,
    borderRadius: RADII.card + 6,
    overflow: 'hidden',
  },
});
