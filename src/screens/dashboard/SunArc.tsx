import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { useLayoutWidth } from '../../components/ui/useLayoutWidth';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { ARTWORK_COLORS } from '../../constants/colors';

const HEIGHT = 112;
const MARGIN = 18;
const HORIZON_Y = HEIGHT - MARGIN;

/** `progress` is the elapsed fraction of daylight, or null at night. */
export function SunArc({ progress }: { progress: number | null }) {
  const { colors } = useThemeTokens();
  const { width, measureWidth } = useLayoutWidth();
  const radiusX = width / 2 - MARGIN;
  const radiusY = HORIZON_Y - MARGIN;
  const angle = Math.PI * (progress ?? 0);
  const sunX = width / 2 - radiusX * Math.cos(angle);
  const sunY = HORIZON_Y - radiusY * Math.sin(angle);
  const createArcPath = (x: number, y: number) =>
    `M${MARGIN} ${HORIZON_Y}A${radiusX} ${radiusY} 0 0 1 ${x} ${y}`;
  const elapsedPath = createArcPath(sunX, sunY);

  return (
    <View aria-hidden onLayout={measureWidth}>
      <Svg width={width} height={HEIGHT}>
        <Path
          d={createArcPath(width - MARGIN, HORIZON_Y)}
          fill="none"
          stroke={colors.controlBorder}
          strokeWidth={1.5}
          strokeDasharray="1 6"
          strokeLinecap="round"
        />
        <Line
          x1={0}
          x2={width}
          y1={HORIZON_Y}
          y2={HORIZON_Y}
          stroke={colors.border}
          strokeWidth={1.5}
        />
        {progress === null ? (
          <Path
            transform={`translate(${width / 2 - 16} 44)`}
            d="M14 0a17 17 0 1 0 18 22A14 14 0 0 1 14 0z"
            fill={colors.accent}
          />
        ) : (
          <>
            <Path d={`${elapsedPath}V${HORIZON_Y}Z`} fill={ARTWORK_COLORS.sun} opacity={0.16} />
            <Path
              d={elapsedPath}
              fill="none"
              stroke={ARTWORK_COLORS.sun}
              strokeWidth={3}
              strokeLinecap="round"
            />
            <Circle cx={sunX} cy={sunY} r={17} fill={ARTWORK_COLORS.sun} opacity={0.3} />
            <Circle cx={sunX} cy={sunY} r={10} fill={ARTWORK_COLORS.sunDeep} />
          </>
        )}
      </Svg>
    </View>
  );
}
