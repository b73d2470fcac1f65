import { describeError } from '../../components/describeError';
import { formatPlanPeriod } from '../../components/plan/planText';
import { AppText } from '../../components/ui/AppText';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { SectionBlock } from '../../components/ui/SectionBlock';
import { SkeletonBlock } from '../../components/ui/SkeletonBlock';
import { getPlanEndDate } from '../../engine/plan/planCalendar';
import { StartDateChips } from './StartDateChips';
import type { PlanFormState } from './usePlanForm';

const CHIPS_HEIGHT = 176;

export function StartDateField({ form }: { form: PlanFormState }) {
  const { choices, dateOptions, setValue } = form;
  if (!choices || !dateOptions) {
    return (
      <SectionBlock title="Start">
        <DatesPlaceholder form={form} />
      </SectionBlock>
    );
  }

  const startOption = dateOptions.find(({ date }) => date === choices.startDate);
  return (
    <SectionBlock
      title="Start"
      accessory={<AppText color="secondaryText">{formatPlanPeriod(choices)}</AppText>}
    >
      <StartDateChips
        options={dateOptions}
        startDate={choices.startDate}
        endDate={getPlanEndDate(choices)}
        onChange={(date) => setValue('startDate', date)}
      />
      <AppText variant="caption" color="secondaryText">
        Peak UV: the forecast, or else a clear-sky estimate.
      </AppText>
      {startOption?.peakUv !== null && !startOption?.hasWindow && (
        <AppText variant="caption" color="secondaryText">
          {dateOptions.some(({ hasWindow }) => hasWindow)
            ? 'That day has no gentle sun to use, so your plan would begin with a rest day.'
            : 'None of these days has sun to tan in. Try another destination.'}
        </AppText>
      )}
    </SectionBlock>
  );
}

function DatesPlaceholder({ form: { hasLocation, forecastState } }: { form: PlanFormState }) {
  if (!hasLocation) {
    return <NoticeBanner icon="map-outline" message="Choose a destination to see its UV by day." />;
  }
  if (!forecastState.isOffline) return <SkeletonBlock height={CHIPS_HEIGHT} />;
  const { error, refresh } = forecastState;
  return (
    <NoticeBanner
      tone="warning"
      icon="cloud-offline-outline"
      title="No forecast yet"
      message={error ? describeError(error) : 'The forecast needs connection.'}
      action={{ label: 'Try again', onPress: () => void refresh() }}
    />
  );
}
