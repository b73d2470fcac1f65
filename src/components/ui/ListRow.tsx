import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/metrics';
import { AppText } from './AppText';
import { FlexColumn, FlexRow } from './Flex';
import { IconGlyph, type IconName } from './IconGlyph';
import { IconTile } from './IconTile';
import { PressableSurface } from './PressableSurface';
import type { Tone } from './tones';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  tone,
  leading,
  trailing,
  onPress,
}: ListRowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconTile name={icon} tone={tone} size={36} />)}
      <FlexColumn fill gap="none">
        <FlexRow wrap justify="space-between" gap="none" style={{ columnGap: SPACING.small }}>
          <AppText variant="bodyStrong" color={tone === 'danger' && onPress ? 'danger' : 'text'}>
            {title}
          </AppText>
          {value !== undefined && <AppText color="secondaryText">{value}</AppText>}
        </FlexRow>
        {subtitle !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {subtitle}
          </AppText>
        )}
      </FlexColumn>
      {trailing ??
        (onPress && <IconGlyph name="chevron-forward" size={18} color="secondaryText" />)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <PressableSurface
      accessibilityLabel={[title, value, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.item,
    minHeight: 56,
    paddingVertical: SPACING.item - 2,
  },
});
