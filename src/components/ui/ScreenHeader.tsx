import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/metrics';
import { AppText } from './AppText';
import { FlexRow } from './Flex';
import { IconButton } from './IconButton';
import { useGoBack } from './useGoBack';
import { useSheetTopInset } from './useSheetTopInset';

interface ScreenHeaderProps {
  title?: string;
  /** "back" for a pushed screen, "close" for a full-screen modal, "sheet" for a modal sheet. */
  kind?: 'back' | 'close' | 'sheet';
  onBack?: () => void;
  accessory?: ReactNode;
}

export function ScreenHeader({ title, kind = 'back', onBack, accessory }: ScreenHeaderProps) {
  const goBack = useGoBack();
  const screenTopInset = useSafeAreaInsets().top;
  const sheetTopInset = useSheetTopInset();
  return (
    <FlexRow
      gap="small"
      style={{
        paddingTop: (kind === 'sheet' ? sheetTopInset : screenTopInset) + SPACING.small,
        paddingBottom: SPACING.small,
        paddingHorizontal: SPACING.medium,
      }}
    >
      <IconButton
        icon={kind === 'back' ? 'chevron-back' : 'close'}
        accessibilityLabel={kind === 'back' ? 'Back' : 'Close'}
        onPress={onBack ?? goBack}
      />
      <View style={{ flex: 1 }}>
        {title !== undefined && (
          <AppText role="heading" variant="heading" align="center" maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
        )}
      </View>
      <View style={{ minWidth: MIN_TOUCH_SIZE }}>{accessory}</View>
    </FlexRow>
  );
}
