import type { StyleProp, ViewStyle } from 'react-native';

import { AppText } from './AppText';
import { FlexColumn } from './Flex';

interface StatFigureProps {
  value: string;
  label: string;
  align?: 'left' | 'center' | 'right';
  /** On a hero the label takes the primary text colour. */
  isOnHero?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A serif value over its label. Figures share a wrapping `FlexRow`. */
export function StatFigure({ value, label, align = 'left', isOnHero, style }: StatFigureProps) {
  return (
    <FlexColumn
      accessible
      accessibilityLabel={`${label}: ${value}`}
      gap="none"
      style={[{ flexGrow: 1, maxWidth: '100%' }, style]}
    >
      <AppText variant="heading" align={align}>
        {value}
      </AppText>
      <AppText variant="caption" align={align} color={isOnHero ? 'text' : 'secondaryText'}>
        {label}
      </AppText>
    </FlexColumn>
  );
}
