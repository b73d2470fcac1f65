import { type PlanReminder, SUNSCREEN_LEAD_MINUTES } from '../../engine/plan/planReminders';
import type { NotificationRequest } from '../../services/notifier/Notifier';
import type { Formatter } from '../format/createFormatter';
import { formatPlanWindow } from './planDayText';

export const PLAN_ALERT_PREFIX = 'plan:';

// No text names minutes: a missed day lowers them while the app is closed.
function getContent({ kind, planDay }: PlanReminder, formatter: Formatter) {
  const windowText = formatPlanWindow(planDay, formatter);
  switch (kind) {
    case 'checkIn':
      return {
        title: 'Morning check-in',
        body: `Day ${planDay.dayIndex + 1}: take a quick photo so your plan can follow your skin.`,
        route: '/check-in',
      };
    case 'sunscreen':
      return {
        title: 'Put sunscreen on',
        body: `Your window, ${windowText}, opens in ${SUNSCREEN_LEAD_MINUTES} minutes. Use SPF ${planDay.spf}.`,
        route: '/session',
      };
    case 'windowOpen':
      return {
        title: 'Your window is open',
        body: `Today’s gentler sun is ${windowText}. Start when you’re ready.`,
        route: '/session',
      };
  }
}

export function createReminderRequest(
  reminder: PlanReminder,
  formatter: Formatter,
): NotificationRequest {
  return {
    ...getContent(reminder, formatter),
    id: `${PLAN_ALERT_PREFIX}${reminder.planDay.id}:${reminder.kind}`,
    triggerTime: reminder.triggerTime,
    category: 'reminder',
  };
}
