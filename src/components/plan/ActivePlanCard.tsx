import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { MINUTE_MS } from '../../engine/time';
import type { PlanSnapshot } from '../../state/plan/getPlanSnapshot';
import { useIsCheckInDue } from '../../state/plan/useIsCheckInDue';
import { useRunningSession } from '../../state/plan/useRunningSession';
import { useCurrentTime } from '../../state/useCurrentTime';
import { useOpenPaidRoute } from '../access/useOpenPaidRoute';
import type { Formatter } from '../format/createFormatter';
import { formatRelativeDate } from '../format/dateFormat';
import { getCityName } from '../format/quantityFormat';
import { useFormatter } from '../format/useFormatter';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { FlexColumn, FlexRow } from '../ui/Flex';
import { StatusChip } from '../ui/StatusChip';
import { SurfaceCard } from '../ui/SurfaceCard';
import { getDayHeadline } from './dayCardText';
import { DayReasons } from './DayReasons';
import { DAY_STATUS_APPEARANCES } from './dayStatus';
import { formatPlanWindow } from './planDayText';
import { describePlanStage, formatPlanPeriod, getWindowTiming } from './planText';
import { SessionFigures } from './SessionFigures';
import { SessionTimerNote } from './SessionTimerNote';
import { useDestinationTimeNote } from './useDestinationTimeNote';

function getHeadline({ plan, today }: PlanSnapshot, formatter: Formatter): string {
  if (!today) return `${getCityName(plan.destination.label)}, ${formatPlanPeriod(plan)}`;
  return today.status === 'done' ? 'That’s your sun for today' : getDayHeadline(today, formatter);
}

function describeNextSession({ planDays, todayDate }: PlanSnapshot, formatter: Formatter): string {
  const nextDay = planDays.find(({ date, status }) => date > todayDate && status === 'pending');
  if (!nextDay) return 'No more sessions are planned.';
  return `Next session: ${formatRelativeDate(nextDay.date, todayDate)}, ${formatPlanWindow(nextDay, formatter)}.`;
}

/** Today in the active plan, in brief, with the way into its session and check-in. */
export function ActivePlanCard({ snapshot }: { snapshot: PlanSnapshot }) {
  const { plan, today } = snapshot;
  const router = useRouter();
  const openPaidRoute = useOpenPaidRoute();
  const formatter = useFormatter();
  const nowMs = useCurrentTime(MINUTE_MS);
  const timeNote = useDestinationTimeNote(plan.destination);
  const isCheckInDue = useIsCheckInDue(snapshot);
  const isSessionRunning = useRunningSession() !== null;
  const isPending = today?.status === 'pending';
  const note = [!isPending && describeNextSession(snapshot, formatter), timeNote]
    .filter(Boolean)
    .join(' ');
  const buttonProps = { isCompact: true, variant: 'secondary', style: styles.button } as const;

  return (
    <SurfaceCard isHighlighted={isPending}>
      <FlexRow wrap justify="space-between" gap="tiny">
        <AppText variant="overline" color="action">
          {describePlanStage(snapshot)}
        </AppText>
        {today && (
          <StatusChip
            {...(isPending ? getWindowTiming(today, nowMs) : DAY_STATUS_APPEARANCES[today.status])}
          />
        )}
      </FlexRow>
      <FlexColumn gap="none">
        <AppText role="heading" variant={isPending ? 'title' : 'heading'}>
          {getHeadline(snapshot, formatter)}
        </AppText>
        {note !== '' && (
          <AppText variant="caption" color="secondaryText">
            {note}
          </AppText>
        )}
      </FlexColumn>
      {isPending && <SessionFigures day={today} />}
      {today && <SessionTimerNote day={today} />}
      {today && today.status !== 'done' && <DayReasons day={today} />}
      <FlexRow wrap gap="small">
        {isCheckInDue && (
          <ActionButton
            {...buttonProps}
            icon="camera-outline"
            label="Check in"
            onPress={() => openPaidRoute('/check-in')}
          />
        )}
        {isPending ? (
          <ActionButton
            {...buttonProps}
            variant="primary"
            icon="play"
            label={isSessionRunning ? 'Back to session' : 'Today’s session'}
            onPress={() => openPaidRoute('/session')}
          />
        ) : (
          <ActionButton
            {...buttonProps}
            label="See my plan"
            onPress={() => router.navigate('/plan')}
          />
        )}
      </FlexRow>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
