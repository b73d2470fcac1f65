import { StyleSheet } from 'react-native';

import { SkinSwatch } from '../../components/skin/SkinSwatch';
import { SKIN_TYPE_DESCRIPTIONS, SKIN_TYPES } from '../../components/skin/skinTypeText';
import { AppText } from '../../components/ui/AppText';
import { FlexColumn } from '../../components/ui/Flex';
import { PressableSurface } from '../../components/ui/PressableSurface';
import { RadioMark } from '../../components/ui/RadioMark';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { RADII, SPACING } from '../../constants/metrics';
import type { Fitzpatrick } from '../../schemas/skin';

interface SkinTypeOptionsProps {
  value: Fitzpatrick | null;
  onChange: (fitzpatrick: Fitzpatrick) => void;
}

export function SkinTypeOptions({ value, onChange }: SkinTypeOptionsProps) {
  const { colors } = useThemeTokens();
  return (
    <SurfaceCard role="radiogroup" accessibilityLabel="Skin type" style={styles.card}>
      {SKIN_TYPES.map((type) => {
        const { shade, reaction } = SKIN_TYPE_DESCRIPTIONS[type];
        const isSelected = type === value;
        return (
          <PressableSurface
            key={type}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={`Type ${type}, ${shade}. ${reaction}`}
            onPress={() => onChange(type)}
            style={[styles.option, isSelected && { backgroundColor: colors.accentSurface }]}
          >
            <SkinSwatch fitzpatrick={type} size={46} />
            <FlexColumn fill gap="none">
              <AppText variant="bodyStrong">{reaction}</AppText>
              <AppText variant="caption" color="secondaryText">
                {shade} skin
              </AppText>
            </FlexColumn>
            <RadioMark isSelected={isSelected} />
          </PressableSurface>
        );
      })}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.tiny, gap: 0 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.item,
    paddingVertical: SPACING.small,
    paddingHorizontal: SPACING.item - 2,
    borderRadius: RADII.card - SPACING.tiny,
  },
});
