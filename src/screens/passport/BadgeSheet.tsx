import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { FlexRow } from '../../components/ui/Flex';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { StatusChip } from '../../components/ui/StatusChip';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import type { BadgeStatus } from '../../engine/history/passport';
import { BADGE_TEXTS, describeBadgeStatus } from './badgeText';
import { BadgeStamp } from './stamps/BadgeStamp';

export function BadgeSheet({ badge, onDismiss }: { badge: BadgeStatus; onDismiss: () => void }) {
  const { name, description } = BADGE_TEXTS[badge.code];
  const status = describeBadgeStatus(badge);
  return (
    <BottomSheet title={name} onDismiss={onDismiss}>
      <SurfaceCard>
        <FlexRow justify="center">
          <BadgeStamp code={badge.code} unlockDate={badge.unlockDate} size={190} />
        </FlexRow>
        <FlexRow justify="center">
          {badge.unlockDate ? (
            <StatusChip tone="success" icon="checkmark" label={`Unlocked ${status}`} />
          ) : (
            <StatusChip icon="lock-closed" label={status} />
          )}
        </FlexRow>
        {!badge.unlockDate && (
          <ProgressBar accessibilityLabel="Progress" progress={badge.fraction} />
        )}
      </SurfaceCard>
      <AppText color="secondaryText">{description}</AppText>
      <ActionButton variant="secondary" label="Done" onPress={onDismiss} />
    </BottomSheet>
  );
}
