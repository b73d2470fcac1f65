import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { FlexRow } from '../../components/ui/Flex';
import { useThemeTokens } from '../../components/ui/useThemeTokens';
import { RADII } from '../../constants/metrics';
import { CODE_LENGTH, extractCode } from './extractCode';

interface CodeCellsProps {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
}

/** One text field lies over the cells, so that paste, autofill and screen readers work as usual. */
export function CodeCells({ code, hasError, onChange }: CodeCellsProps) {
  const { scheme, colors } = useThemeTokens();
  const [isFocused, setIsFocused] = useState(false);

  function getCellStyle(index: number) {
    const isActive = isFocused && index === code.length;
    const restingColor = isActive ? colors.action : colors.controlBorder;
    return {
      borderColor: hasError ? colors.danger : restingColor,
      borderWidth: isActive ? 2.5 : 1.5,
      backgroundColor: index < code.length ? colors.accentSurface : colors.card,
    };
  }

  return (
    <View>
      <FlexRow aria-hidden gap="none" style={styles.row}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.cell, getCellStyle(index)]}>
            <AppText variant="title" maxFontSizeMultiplier={1.2}>
              {code[index]}
            </AppText>
          </View>
        ))}
      </FlexRow>
      {/* A `maxLength` would cut off a code that is pasted with a space in it. */}
      <TextInput
        autoFocus
        caretHidden
        accessibilityLabel="6-digit code"
        autoComplete="one-time-code"
        textContentType="oneTimeCode"
        keyboardType="number-pad"
        keyboardAppearance={scheme}
        value={code}
        onChangeText={(text) => onChange(extractCode(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.card }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  cell: {
    flex: 1,
    minHeight: 58,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', width: '100%', height: '100%', opacity: 0.02 },
});
