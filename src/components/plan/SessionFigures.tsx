import { useWindowDimensions } from 'react-native';

import type { PlanDay } from '../../schemas/plan';
import { AppText } from '../ui/AppText';
import { FlexColumn, FlexRow } from '../ui/Flex';
import { NoticeBanner } from '../ui/NoticeBanner';
import { DOSE_LIMIT_WARNING, INTENSITY_LABELS, needsDoseLimitWarning } from './planDayText';

/** `minWidth` keeps the columns of successive cards aligned. */
export function listSessionFigures(day: PlanDay) {
  return [
    { label: 'Front', value: `${day.frontMin} min`, minWidth: 52 },
    { label: 'Back', value: `${day.backMin} min`, minWidth: 52 },
    { label: 'SPF', value: String(day.spf), minWidth: 32 },
    { label: 'Intensity', value: INTENSITY_LABELS[day.intensity], minWidth: 64 },
  ];
}

/** Front and back minutes, SPF and intensity, below a warning if the minutes may be too long. */
export function SessionFigures({ day }: { day: PlanDay }) {
  const { fontScale } = useWindowDimensions();
  return (
    <>
      {needsDoseLimitWarning(day) && <NoticeBanner tone="warning" {...DOSE_LIMIT_WARNING} />}
      <FlexRow wrap gap="small">
        {listSessionFigures(day).map(({ label, value, minWidth }) => (
          <FlexColumn
            key={label}
            gap="none"
            style={{ flexGrow: 1, minWidth: minWidth * fontScale }}
          >
            <AppText variant="caption" color="secondaryText">
              {label}
            </AppText>
            <AppText variant="bodyStrong">{value}</AppText>
          </FlexColumn>
        ))}
      </FlexRow>
    </>
  );
}
