import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { ProgressBar } from '../../components/ui/ProgressBar';
import type { DailyDose } from '../../engine/dose/dailyDose';

/** A day's dose as a share of its limit, which it can exceed. */
export function DailyLimitMeter({ title, dose }: { title: string; dose: DailyDose }) {
  const isLimitReached = dose.countedDose >= dose.limit;
  const fraction = dose.limit > 0 ? dose.countedDose / dose.limit : 1;
  return (
    <FlexColumn gap="small">
      <FlexRow wrap justify="space-between" gap="tiny">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText color={isLimitReached ? 'danger' : 'secondaryText'}>
          {Math.round(fraction * 100)}% of your limit
        </AppText>
      </FlexRow>
      <ProgressBar
        accessibilityLabel="Share of the daily limit used"
        progress={fraction}
        color={isLimitReached ? 'danger' : 'accent'}
      />
    </FlexColumn>
  );
}
