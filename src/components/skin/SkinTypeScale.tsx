import { StyleSheet, View } from 'react-native';

import { SKIN_TYPE_COLORS } from '../../constants/colors';
import { RADII } from '../../constants/metrics';
import type { Fitzpatrick } from '../../schemas/skin';
import { SKIN_TYPE_NUMERALS } from '../format/quantityFormat';
import { AppText } from '../ui/AppText';
import { FlexColumn, FlexRow } from '../ui/Flex';
import { useThemeTokens } from '../ui/useThemeTokens';
import { SKIN_TYPES } from './skinTypeText';

/** The six swatches in a row, with a ring around one. */
export function SkinTypeScale({ fitzpatrick }: { fitzpatrick: Fitzpatrick }) {
  const { colors } = useThemeTokens();
  return (
    <FlexRow
      accessible
      role="img"
      accessibilityLabel={`Skin type ${fitzpatrick} on a scale of 6`}
      gap="none"
    >
      {SKIN_TYPES.map((type) => {
        const isSelected = type === fitzpatrick;
        return (
          <FlexColumn key={type} fill gap="tiny">
            <View style={[styles.ring, { borderColor: isSelected ? colors.action : colors.card }]}>
              <View style={[styles.swatch, { backgroundColor: SKIN_TYPE_COLORS[type] }]} />
            </View>
            <AppText variant="label" align="center" color={isSelected ? 'text' : 'secondaryText'}>
              {SKIN_TYPE_NUMERALS[type]}
            </AppText>
          </FlexColumn>
        );
      })}
    </FlexRow>
  );
}

const styles = StyleSheet.create({
  ring: { aspectRatio: 1, padding: 2.5, borderWidth: 2, borderRadius: RADII.round },
  swatch: { flex: 1, borderRadius: RADII.round },
});
