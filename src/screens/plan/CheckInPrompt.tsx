import { useOpenPaidRoute } from '../../components/access/useOpenPaidRoute';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import type { PlanSnapshot } from '../../state/plan/getPlanSnapshot';
import { useIsCheckInDue } from '../../state/plan/useIsCheckInDue';

export function CheckInPrompt({ snapshot }: { snapshot: PlanSnapshot }) {
  const openPaidRoute = useOpenPaidRoute();
  if (!useIsCheckInDue(snapshot)) return null;
  return (
    <ListGroup>
      <ListRow
        icon="camera-outline"
        title="Morning check-in"
        subtitle="A quick photo to look for redness."
        onPress={() => openPaidRoute('/check-in')}
      />
    </ListGroup>
  );
}
