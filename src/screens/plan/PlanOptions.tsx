import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useOpenPaidRoute } from '../../components/access/useOpenPaidRoute';
import { useToast } from '../../components/toast/useToast';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useAppState } from '../../state/AppStateContext';
import { deletePlan } from '../../state/history/deletePlan';
import type { PlanSnapshot } from '../../state/plan/getPlanSnapshot';

interface PlanOptionsProps {
  snapshot: PlanSnapshot;
  onDeleted?: () => void;
}

export function PlanOptions({ snapshot, onDeleted }: PlanOptionsProps) {
  const appState = useAppState();
  const router = useRouter();
  const openPaidRoute = useOpenPaidRoute();
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function deleteConfirmedPlan() {
    await deletePlan(appState, snapshot.plan.id);
    showToast('Plan deleted');
    onDeleted?.();
  }

  return (
    <>
      <ListGroup>
        <ListRow icon="add" title="New plan" onPress={() => openPaidRoute('/new-plan')} />
        {!snapshot.today && (
          <ListRow
            icon="timer-outline"
            title="Start a single session"
            onPress={() => openPaidRoute('/session')}
          />
        )}
        {snapshot.status === 'active' && !snapshot.today && (
          <ListRow
            icon="flame-outline"
            title="I’m burned"
            onPress={() => router.push('/report-burn')}
          />
        )}
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete plan"
          onPress={() => setIsConfirming(true)}
        />
      </ListGroup>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Delete this plan?"
          message="Its check-ins, photos and reminders go too. Your sessions stay in the Tracker. This can’t be undone."
          confirmLabel="Delete"
          onConfirm={deleteConfirmedPlan}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
