import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { ProgressBar } from '../../components/ui/ProgressBar';
import type { DailyDose } from '../../engine/dose/dailyDose';

export function DailyLimitMeter({ title, dose }: { title: string; dose: DailyDose }) {
  const isLimitReached = dose.countedDose >= dose.limit;
  const fraction = isLimitReached ? 1 : dose.countedDose / dose.limit;
  return (
    <FlexColumn gap="small">
      <FlexRow wrap justify="space-between" gap="tiny">
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText color={isLimitReached ? 'danger' : 'secondaryText'}>
          {isLimitReached ? 'Limit reached' : `${Math.round(fraction * 100)}% of your limit`}
        </AppText>
      </FlexRow>
      <ProgressBar
        accessibilityLabel="Share of the daily limit used"
        progress={fraction}
        color={isLimitReached ? 'danger' : 'accent'}
      />
      {dose.isLimitedAfterRedness && (
        <AppText variant="caption" color="secondaryText">
          Your limit is lower for now because your skin reddened.
        </AppText>
      )}
    </FlexColumn>
  );
}
