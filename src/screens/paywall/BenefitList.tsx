import { AppText } from '../../components/ui/AppText';
import { FlexColumn, FlexRow } from '../../components/ui/Flex';
import type { IconName } from '../../components/ui/IconGlyph';
import { IconTile } from '../../components/ui/IconTile';
import { SPACING } from '../../constants/metrics';

const BENEFITS: { icon: IconName; text: string }[] = [
  { icon: 'scan-outline', text: 'Your skin type from one selfie' },
  { icon: 'calendar-outline', text: '3, 5 or 7-day plans built on the forecast' },
  { icon: 'timer-outline', text: 'Guided sessions with flip and SPF alerts' },
  { icon: 'pulse-outline', text: 'Check-ins that ease off if you redden' },
];

export function BenefitList() {
  return (
    <FlexColumn gap="small" style={{ padding: SPACING.tiny }}>
      {BENEFITS.map(({ icon, text }) => (
        <FlexRow key={text}>
          <IconTile name={icon} size={32} />
          <AppText>{text}</AppText>
        </FlexRow>
      ))}
    </FlexColumn>
  );
}
