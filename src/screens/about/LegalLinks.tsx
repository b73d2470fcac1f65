import { useRouter } from 'expo-router';

import { ActionButton } from '../../components/ui/ActionButton';
import { FlexRow } from '../../components/ui/Flex';

export function LegalLinks() {
  const router = useRouter();
  return (
    <FlexRow wrap justify="center" gap="none">
      <ActionButton variant="link" label="Terms" onPress={() => router.push('/about/terms')} />
      <ActionButton variant="link" label="Privacy" onPress={() => router.push('/about/privacy')} />
    </FlexRow>
  );
}
