import { useWindowDimensions } from 'react-native';

import { formatDate } from '../../components/format/dateFormat';
import { useFormatter } from '../../components/format/useFormatter';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { IconGlyph } from '../../components/ui/IconGlyph';
import { ListGroup } from '../../components/ui/ListGroup';
import { UvBandChip } from '../../components/UvBandChip';
import { SPACING } from '../../constants/metrics';
import type { DayOutlook } from '../../engine/outlook/dayOutlook';
import { roundHalfUp } from '../../engine/rounding';

/** At the default text size. With less room beside the UV chip, the chip moves below the text. */
const MIN_TEXT_WIDTH = 80;

function getSkyAppearance({ isEstimate, peakUv, clearSkyPeakUv, sunTimes }: DayOutlook) {
  if (sunTimes.polarState === 'night')
    return { icon: 'moon-outline', note: 'Polar night' } as const;
  if (isEstimate) return { icon: 'sunny-outline', note: 'Clear-sky estimate' } as const;
  if (roundHalfUp(peakUv) === roundHalfUp(clearSkyPeakUv))
    return { icon: 'sunny', note: 'Mostly clear' } as const;
  const icon = peakUv < 0.65 * clearSkyPeakUv ? 'cloud' : 'partly-sunny';
  return { icon, note: `UV ${roundHalfUp(clearSkyPeakUv)} without cloud` } as const;
}

export function NextDaysCard({ outlooks }: { outlooks: DayOutlook[] }) {
  const { formatTemperature } = useFormatter();
  const { fontScale } = useWindowDimensions();
  return (
    <ListGroup>
      {outlooks.map((outlook) => {
        const { icon, note } = getSkyAppearance(outlook);
        return (
          <FlexRow key={outlook.sunTimes.date} accessible style={{ paddingVertical: SPACING.item }}>
            <IconGlyph name={icon} size={22} color="action" />
            <FlexRow fill wrap gap="tiny">
              <FlexColumn
                gap="none"
                style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_TEXT_WIDTH * fontScale }}
              >
                <AppText variant="bodyStrong">
                  {formatDate(outlook.sunTimes.date, 'weekday')} ·{' '}
                  {formatTemperature(outlook.maxTempC)}
                </AppText>
                <AppText variant="caption" color="secondaryText">
                  {note}
                </AppText>
              </FlexColumn>
              <UvBandChip uv={outlook.peakUv} />
            </FlexRow>
          </FlexRow>
        );
      })}
    </ListGroup>
  );
}
