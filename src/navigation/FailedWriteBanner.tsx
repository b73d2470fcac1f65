import { View } from 'react-native';

import { NoticeBanner } from '../components/ui/NoticeBanner';
import { SPACING } from '../constants/metrics';
import { useStorageProblem } from '../state/storage/useStorageProblem';

export function FailedWriteBanner() {
  const { hasFailedWrite, retryWrite } = useStorageProblem();
  if (!hasFailedWrite) return null;
  return (
    <View style={{ padding: SPACING.small }}>
      <NoticeBanner
        tone="danger"
        message="Your latest changes aren’t saved on this phone yet. Free up some space and keep Sunpace open."
        action={{ label: 'Save again', onPress: () => void retryWrite() }}
      />
    </View>
  );
}
