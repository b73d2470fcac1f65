import { StyleSheet, View } from 'react-native';

import { formatDate } from '../../components/format/dateFormat';
import { AppText } from '../../components/ui/AppText';
import { FlexRow } from '../../components/ui/Flex';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { describeUv } from '../../components/UvBandChip';
import { UV_BAND_COLORS, UV_BAND_LABEL_COLOR } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/metrics';
import type { StartDateOption } from '../../engine/plan/planStart';
import { getUvBand } from '../../engine/uvBand';

interface StartDateChipsProps {
  options: readonly StartDateOption[];
  startDate: string;
  endDate: string;
  onChange: (date: string) => void;
}

/** Today and the next seven dates with their peak UV. The plan's later days are outlined. */
export function StartDateChips({ options, startDate, endDate, onChange }: StartDateChipsProps) {
  const { colors } = useThemeTokens();
  return (
    <FlexRow wrap role="radiogroup" accessibilityLabel="Start date" gap="small" align="stretch">
      {options.map(({ date, peakUv }, index) => {
        const isSelected = date === startDate;
        const isInPlan = date >= startDate && date <= endDate;
        const textProps = {
          color: isSelected ? 'actionLabel' : 'text',
          maxFontSizeMultiplier: 1.3,
        } as const;
        const peakText = peakUv === null ? '' : `, peak ${describeUv(peakUv)}`;
        return (
          <PressableSurface
            key={date}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${index === 0 ? 'Today' : formatDate(date, 'full')}${peakText}`}
            onPress={() => onChange(date)}
            style={[
              styles.chip,
              { backgroundColor: colors.card, borderColor: colors.card },
              isInPlan && { backgroundColor: colors.accentSurface, borderColor: colors.accent },
              isSelected && { backgroundColor: colors.action, borderColor: colors.action },
            ]}
          >
            <AppText {...textProps} variant="caption">
              {index === 0 ? 'Today' : formatDate(date, 'weekday')}
            </AppText>
            <AppText {...textProps} variant="heading">
              {Number(date.slice(8))}
            </AppText>
            {peakUv !== null && (
              <View style={[styles.peak, { backgroundColor: UV_BAND_COLORS[getUvBand(peakUv)] }]}>
                <AppText variant="label" style={{ color: UV_BAND_LABEL_COLOR }}>
                  UV {peakUv}
                </AppText>
              </View>
            )}
          </PressableSurface>
        );
      })}
    </FlexRow>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexBasis: '21%',
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: SPACING.small,
    borderRadius: RADII.card,
    borderWidth: 1.5,
  },
  peak: {
    marginTop: 2,
    paddingHorizontal: SPACING.small,
    paddingVertical: 2,
    borderRadius: RADII.round,
  },
});
