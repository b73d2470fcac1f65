import Ionicons from '@expo/vector-icons/Ionicons';
import { Pressable, StyleSheet, Text } from 'react-native';

import type { AppleButtonProps } from '../../../src/services/appleSignIn/AppleSignIn';

/** Looks like Apple's native button, which exists only on iOS. */
export function FakeAppleButton({ colorScheme, cornerRadius, height, onPress }: AppleButtonProps) {
  const [backgroundColor, color] = colorScheme === 'dark' ? ['white', 'black'] : ['black', 'white'];
  return (
    <Pressable
      role="button"
      aria-label="Continue with Apple"
      style={[styles.button, { backgroundColor, borderRadius: cornerRadius, height }]}
      onPress={onPress}
    >
      <Ionicons name="logo-apple" size={19} color={color} />
      <Text allowFontScaling={false} style={[styles.label, { color }]}>
        Continue with Apple
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { fontSize: 18, fontWeight: '600' },
});
