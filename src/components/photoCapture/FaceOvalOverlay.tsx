import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ARTWORK_COLORS } from '../../constants/colors';

const OVAL_PATH = 'M38 200a112 152 0 1 0 224 0a112 152 0 1 0-224 0z';
/** Far larger than the view box, so that it reaches the edges at any aspect ratio. */
const SCRIM_PATH = 'M-1000-1000h2300v2400h-2300z';

/** Dims its parent outside the oval in which the face belongs. */
export function FaceOvalOverlay() {
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 20 300 360">
        <Path d={SCRIM_PATH + OVAL_PATH} fillRule="evenodd" fill={ARTWORK_COLORS.photoScrim} />
        <Path d={OVAL_PATH} fill="none" stroke={ARTWORK_COLORS.sunGlow} strokeWidth={2} />
      </Svg>
    </View>
  );
}
