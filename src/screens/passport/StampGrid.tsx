import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { FlexColumn } from '../../components/ui/Flex';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { SPACING } from '../../constants/metrics';
import type { BadgeStatus } from '../../engine/history/passport';
import type { BadgeCode } from '../../schemas/badge';
import { BADGE_TEXTS, describeBadgeStatus, getBadgeLabel } from './badgeText';
import { BadgeStamp } from './stamps/BadgeStamp';

const MIN_CELL_WIDTH = 100;
const MAX_STAMP_SIZE = 116;
const MAX_TEXT_SCALE = 1.4;

interface StampGridProps {
  badges: BadgeStatus[];
  onSelect: (code: BadgeCode) => void;
}

/** Three columns, or two on a narrow phone or with large text. */
export function StampGrid({ badges, onSelect }: StampGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = width - 2 * (SPACING.gutter + SPACING.small);
  const columnCount = gridWidth / 3 >= MIN_CELL_WIDTH * Math.min(fontScale, MAX_TEXT_SCALE) ? 3 : 2;
  const stampSize = Math.min(MAX_STAMP_SIZE, gridWidth / columnCount - SPACING.item);
  return (
    <SurfaceCard style={styles.grid}>
      {badges.map((badge) => (
        <PressableSurface
          key={badge.code}
          accessibilityLabel={getBadgeLabel(badge)}
          onPress={() => onSelect(badge.code)}
          style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          <BadgeStamp code={badge.code} unlockDate={badge.unlockDate} size={stampSize} />
          <FlexColumn gap="none">
            <AppText
              variant="captionStrong"
              align="center"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              style={styles.caption}
            >
              {BADGE_TEXTS[badge.code].name}
            </AppText>
            <AppText
              variant="caption"
              color="secondaryText"
              align="center"
              maxFontSizeMultiplier={MAX_TEXT_SCALE}
              style={styles.caption}
            >
              {describeBadgeStatus(badge)}
            </AppText>
          </FlexColumn>
          {!badge.unlockDate && (
            <View aria-hidden style={styles.progress}>
              <ProgressBar accessibilityLabel="Progress" progress={badge.fraction} height={4} />
            </View>
          )}
        </PressableSurface>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACING.small },
  cell: { alignItems: 'center', gap: 6, paddingVertical: SPACING.item, paddingHorizontal: 2 },
  caption: { fontSize: 12, lineHeight: 16 },
  progress: { width: 56 },
});
