import { useRouter } from 'expo-router';
import { View } from 'react-native';

import { SKIN_TYPE_NUMERALS } from '../../components/format/quantityFormat';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { FlexRow } from '../../components/ui/Flex';
import { SectionBlock } from '../../components/ui/SectionBlock';
import { SkeletonBlock } from '../../components/ui/SkeletonBlock';
import { StatusChip } from '../../components/ui/StatusChip';
import { SurfaceCard } from '../../components/ui/SurfaceCard';
import { SKIN_TYPE_COLORS } from '../../constants/colors';
import type { CurrentConditions } from '../../engine/outlook/currentConditions';
import type { UvCurve } from '../../engine/uvCurve';
import { useSkinProfile } from '../../state/skinProfile/useSkinProfile';
import { useIsRestoringHistory } from '../../state/sync/useIsRestoringHistory';
import { ExposureCard } from './ExposureCard';

interface SkinSectionProps {
  curve: UvCurve;
  conditions: CurrentConditions;
  nowMs: number;
}

export function SkinSection(props: SkinSectionProps) {
  const profile = useSkinProfile();
  return (
    <SectionBlock
      title="Your skin today"
      accessory={
        profile && (
          <StatusChip tone="accent" label={`Type ${SKIN_TYPE_NUMERALS[profile.fitzpatrick]}`} />
        )
      }
    >
      {profile ? <ExposureCard {...props} fitzpatrick={profile.fitzpatrick} /> : <SkinTypePrompt />}
    </SectionBlock>
  );
}

function SkinTypePrompt() {
  const router = useRouter();
  if (useIsRestoringHistory()) return <SkeletonBlock height={180} />;
  return (
    <SurfaceCard>
      <FlexRow aria-hidden gap="tiny">
        {Object.values(SKIN_TYPE_COLORS).map((color) => (
          <View
            key={color}
            style={{ flex: 1, height: 28, borderRadius: 14, backgroundColor: color }}
          />
        ))}
      </FlexRow>
      <AppText>
        Pick your skin type to see your time to burn and your vitamin D time. It’s free.
      </AppText>
      <ActionButton
        isCompact
        variant="secondary"
        label="Pick my skin type"
        onPress={() => router.push('/skin-type')}
      />
    </SurfaceCard>
  );
}
