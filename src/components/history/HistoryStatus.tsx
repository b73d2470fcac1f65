import { FlexColumn } from '../ui/Flex';
import { NoticeBanner } from '../ui/NoticeBanner';
import { SkeletonBlock } from '../ui/SkeletonBlock';
import { useHistoryFailure } from './useHistoryFailure';

export function HistorySkeleton() {
  return (
    <FlexColumn accessible aria-busy accessibilityLabel="Loading your history">
      <SkeletonBlock height={88} />
      <SkeletonBlock height={150} />
      <SkeletonBlock height={150} />
    </FlexColumn>
  );
}

/** Says that the account's history has yet to reach this phone. */
export function HistoryNotice() {
  const failure = useHistoryFailure();
  return failure && <NoticeBanner tone="warning" {...failure} />;
}
