import type { PlanDay } from '../../schemas/plan';
import { AppText } from '../ui/AppText';
import { needsDoseLimitWarning, SESSION_TIMER_NOTE } from './planDayText';

/** Follows today's figures while its session is pending, unless they have the stronger warning. */
export function SessionTimerNote({ day }: { day: PlanDay }) {
  if (day.status !== 'pending' || needsDoseLimitWarning(day)) return null;
  return (
    <AppText variant="caption" color="secondaryText">
      {SESSION_TIMER_NOTE}
    </AppText>
  );
}
