import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { formatDate } from '../../components/format/dateFormat';
import { useFormatter } from '../../components/format/useFormatter';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { HeroHeader } from '../../components/ui/HeroHeader';
import { IconGlyph } from '../../components/ui/IconGlyph';
import { UV_BAND_NAMES } from '../../components/UvBandChip';
import { SPACING } from '../../constants/metrics';
import type { CurrentConditions } from '../../engine/outlook/currentConditions';
import { roundHalfUp } from '../../engine/rounding';
import { getLocalDateAt, type UvCurve } from '../../engine/uvCurve';
import type { Forecast } from '../../schemas/forecast';
import { VerdictPanel } from './VerdictPanel';

/** Below this width, two digits at full size leave no room for the temperature. */
const MIN_WIDE_NUMERAL_WIDTH = 375;

interface ConditionsHeroProps {
  /** A `LocationButton`, or at launch a `LocationChip`. */
  location: ReactNode;
  forecast: Forecast;
  curve: UvCurve;
  conditions: CurrentConditions;
  /** True when the forecast could not be refreshed. */
  isOffline: boolean;
}

function describeDataSource(forecast: Forecast, conditions: CurrentConditions): string {
  if (conditions.isEstimate) return 'Clear-sky UV estimate';
  const sourceName = forecast.modelRun?.isSynthetic ? 'Synthetic forecast' : 'Forecast';
  const clearSkyUv = roundHalfUp(conditions.clearSkyUv);
  const isCloudy = clearSkyUv > roundHalfUp(conditions.uv);
  return isCloudy ? `${sourceName}: UV ${clearSkyUv} if the cloud clears` : sourceName;
}

export function ConditionsHero(props: ConditionsHeroProps) {
  const { location, forecast, curve, conditions, isOffline } = props;
  const { formatTemperature, formatTimeAt } = useFormatter();
  const uv = roundHalfUp(conditions.uv);
  const isNumeralReduced = useWindowDimensions().width < MIN_WIDE_NUMERAL_WIDTH && uv >= 10;
  const bandName = UV_BAND_NAMES[conditions.band];
  const temperature = formatTemperature(conditions.tempC);

  const fetchedAtMs = Date.parse(forecast.fetchedAt);
  const fetchDate = getLocalDateAt(curve, fetchedAtMs);
  const datePrefix = fetchDate === conditions.date ? '' : `${formatDate(fetchDate, 'dayMonth')}, `;

  return (
    <HeroHeader tint={conditions.daylightEndMs === null ? 'night' : conditions.band}>
      {location}
      <FlexRow
        wrap
        justify="space-between"
        gap="tiny"
        style={!isNumeralReduced && { marginVertical: -SPACING.small }}
      >
        <FlexRow accessible role="img" accessibilityLabel={`UV index ${uv}, ${bandName}`}>
          <AppText variant={isNumeralReduced ? 'numeral' : 'heroNumeral'}>{uv}</AppText>
          <FlexColumn gap="none">
            <AppText variant="overline" maxFontSizeMultiplier={1.2}>
              UV index
            </AppText>
            <AppText variant="title" maxFontSizeMultiplier={1.1}>
              {bandName}
            </AppText>
          </FlexColumn>
        </FlexRow>
        <FlexColumn
          accessible
          accessibilityLabel={`${conditions.isEstimate ? 'Typical temperature' : 'Temperature'} ${temperature}`}
          gap="none"
        >
          <AppText variant="overline" maxFontSizeMultiplier={1.2}>
            {conditions.isEstimate ? 'Typical' : 'Now'}
          </AppText>
          <AppText variant="title" maxFontSizeMultiplier={1.1}>
            {temperature}
          </AppText>
        </FlexColumn>
      </FlexRow>
      <VerdictPanel conditions={conditions} curve={curve} />
      <FlexRow
        wrap
        justify="space-between"
        gap="tiny"
        style={{ marginVertical: -SPACING.tiny, paddingHorizontal: SPACING.tiny }}
      >
        <AppText variant="caption">{describeDataSource(forecast, conditions)}</AppText>
        <FlexRow gap="tiny" style={{ flexShrink: 1 }}>
          {isOffline && <IconGlyph name="cloud-offline-outline" size={16} />}
          <AppText variant={isOffline ? 'captionStrong' : 'caption'}>
            {isOffline ? 'Offline · updated' : 'Updated'} {datePrefix}
            {formatTimeAt(curve, fetchedAtMs)}
          </AppText>
        </FlexRow>
      </FlexRow>
    </HeroHeader>
  );
}
