import { View } from 'react-native';

import { UV_BAND_COLORS, UV_BAND_LABEL_COLOR } from '../constants/colors';
import { roundHalfUp } from '../engine/rounding';
import { getUvBand, type UvBand } from '../engine/uvBand';
import { AppText } from './ui/AppText';
import { CHIP_STYLE } from './ui/StatusChip';

export const UV_BAND_NAMES: Record<UvBand, string> = {
  low: 'Low',
  moderate: 'Moderate',
  high: 'High',
  veryHigh: 'Very high',
  extreme: 'Extreme',
};

/** "UV 7 · High". */
export function describeUv(uv: number): string {
  return `UV ${roundHalfUp(uv)} · ${UV_BAND_NAMES[getUvBand(uv)]}`;
}

/** A UV value on its band's colour, with the band's word. */
export function UvBandChip({ uv }: { uv: number }) {
  return (
    <View style={[CHIP_STYLE, { backgroundColor: UV_BAND_COLORS[getUvBand(uv)] }]}>
      <AppText
        variant="captionStrong"
        maxFontSizeMultiplier={1.6}
        style={{ color: UV_BAND_LABEL_COLOR }}
      >
        {describeUv(uv)}
      </AppText>
    </View>
  );
}
