import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { ARTWORK_COLORS } from '../../constants/colors';
import type { SessionView } from '../../state/session/sessionSnapshot';

export type Pose = 'front' | 'back' | 'shade' | 'swim';

const ASPECT_RATIO = 2;
const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const SUN_RAYS =
  'M0-12v-4M0 12v4M12 0h4M-12 0h-4M8.5-8.5l3-3M-8.5-8.5l-3-3M8.5 8.5l3 3M-8.5 8.5l-3 3';

/** The head's centre, and the paths of the torso and the limbs, on a 160 by 80 canvas. */
const BODIES: Record<Pose, { head: [number, number]; torso: string; limbs: string }> = {
  front: {
    head: [32, 48],
    torso: 'M46 56L76 65',
    limbs: 'M76 67L100 44L114 68h7M76 67H134l3-7M46 59L42 69H60',
  },
  back: {
    head: [35, 43],
    torso: 'M48 55Q60 65 82 65',
    limbs: 'M82 67H110L120 42l6-3M108 68L135 58l7 1M46 57L43 69H25',
  },
  shade: {
    head: [71, 38],
    torso: 'M71 53L73 65',
    limbs: 'M74 68L94 52L106 69h7M72 52L84 57L93 50M68 53L56 69',
  },
  swim: { head: [98, 44], torso: 'M83 52L56 60', limbs: 'M81 49L74 29L100 24M86 56L124 57' },
};

export function getPose({ mode, stage }: Pick<SessionView, 'mode' | 'stage'>): Pose {
  if (mode === 'swimming') return 'swim';
  return mode === 'running' && (stage === 'front' || stage === 'back') ? stage : 'shade';
}

function SunMark({ x }: { x: number }) {
  return (
    <G transform={`translate(${x} 18)`}>
      <Circle r={8} fill={ARTWORK_COLORS.sunDeep} />
      <Path d={SUN_RAYS} stroke={ARTWORK_COLORS.sunDeep} strokeWidth={2.2} {...ROUND_STROKE} />
    </G>
  );
}

function Parasol() {
  const { colors } = useThemeTokens();
  return (
    <>
      <Path d="M40 74L52 20" stroke={colors.accent} strokeWidth={2.5} {...ROUND_STROKE} />
      <G transform="translate(52 22) rotate(-8)">
        <Path d="M-36 4Q-24-19 6-19T54 4Z" fill={ARTWORK_COLORS.sea} />
        <Path d="M-10 4Q-6-19 6-19T26 4Z" fill={ARTWORK_COLORS.sunGlow} />
      </G>
    </>
  );
}

const BACKDROPS: Record<Pose, ReactNode> = {
  front: <SunMark x={72} />,
  back: <SunMark x={80} />,
  shade: <Parasol />,
  swim: <SunMark x={38} />,
};

/** A figure that shows which side is up, the shade or a swim. The text beside it says the same. */
export function PoseFigure({ pose, width }: { pose: Pose; width: number }) {
  const { colors } = useThemeTokens();
  const { head, torso, limbs } = BODIES[pose];
  return (
    <Svg aria-hidden width={width} height={width / ASPECT_RATIO} viewBox="0 0 160 80">
      {BACKDROPS[pose]}
      <Circle cx={head[0]} cy={head[1]} r={8} fill={colors.text} />
      <Path d={torso} stroke={colors.text} strokeWidth={12} {...ROUND_STROKE} />
      <Path d={limbs} stroke={colors.text} strokeWidth={6.5} {...ROUND_STROKE} />
      {pose === 'swim' ? (
        <Path
          d="M20 63q10-8 20 0t20 0 20 0 20 0 20 0 20 0M40 73q10-8 20 0t20 0 20 0 20 0"
          stroke={ARTWORK_COLORS.sea}
          strokeWidth={4.5}
          {...ROUND_STROKE}
        />
      ) : (
        <Path d="M18 76H144" stroke={colors.accent} strokeWidth={4} {...ROUND_STROKE} />
      )}
    </Svg>
  );
}
