import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADII, SPACING } from '../../constants/metrics';
import { AppText } from './AppText';
import { IconGlyph, type IconName } from './IconGlyph';
import { PressableSurface } from './PressableSurface';
import { useThemeTokens } from './useThemeTokens';

const VARIANT_COLORS = {
  primary: { foreground: 'actionLabel', background: 'action' },
  secondary: { foreground: 'text', background: 'inset' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  link: { foreground: 'action', background: null },
} as const;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = variant === 'link',
  isBusy = false,
  disabled = false,
  style,
}: ActionButtonProps) {
  const { colors } = useThemeTokens();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <PressableSurface
      accessibilityLabel={label}
      aria-busy={isBusy}
      disabled={disabled}
      onPress={() => {
        if (!isBusy) onPress();
      }}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <IconGlyph name={icon} color={foreground} size={isCompact ? 18 : 20} />}
      <AppText
        variant="button"
        color={foreground}
        align="center"
        style={isCompact && styles.compactLabel}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
    paddingVertical: SPACING.small,
  },
  regular: { minHeight: 56, paddingHorizontal: SPACING.gutter, borderRadius: RADII.button },
  compact: { paddingHorizontal: SPACING.item, borderRadius: RADII.small },
  compactLabel: { fontSize: 15 },
});
