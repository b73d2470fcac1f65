import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { describeError } from '../../components/describeError';
import { ActionButton } from '../../components/ui/ActionButton';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { FlexRow } from '../../components/ui/Flex';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import type { PlanDay } from '../../schemas/plan';
import { useAppState } from '../../state/AppStateContext';
import { deleteRestDay, saveRestDay } from '../../state/plan/restDays';
import { useRunningSession } from '../../state/plan/useRunningSession';

/** "Rest today", its undo and "I'm burned". None needs a subscription or a connection. */
export function TodayActions({ today }: { today: PlanDay }) {
  const appState = useAppState();
  const router = useRouter();
  const isSessionRunning = useRunningSession() !== null;
  const [dayToRest, setDayToRest] = useState<PlanDay | null>(null);
  const undoRest = useMutation({ mutationFn: (day: PlanDay) => deleteRestDay(appState, day) });
  const buttonProps = { isCompact: true, variant: 'secondary', style: styles.button } as const;

  return (
    <>
      <FlexRow wrap gap="small">
        {today.status === 'pending' && !isSessionRunning && (
          <ActionButton
            {...buttonProps}
            icon="umbrella-outline"
            label="Rest today"
            onPress={() => setDayToRest(today)}
          />
        )}
        {today.restReason === 'chosen' && (
          <ActionButton
            {...buttonProps}
            icon="arrow-undo-outline"
            label="Undo rest"
            onPress={() => undoRest.mutate(today)}
          />
        )}
        <ActionButton
          {...buttonProps}
          variant="danger"
          icon="flame-outline"
          label="I’m burned"
          onPress={() => router.push('/report-burn')}
        />
      </FlexRow>
      {undoRest.error && <NoticeBanner tone="danger" message={describeError(undoRest.error)} />}
      {dayToRest && (
        <ConfirmSheet
          title="Rest today?"
          message="Good for rain, travel or a day off. Your streak is kept, and your next session picks up at today’s level. You can undo this until midnight."
          confirmLabel="Make it a rest day"
          onConfirm={() => saveRestDay(appState, dayToRest)}
          onDismiss={() => setDayToRest(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
