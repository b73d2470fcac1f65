import { useFormatter } from '../../../components/format/useFormatter';
import { NoticeBanner } from '../../../components/ui/NoticeBanner';
import { createUvCurve } from '../../../engine/uvCurve';
import type { SessionView } from '../../../state/session/sessionSnapshot';
import { useSessionRunner } from '../../../state/session/useSessionRunner';

export function ReapplyCard({ view }: { view: SessionView }) {
  const { recordAction } = useSessionRunner();
  const { formatTimeAt } = useFormatter();
  if (view.isReapplyDue) {
    return (
      <NoticeBanner
        tone="warning"
        icon="shield-checkmark-outline"
        title="Reapply sunscreen"
        message="It’s been two hours. Put on a fresh layer if you’re still outside."
        action={{ label: 'I’ve reapplied', onPress: () => recordAction('reapply') }}
      />
    );
  }
  if (view.nextReapplyTime === null) return null;
  return (
    <NoticeBanner
      icon="alarm-outline"
      title={`Sunscreen reminder at ${formatTimeAt(createUvCurve(view.session.hours), view.nextReapplyTime)}`}
      message="It repeats every two hours until sunset."
      action={{ label: 'No more reminders today', onPress: () => recordAction('dismissReapply') }}
    />
  );
}
