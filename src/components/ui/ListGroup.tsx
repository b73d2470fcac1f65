import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '../../constants/metrics';
import { SurfaceCard } from './SurfaceCard';
import { useThemeTokens } from './useThemeTokens';

/** A card of rows with a divider between each two. */
export function ListGroup({ children }: { children: ReactNode }) {
  const { colors } = useThemeTokens();
  return (
    <SurfaceCard
      style={{ paddingVertical: SPACING.tiny, paddingHorizontal: SPACING.medium, gap: 0 }}
    >
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && { borderTopWidth: 1, borderTopColor: colors.border }}>{row}</View>
      ))}
    </SurfaceCard>
  );
}
