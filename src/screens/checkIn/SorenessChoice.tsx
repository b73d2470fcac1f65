import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { RadioMark } from '../../components/ui/RadioMark';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { REDNESS_COLORS } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/metrics';
import { SORENESS_ANSWERS } from './rednessText';

interface SorenessChoiceProps {
  /** The lowest redness on offer. */
  minRedness?: number;
  redness: number | null;
  onChange: (redness: number) => void;
}

export function SorenessChoice({ minRedness = 0, redness, onChange }: SorenessChoiceProps) {
  const { colors } = useThemeTokens();
  const answers = SORENESS_ANSWERS.map((answer, value) => ({ ...answer, value })).slice(minRedness);
  return (
    <FlexColumn role="radiogroup" accessibilityLabel="Redness or soreness" gap="small">
      {answers.map(({ title, detail, value }) => {
        const isSelected = value === redness;
        return (
          <PressableSurface
            key={value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`${title}. ${detail}`}
            onPress={() => onChange(value)}
            style={{
              padding: SPACING.medium - 2,
              borderRadius: RADII.card,
              borderWidth: 1.5,
              borderColor: isSelected ? colors.action : colors.card,
              backgroundColor: colors.card,
            }}
          >
            <FlexRow>
              <View
                style={{
                  width: 40,
                  height: 40,
                  borderRadius: 20,
                  backgroundColor: REDNESS_COLORS[value],
                }}
              />
              <FlexColumn fill gap="none">
                <AppText variant="bodyStrong">{title}</AppText>
                <AppText variant="caption" color="secondaryText">
                  {detail}
                </AppText>
              </FlexColumn>
              <RadioMark isSelected={isSelected} />
            </FlexRow>
          </PressableSurface>
        );
      })}
    </FlexColumn>
  );
}
