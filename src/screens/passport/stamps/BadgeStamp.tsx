import { type ComponentType, memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { formatDate } from '../../../components/format/dateFormat';
import { useThemeTokens } from '../../../components/ui/useThemeTokens';
import { STAMP_INK_COLORS } from '../../../constants/stampColors';
import type { BadgeCode } from '../../../schemas/badge';
import {
  CheckInsStamp,
  SixtyMinutesStamp,
  TargetShadeStamp,
  ThreeHundredMinutesStamp,
} from './MilestoneStamps';
import {
  FirstPlanStamp,
  FiveDayPlanStamp,
  SevenDayPlanStamp,
  ThreeDayPlanStamp,
} from './PlanStamps';
import { EarlyBirdStamp, FirstSessionStamp, SpfHeroStamp, StreakStamp } from './SessionStamps';
import type { StampArtworkProps } from './StampParts';
import { createFlecksPath, STAMP_CANVAS_SIZE } from './stampPaths';

/** An unlocked stamp is tilted by its angle in degrees, as if pressed by hand. */
const STAMPS: Record<BadgeCode, { Artwork: ComponentType<StampArtworkProps>; angle: number }> = {
  first_session: { Artwork: FirstSessionStamp, angle: -9 },
  first_plan: { Artwork: FirstPlanStamp, angle: 5 },
  early_bird: { Artwork: EarlyBirdStamp, angle: -4 },
  spf_hero: { Artwork: SpfHeroStamp, angle: 5 },
  streak_7: { Artwork: StreakStamp, angle: -8 },
  target_shade: { Artwork: TargetShadeStamp, angle: 7 },
  plan_3_done: { Artwork: ThreeDayPlanStamp, angle: -4 },
  plan_5_done: { Artwork: FiveDayPlanStamp, angle: 6 },
  plan_7_done: { Artwork: SevenDayPlanStamp, angle: -7 },
  minutes_60: { Artwork: SixtyMinutesStamp, angle: 6 },
  minutes_300: { Artwork: ThreeHundredMinutesStamp, angle: -6 },
  check_ins_5: { Artwork: CheckInsStamp, angle: 4 },
};

const LOCKED_OPACITY = 0.65;

interface BadgeStampProps {
  code: BadgeCode;
  /** Null draws the stamp without its ink colour. */
  unlockDate: string | null;
  size: number;
}

/** Decorative: the text beside it names the badge. */
export const BadgeStamp = memo(function BadgeStamp({ code, unlockDate, size }: BadgeStampProps) {
  const { scheme, colors } = useThemeTokens();
  const { Artwork, angle } = STAMPS[code];
  const dateText = unlockDate ? formatDate(unlockDate, 'dayMonthYear').toUpperCase() : '· · ·';
  return (
    <View
      aria-hidden
      style={unlockDate ? { transform: [{ rotate: `${angle}deg` }] } : { opacity: LOCKED_OPACITY }}
    >
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${STAMP_CANVAS_SIZE} ${STAMP_CANVAS_SIZE}`}
        color={unlockDate ? STAMP_INK_COLORS[code][scheme] : colors.secondaryText}
      >
        <G
          fill="none"
          stroke="currentColor"
          strokeWidth={1.7}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Artwork dateText={dateText} paperColor={colors.card} />
          {unlockDate && (
            <Path d={createFlecksPath()} stroke={colors.card} strokeWidth={0.7} opacity={0.6} />
          )}
        </G>
      </Svg>
    </View>
  );
});
