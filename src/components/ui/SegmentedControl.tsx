import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../constants/metrics';
import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';
import { useThemeTokens } from './useThemeTokens';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number | boolean>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useThemeTokens();
  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors.inset }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.action }]}
          >
            <AppText
              variant="bodyStrong"
              align="center"
              color={isSelected ? 'actionLabel' : 'text'}
              maxFontSizeMultiplier={1.5}
            >
              {option.label}
            </AppText>
          </PressableSurface>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: SPACING.tiny,
    borderRadius: RADII.button,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.small,
    borderRadius: RADII.button - SPACING.tiny,
  },
});
