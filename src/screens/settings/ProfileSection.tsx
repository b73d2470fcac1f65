import { useRouter } from 'expo-router';

import { useOpenPaidRoute } from '../../components/access/useOpenPaidRoute';
import { SKIN_TYPE_NUMERALS } from '../../components/format/quantityFormat';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { SectionBlock } from '../../components/ui/SectionBlock';
import { useSettings } from '../../state/settings/useSettings';
import { useSkinProfile } from '../../state/skinProfile/useSkinProfile';

export function ProfileSection() {
  const router = useRouter();
  const openPaidRoute = useOpenPaidRoute();
  const profile = useSkinProfile();
  const { manualLocation } = useSettings();
  return (
    <SectionBlock title="Skin and location">
      <ListGroup>
        <ListRow
          icon="color-palette-outline"
          title="Skin type"
          value={profile ? `Type ${SKIN_TYPE_NUMERALS[profile.fitzpatrick]}` : 'Not set'}
          onPress={() => router.push('/skin-type')}
        />
        <ListRow
          icon="scan-outline"
          title="Analyse my skin"
          subtitle="An estimate from one selfie."
          onPress={() => openPaidRoute('/skin-analysis')}
        />
        <ListRow
          icon="location-outline"
          title="Location"
          value={manualLocation?.label ?? 'Automatic'}
          onPress={() => router.push('/city-search')}
        />
      </ListGroup>
    </SectionBlock>
  );
}
