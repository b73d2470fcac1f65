import { RADII, SPACING } from '../../constants/metrics';
import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { FlexColumn, FlexRow } from './Flex';
import { IconGlyph, type IconName } from './IconGlyph';
import { type Tone, TONE_COLORS } from './tones';
import { useThemeTokens } from './useThemeTokens';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  accent: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface NoticeBannerProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline explanation, warning or error. */
export function NoticeBanner({
  title,
  message,
  tone = 'neutral',
  icon,
  action,
}: NoticeBannerProps) {
  const { colors } = useThemeTokens();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <FlexRow
      align="flex-start"
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={{
        padding: SPACING.medium,
        paddingBottom: action ? SPACING.tiny : SPACING.medium,
        borderRadius: RADII.card,
        backgroundColor: colors[background],
      }}
    >
      <IconGlyph name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <FlexColumn fill gap="none">
        {title !== undefined && <AppText variant="bodyStrong">{title}</AppText>}
        <AppText variant="caption" style={{ marginTop: 1 }}>
          {message}
        </AppText>
        {action && (
          <ActionButton
            {...action}
            variant="link"
            style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
          />
        )}
      </FlexColumn>
    </FlexRow>
  );
}
