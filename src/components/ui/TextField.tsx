import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { RADII, SPACING } from '../../constants/metrics';
import { AppText } from './AppText';
import { FlexColumn, FlexRow } from './Flex';
import { IconGlyph, type IconName } from './IconGlyph';
import { useThemeTokens } from './useThemeTokens';

interface TextFieldProps extends TextInputProps {
  label: string;
  icon?: IconName;
  errorMessage?: string;
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  errorMessage,
  accessory,
  onBlur,
  ...props
}: TextFieldProps) {
  const { scheme, colors } = useThemeTokens();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.action : colors.controlBorder;
  return (
    <FlexColumn gap="small">
      <AppText variant="captionStrong" color="secondaryText">
        {label}
      </AppText>
      <FlexRow
        gap="small"
        style={[
          styles.box,
          {
            backgroundColor: colors.card,
            borderColor: errorMessage ? colors.danger : restingBorderColor,
          },
        ]}
      >
        {icon && <IconGlyph name={icon} color="secondaryText" />}
        <TextInput
          accessibilityLabel={label}
          keyboardAppearance={scheme}
          placeholderTextColor={colors.secondaryText}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={1.6}
          {...props}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }]}
        />
        {accessory}
      </FlexRow>
      {errorMessage !== undefined && (
        <AppText role="alert" variant="caption" color="danger">
          {errorMessage}
        </AppText>
      )}
    </FlexColumn>
  );
}

const styles = StyleSheet.create({
  box: {
    borderWidth: 1.5,
    borderRadius: RADII.button,
    paddingLeft: SPACING.medium,
    paddingRight: SPACING.tiny,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
