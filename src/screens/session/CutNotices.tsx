import { NoticeBanner } from '../../components/ui/NoticeBanner';
import type { SessionCut } from '../../engine/session/progress';
import { describeCut } from './sessionText';

export function CutNotices({ cuts }: { cuts: readonly SessionCut[] }) {
  return cuts.map((cut, index) => (
    <NoticeBanner key={index} tone="warning" icon="timer-outline" message={describeCut(cut)} />
  ));
}
