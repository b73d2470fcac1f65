import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Makes Android's back button step back within a screen. With null it leaves the screen as usual. */
export function useAndroidBackHandler(onBack: (() => void) | null): void {
  const isEnabled = useIsFocused() && onBack !== null && Platform.OS === 'android';
  const handleBackPress = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
