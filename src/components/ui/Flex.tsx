import { View, type ViewProps, type ViewStyle } from 'react-native';

import { SPACING } from '../../constants/metrics';

interface FlexProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function FlexColumn({ gap = 'item', align, justify, fill, style, ...props }: FlexProps) {
  const layout: ViewStyle = {
    gap: gap === 'none' ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

export function FlexRow({
  wrap,
  align = 'center',
  style,
  ...props
}: FlexProps & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <FlexColumn {...props} align={align} style={[layout, style]} />;
}
