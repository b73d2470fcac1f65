import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { ActionButton } from '../../components/ui/ActionButton';
import { FlexRow } from '../../components/ui/Flex';

/** Links to the Terms and Privacy pages, after any links in `children`. */
export function LegalLinks({ children }: { children?: ReactNode }) {
  const router = useRouter();
  return (
    <FlexRow wrap justify="center" gap="none">
      {children}
      <ActionButton variant="link" label="Terms" onPress={() => router.push('/about/terms')} />
      <ActionButton variant="link" label="Privacy" onPress={() => router.push('/about/privacy')} />
    </FlexRow>
  );
}
