import { type ErrorBoundaryProps, useRouter } from 'expo-router';

import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { StateMessage } from '../../components/ui/StateMessage';

/** Replaces a screen that threw while rendering. The other screens and all alerts keep running. */
export function RecoveryScreen({ retry }: Pick<ErrorBoundaryProps, 'retry'>) {
  const router = useRouter();
  return (
    <ScreenFrame>
      <StateMessage
        icon="construct-outline"
        title="This screen hit a snag"
        message="Your history is safe, and a running session keeps its time."
        action={{ label: 'Try again', onPress: () => void retry() }}
        secondaryAction={
          router.canGoBack() ? { label: 'Go back', onPress: router.back } : undefined
        }
      />
    </ScreenFrame>
  );
}
