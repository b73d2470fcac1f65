import { type ReactNode, useId } from 'react';
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import {
  ARTWORK_COLORS,
  SKIN_TYPE_COLORS,
  TAN_SHADE_COLORS,
  THEME_COLORS,
  UV_BAND_COLORS,
} from '../../constants/colors';

const { accent, card, inset, page, text } = THEME_COLORS.dark;

export interface ArtworkProps {
  size: number;
}

/** A 300 × 300 canvas with a warm glow behind the drawing. */
function ArtworkCanvas({ size, children }: ArtworkProps & { children: ReactNode }) {
  const glowId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 300 300">
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset="0" stopColor={ARTWORK_COLORS.sunDeep} stopOpacity={0.42} />
          <Stop offset="0.55" stopColor={ARTWORK_COLORS.sunDeep} stopOpacity={0.12} />
          <Stop offset="1" stopColor={ARTWORK_COLORS.sunDeep} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={150} cy={150} r={150} fill={`url(#${glowId})`} />
      {children}
    </Svg>
  );
}

interface ArcProps {
  radius: number;
  /** Degrees clockwise from the top. */
  startAngle: number;
  endAngle: number;
  color: string;
  width: number;
}

function Arc({ radius, startAngle, endAngle, color, width }: ArcProps) {
  const formatPoint = (angle: number) => {
    const radians = (angle * Math.PI) / 180;
    return `${150 + radius * Math.sin(radians)} ${150 - radius * Math.cos(radians)}`;
  };
  const path = `M${formatPoint(startAngle)}A${radius} ${radius} 0 0 1 ${formatPoint(endAngle)}`;
  return <Path d={path} stroke={color} strokeWidth={width} strokeLinecap="round" fill="none" />;
}

function Sun({ x, y, radius }: { x: number; y: number; radius: number }) {
  return (
    <>
      <Circle cx={x} cy={y} r={radius * 1.6} fill={ARTWORK_COLORS.sun} opacity={0.12} />
      <Circle cx={x} cy={y} r={radius * 1.3} fill={ARTWORK_COLORS.sun} opacity={0.2} />
      <Circle cx={x} cy={y} r={radius} fill={ARTWORK_COLORS.sun} />
    </>
  );
}

/** The five UV bands as a gauge over a sun and its reflection. */
export function UvGaugeArtwork({ size }: ArtworkProps) {
  return (
    <ArtworkCanvas size={size}>
      <G transform="translate(0 24)">
        {Object.values(UV_BAND_COLORS).map((color, index) => (
          <Arc
            key={color}
            radius={118}
            startAngle={-96 + index * 40}
            endAngle={-64 + index * 40}
            color={color}
            width={11}
          />
        ))}
        <Circle cx={150} cy={32} r={10} fill={text} stroke={page} strokeWidth={4} />
        <Sun x={150} y={126} radius={38} />
      </G>
      <Path
        d="M24 214h252M84 232h132M112 249h76M136 265h28"
        stroke={accent}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </ArtworkCanvas>
  );
}

/** A portrait in an oval guide over the six skin-type swatches. */
export function PortraitArtwork({ size }: ArtworkProps) {
  const skinColor = SKIN_TYPE_COLORS[3];
  return (
    <ArtworkCanvas size={size}>
      <Ellipse
        cx={150}
        cy={124}
        rx={84}
        ry={106}
        fill={card}
        stroke={accent}
        strokeWidth={2}
        strokeDasharray="2 8"
        strokeLinecap="round"
      />
      <Path
        d="M150 44c-40 0-58 30-56 66 1 24-8 44-4 62 14 14 106 14 120 0 4-18-5-38-4-62 2-36-16-66-56-66z"
        fill={SKIN_TYPE_COLORS[6]}
      />
      <Path
        d="M134 160v18c-4 12-26 14-38 26a84 106 0 0 0 108 0c-12-12-34-14-38-26v-18z"
        fill={TAN_SHADE_COLORS[5]}
      />
      <Path
        d="M108 112c20-4 42-16 52-34 8 16 20 26 32 32 2 34-16 60-42 60s-44-26-42-58z"
        fill={skinColor}
      />
      <Path
        d="M123 122q8 7 16 0M161 122q8 7 16 0M140 148q10 8 20 0"
        stroke={SKIN_TYPE_COLORS[6]}
        strokeWidth={2.6}
        strokeLinecap="round"
        fill="none"
      />
      {Object.values(SKIN_TYPE_COLORS).map((color, index) => (
        <Circle key={color} cx={55 + index * 38} cy={266} r={13} fill={color} />
      ))}
      <Circle cx={131} cy={266} r={18} fill="none" stroke={text} strokeWidth={2} />
    </ArtworkCanvas>
  );
}

const RAMP_BAR_HEIGHTS = [34, 48, 62, 76, 76];

/** A session ring around a plan's rising days. */
export function TimerArtwork({ size }: ArtworkProps) {
  return (
    <ArtworkCanvas size={size}>
      <Circle cx={150} cy={150} r={96} fill={card} />
      <Arc radius={118} startAngle={5} endAngle={26} color={text} width={11} />
      <Arc radius={118} startAngle={36} endAngle={160} color={ARTWORK_COLORS.sun} width={11} />
      <Arc radius={118} startAngle={170} endAngle={296} color={inset} width={11} />
      <Arc radius={118} startAngle={170} endAngle={240} color={ARTWORK_COLORS.sunDeep} width={11} />
      <Arc radius={118} startAngle={306} endAngle={355} color={inset} width={11} />
      <Circle cx={48} cy={209} r={10} fill={text} stroke={page} strokeWidth={4} />
      {RAMP_BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={91 + index * 25}
          y={198 - height}
          width={18}
          height={height}
          rx={9}
          fill={TAN_SHADE_COLORS[1 + index * 2]}
        />
      ))}
      <Sun x={116} y={110} radius={13} />
    </ArtworkCanvas>
  );
}

/** A map pin that holds the sun. */
export function LocationArtwork({ size }: ArtworkProps) {
  return (
    <ArtworkCanvas size={size}>
      {[126, 88, 50].map((radius, index) => (
        <Ellipse
          key={radius}
          cx={150}
          cy={236}
          rx={radius}
          ry={radius / 4}
          fill="none"
          stroke={accent}
          strokeWidth={2}
          opacity={0.25 + index * 0.25}
        />
      ))}
      <Path
        d="M150 236c-26-34-72-72-72-122a72 72 0 0 1 144 0c0 50-46 88-72 122z"
        fill={card}
        stroke={accent}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Sun x={150} y={114} radius={30} />
    </ArtworkCanvas>
  );
}
