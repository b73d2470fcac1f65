import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../constants/metrics';

/** An iOS modal sheet starts below the status bar; elsewhere it fills the screen. */
export function useSheetTopInset(): number {
  const { top } = useSafeAreaInsets();
  return Platform.OS === 'ios' ? SPACING.small : top;
}
