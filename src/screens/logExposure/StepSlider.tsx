import Slider from '@react-native-community/slider';

import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import { IconButton } from '../../components/ui/IconButton';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { MIN_TOUCH_SIZE } from '../../constants/metrics';

interface StepSliderProps {
  label: string;
  valueText: string;
  decreaseLabel: string;
  increaseLabel: string;
  value: number;
  minimumValue: number;
  maximumValue: number;
  step: number;
  onChange: (value: number) => void;
}

/** A slider for a rough value, between two buttons for the exact one. */
export function StepSlider(props: StepSliderProps) {
  const { label, valueText, decreaseLabel, increaseLabel, onChange, ...range } = props;
  const { value, minimumValue, maximumValue, step } = range;
  const { colors } = useThemeTokens();
  return (
    <FlexColumn gap="tiny">
      <FlexRow wrap justify="space-between" gap="tiny">
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="heading" aria-live="polite">
          {valueText}
        </AppText>
      </FlexRow>
      <FlexRow gap="small">
        <IconButton
          icon="remove"
          accessibilityLabel={decreaseLabel}
          disabled={value <= minimumValue}
          onPress={() => onChange(value - step)}
        />
        <Slider
          {...range}
          tapToSeek
          accessibilityLabel={label}
          accessibilityValue={{ text: valueText }}
          disabled={maximumValue <= minimumValue}
          minimumTrackTintColor={colors.action}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.action}
          onValueChange={onChange}
          style={{ flex: 1, height: MIN_TOUCH_SIZE }}
        />
        <IconButton
          icon="add"
          accessibilityLabel={increaseLabel}
          disabled={value >= maximumValue}
          onPress={() => onChange(value + step)}
        />
      </FlexRow>
    </FlexColumn>
  );
}
