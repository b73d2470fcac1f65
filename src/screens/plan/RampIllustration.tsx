import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { ARTWORK_COLORS, TAN_SHADE_COLORS } from '../../constants/colors';

const BASELINE_Y = 132;
const BARS = [
  { x: 18, height: 36, sunY: 76, tanLevel: 2 },
  { x: 76, height: 52, sunY: 58, tanLevel: 3 },
  { x: 134, height: 68, sunY: 40, tanLevel: 5 },
  { x: 192, height: 80, sunY: 27, tanLevel: 6 },
  { x: 250, height: 80, sunY: 24, tanLevel: 8 },
];
const BAR_WIDTH = 42;

/** Five days of slowly lengthening sessions and deepening shade, under a rising sun. */
export function RampIllustration() {
  const { colors } = useThemeTokens();
  return (
    <View aria-hidden style={{ width: '100%', aspectRatio: 310 / 136 }}>
      <Svg width="100%" height="100%" viewBox="0 0 310 136">
        <Path
          d="M39 76C110 56 170 24 271 24"
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.5}
          strokeDasharray="2 6"
          strokeLinecap="round"
        />
        {BARS.map(({ x, height, sunY, tanLevel }, index) => (
          <G key={x}>
            <Rect
              x={x}
              y={BASELINE_Y - height}
              width={BAR_WIDTH}
              height={height}
              rx={12}
              fill={TAN_SHADE_COLORS[tanLevel]}
            />
            <Circle
              cx={x + BAR_WIDTH / 2}
              cy={sunY}
              r={9 + index * 2.5}
              fill={ARTWORK_COLORS.sun}
              opacity={0.25}
            />
            <Circle
              cx={x + BAR_WIDTH / 2}
              cy={sunY}
              r={5 + index * 1.75}
              fill={ARTWORK_COLORS.sun}
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}
