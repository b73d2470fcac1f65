import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { PressableCard } from '../../components/ui/SurfaceCard';
import type { BadgeStatus } from '../../engine/history/passport';
import { BADGE_TEXTS, describeBadgeStatus } from './badgeText';
import { BadgeStamp } from './stamps/BadgeStamp';

export function ClosestBadgeCard({ badge, onPress }: { badge: BadgeStatus; onPress: () => void }) {
  const { name } = BADGE_TEXTS[badge.code];
  const status = describeBadgeStatus(badge);
  return (
    <PressableCard accessibilityLabel={`Closest to unlock: ${name}, ${status}`} onPress={onPress}>
      <FlexRow gap="medium">
        <BadgeStamp code={badge.code} unlockDate={null} size={68} />
        <FlexColumn fill gap="tiny">
          <AppText variant="overline" color="secondaryText">
            Closest to unlock
          </AppText>
          <AppText variant="heading">{name}</AppText>
          <ProgressBar accessibilityLabel={status} progress={badge.fraction} height={6} />
          <AppText variant="caption" color="secondaryText">
            {status}
          </AppText>
        </FlexColumn>
      </FlexRow>
    </PressableCard>
  );
}
