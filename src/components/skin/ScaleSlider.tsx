import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../constants/metrics';
import { AppText } from '../ui/AppText';
import { FlexRow } from '../ui/Flex';
import { useThemeTokens } from '../ui/useThemeTokens';

interface ScaleSliderProps {
  accessibilityLabel: string;
  /** What a screen reader says for the current value. */
  valueText: string;
  value: number;
  range: readonly [minimum: number, maximum: number];
  endLabels: readonly [minimum: string, maximum: string];
  onChange: (value: number) => void;
}

/** A slider over whole numbers, with a label under each end. */
export function ScaleSlider(props: ScaleSliderProps) {
  const { accessibilityLabel, valueText, value, range, endLabels, onChange } = props;
  const { colors } = useThemeTokens();
  return (
    <View>
      <Slider
        tapToSeek
        accessibilityLabel={accessibilityLabel}
        accessibilityValue={{ text: valueText }}
        step={1}
        minimumValue={range[0]}
        maximumValue={range[1]}
        value={value}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.controlBorder}
        thumbTintColor={colors.action}
        onValueChange={onChange}
        style={{ height: MIN_TOUCH_SIZE }}
      />
      <FlexRow aria-hidden justify="space-between">
        {endLabels.map((label) => (
          <AppText key={label} variant="caption" color="secondaryText">
            {label}
          </AppText>
        ))}
      </FlexRow>
    </View>
  );
}
