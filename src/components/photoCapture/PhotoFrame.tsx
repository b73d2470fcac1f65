import { View, type ViewProps } from 'react-native';

import { ARTWORK_COLORS } from '../../constants/colors';
import { RADII } from '../../constants/metrics';

/** The rounded area of the camera's image. It takes the free height of a `ScreenFrame`. */
export function PhotoFrame(props: ViewProps) {
  return (
    <View
      {...props}
      style={{
        flexGrow: 1,
        minHeight: 260,
        borderRadius: RADII.hero,
        overflow: 'hidden',
        backgroundColor: ARTWORK_COLORS.ink,
      }}
    />
  );
}
