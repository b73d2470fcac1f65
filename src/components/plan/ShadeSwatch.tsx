import { View } from 'react-native';

import { TAN_SHADE_COLORS } from '../../constants/colors';
import { AppText } from '../ui/AppText';
import { FlexColumn, FlexRow } from '../ui/Flex';

const SWATCH_SIZE = 40;

/** A tan level's colour beside its label and number. */
export function ShadeSwatch({ label, tanLevel }: { label: string; tanLevel: number }) {
  return (
    <FlexRow accessible accessibilityLabel={`${label}: shade ${tanLevel}`} gap="small">
      <View
        style={{
          width: SWATCH_SIZE,
          height: SWATCH_SIZE,
          borderRadius: SWATCH_SIZE / 2,
          backgroundColor: TAN_SHADE_COLORS[tanLevel],
        }}
      />
      <FlexColumn gap="none">
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="bodyStrong">Shade {tanLevel}</AppText>
      </FlexColumn>
    </FlexRow>
  );
}
