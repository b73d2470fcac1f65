import { useState } from 'react';

import { HistoryNotice, HistorySkeleton } from '../../components/history/HistoryStatus';
import { useHistoryFailure } from '../../components/history/useHistoryFailure';
import { HeroHeader, HeroTitle } from '../../components/ui/HeroHeader';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { SectionBlock } from '../../components/ui/SectionBlock';
import { StateMessage } from '../../components/ui/StateMessage';
import { StatusChip } from '../../components/ui/StatusChip';
import type { BadgeCode } from '../../schemas/badge';
import { usePassport } from '../../state/badges/usePassport';
import { useIsRestoringHistory } from '../../state/sync/useIsRestoringHistory';
import { BadgeSheet } from './BadgeSheet';
import { ClosestBadgeCard } from './ClosestBadgeCard';
import { PassportHero } from './PassportHero';
import { StampGrid } from './StampGrid';

export function PassportScreen() {
  const passport = usePassport();
  const isRestoring = useIsRestoringHistory();
  const historyFailure = useHistoryFailure();
  const [selectedCode, setSelectedCode] = useState<BadgeCode | null>(null);
  const { badges, closestBadge } = passport;
  const selectedBadge = badges.find(({ code }) => code === selectedCode);
  const unlockedCount = badges.filter(({ unlockDate }) => unlockDate).length;

  if ((isRestoring || historyFailure) && unlockedCount === 0) {
    return (
      <ScreenFrame
        hero={
          <HeroHeader>
            <HeroTitle overline="Your story so far" title="Passport" />
          </HeroHeader>
        }
      >
        {historyFailure && !isRestoring ? (
          <StateMessage {...historyFailure} />
        ) : (
          <HistorySkeleton />
        )}
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame hero={<PassportHero passport={passport} />}>
      <HistoryNotice />
      {unlockedCount === 0 && (
        <NoticeBanner
          tone="accent"
          icon="ribbon-outline"
          title="A fresh passport"
          message="Stamps arrive as you plan, wear sunscreen and check in. Tap one to see what it’s for."
        />
      )}
      {closestBadge && closestBadge.fraction > 0 && (
        <ClosestBadgeCard badge={closestBadge} onPress={() => setSelectedCode(closestBadge.code)} />
      )}
      <SectionBlock
        title="Stamps"
        accessory={<StatusChip tone="accent" label={`${unlockedCount} of ${badges.length}`} />}
      >
        <StampGrid badges={badges} onSelect={setSelectedCode} />
      </SectionBlock>
      {selectedBadge && (
        <BadgeSheet badge={selectedBadge} onDismiss={() => setSelectedCode(null)} />
      )}
    </ScreenFrame>
  );
}
