import { getCityName } from '../../../components/format/quantityFormat';
import { useFormatter } from '../../../components/format/useFormatter';
import { NoticeBanner } from '../../../components/ui/NoticeBanner';
import type { Plan, PlanDay } from '../../../schemas/plan';

interface PlanNoticeProps {
  plan: Plan;
  planDay: PlanDay;
  isAtDestination: boolean;
  nowMs: number;
}

/** Says how this session departs from today's plan day, if it does. */
export function PlanNotice({ plan, planDay, isAtDestination, nowMs }: PlanNoticeProps) {
  const { formatClockRange } = useFormatter();

  function getMessage(): string | null {
    const { status, windowStart, windowEnd, windowStartsAt, windowEndsAt } = planDay;
    if (!isAtDestination) {
      return `Your plan is for ${getCityName(plan.destination.label)}, so this session won’t count toward it.`;
    }
    if (status === 'rest') return 'Today is a rest day, so this session isn’t part of your plan.';
    if (status === 'done') return 'Today’s session is done. Your plan needs no more sun today.';
    if (!windowStart || !windowEnd || !windowStartsAt || !windowEndsAt) return null;
    const isInWindow = nowMs >= Date.parse(windowStartsAt) && nowMs <= Date.parse(windowEndsAt);
    return isInWindow
      ? null
      : `You’re outside today’s window, ${formatClockRange(windowStart, windowEnd)}. The session still counts.`;
  }

  const message = getMessage();
  return message && <NoticeBanner icon="calendar-outline" message={message} />;
}
