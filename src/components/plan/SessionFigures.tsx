import { SPACING } from '../../constants/metrics';
import type { PlanDay } from '../../schemas/plan';
import { AppText } from '../ui/AppText';
import { FlexColumn, FlexRow } from '../ui/Flex';
import { INTENSITY_LABELS } from './planDayText';

export function listSessionFigures(day: PlanDay) {
  return [
    { label: 'Front', value: `${day.frontMin} min` },
    { label: 'Back', value: `${day.backMin} min` },
    { label: 'SPF', value: String(day.spf) },
    { label: 'Intensity', value: INTENSITY_LABELS[day.intensity] },
  ];
}

/** Front and back minutes, SPF and intensity. */
export function SessionFigures({ day }: { day: PlanDay }) {
  return (
    <FlexRow wrap justify="space-between" gap="small" style={{ columnGap: SPACING.item }}>
      {listSessionFigures(day).map(({ label, value }) => (
        <FlexColumn key={label} gap="none">
          <AppText variant="caption" color="secondaryText">
            {label}
          </AppText>
          <AppText variant="bodyStrong">{value}</AppText>
        </FlexColumn>
      ))}
    </FlexRow>
  );
}
