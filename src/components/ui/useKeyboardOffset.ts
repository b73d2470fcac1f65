import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

/**
 * `KeyboardAvoidingView` needs its distance from the top of the window, which is not zero in an iOS
 * sheet. For a frame that reaches the window's bottom edge, that is the difference of the heights.
 */
export function useKeyboardOffset(reachesWindowBottom: boolean) {
  const windowHeight = useSafeAreaFrame().height;
  const [keyboardOffset, setKeyboardOffset] = useState(0);

  function measureFrame({ nativeEvent }: LayoutChangeEvent) {
    if (reachesWindowBottom)
      setKeyboardOffset(Math.max(0, windowHeight - nativeEvent.layout.height));
  }

  return { keyboardOffset, measureFrame };
}
