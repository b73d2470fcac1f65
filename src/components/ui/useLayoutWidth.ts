import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/metrics';

/** A view's measured width. Before the first layout it is the width of a card's content. */
export function useLayoutWidth() {
  const cardContentWidth = useWindowDimensions().width - 2 * (SPACING.gutter + SPACING.card);
  const [width, setWidth] = useState(cardContentWidth);

  function measureWidth({ nativeEvent }: LayoutChangeEvent) {
    // A hidden tab is laid out with a width of zero.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width);
  }

  return { width, measureWidth };
}
