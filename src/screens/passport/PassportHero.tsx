import { formatCount } from '../../components/format/quantityFormat';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { HeroHeader, HeroTitle } from '../../components/ui/HeroHeader';
import { ProgressRing } from '../../components/ui/ProgressRing';
import { StatFigure } from '../../components/ui/StatFigure';
import { SPACING } from '../../constants/metrics';
import type { PassportSummary } from '../../engine/history/passport';
import { STREAK_TARGET_DAYS } from '../../engine/history/sessionBadges';
import { formatSpfRate } from '../tracker/historyText';

export function PassportHero({ passport }: { passport: PassportSummary }) {
  const { currentStreak, bestStreak, totalMinutes, spfRate } = passport;
  return (
    <HeroHeader>
      <HeroTitle overline="Your story so far" title="Passport" />
      <FlexRow wrap gap="gutter" style={{ columnGap: SPACING.section }}>
        <ProgressRing
          accessibilityLabel={`Current streak: ${formatCount(currentStreak, 'day')}`}
          progress={currentStreak / STREAK_TARGET_DAYS}
          size={156}
          strokeWidth={11}
          color="action"
          trackColor="heroPanel"
        >
          <AppText variant={currentStreak < 1000 ? 'numeral' : 'title'}>{currentStreak}</AppText>
          <AppText
            variant="captionStrong"
            maxFontSizeMultiplier={1.2}
            style={{ marginTop: -6, marginBottom: 8 }}
          >
            day streak
          </AppText>
        </ProgressRing>
        <FlexColumn gap="small">
          <StatFigure isOnHero label="Best streak" value={formatCount(bestStreak, 'day')} />
          <StatFigure isOnHero label="Total minutes" value={totalMinutes.toLocaleString('en-GB')} />
          <StatFigure isOnHero label="SPF use" value={formatSpfRate(spfRate)} />
        </FlexColumn>
      </FlexRow>
      <AppText variant="caption">Planned rest days never break your streak.</AppText>
    </HeroHeader>
  );
}
