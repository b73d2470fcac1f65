import { View } from 'react-native';

import { ARTWORK_COLORS, SKIN_TYPE_COLORS } from '../../constants/colors';
import type { Fitzpatrick } from '../../schemas/skin';
import { SKIN_TYPE_NUMERALS } from '../format/quantityFormat';
import { AppText } from '../ui/AppText';

const FIRST_DARK_TYPE = 5;

/** A disc in the colour of a skin type, with its numeral. */
export function SkinSwatch({ fitzpatrick, size }: { fitzpatrick: Fitzpatrick; size: number }) {
  const numeralColor = fitzpatrick >= FIRST_DARK_TYPE ? ARTWORK_COLORS.onPhoto : ARTWORK_COLORS.ink;
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: SKIN_TYPE_COLORS[fitzpatrick],
      }}
    >
      <AppText variant="heading" maxFontSizeMultiplier={1} style={{ color: numeralColor }}>
        {SKIN_TYPE_NUMERALS[fitzpatrick]}
      </AppText>
    </View>
  );
}
