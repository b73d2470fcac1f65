import { RADII, SPACING } from '../../constants/metrics';
import { AppText } from './AppText';
import { FlexRow } from './Flex';
import { IconGlyph, type IconName } from './IconGlyph';
import { type Tone, TONE_COLORS } from './tones';
import { useThemeTokens } from './useThemeTokens';

export const CHIP_STYLE = {
  flexShrink: 1,
  paddingHorizontal: SPACING.item - 2,
  paddingVertical: SPACING.tiny,
  borderRadius: RADII.round,
} as const;

interface StatusChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** Takes its content's width inside a `FlexRow`. */
export function StatusChip({ label, tone = 'neutral', icon }: StatusChipProps) {
  const { colors } = useThemeTokens();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <FlexRow gap="tiny" style={[CHIP_STYLE, { backgroundColor: colors[background] }]}>
      {icon && <IconGlyph name={icon} size={14} color={foreground} />}
      <AppText variant="captionStrong" color={foreground} maxFontSizeMultiplier={1.6}>
        {label}
      </AppText>
    </FlexRow>
  );
}
