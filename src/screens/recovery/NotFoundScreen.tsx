import { useRouter } from 'expo-router';

import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { StateMessage } from '../../components/ui/StateMessage';

export function NotFoundScreen() {
  const router = useRouter();
  return (
    <ScreenFrame>
      <StateMessage
        icon="compass-outline"
        title="Nothing here"
        message="That link doesn’t lead anywhere in Sunpace."
        action={{ label: 'See today’s UV', onPress: () => router.dismissTo('/') }}
      />
    </ScreenFrame>
  );
}
