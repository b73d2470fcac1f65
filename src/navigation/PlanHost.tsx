import { useEffect } from 'react';

import { useFormatter } from '../components/format/useFormatter';
import { createReminderRequest, PLAN_ALERT_PREFIX } from '../components/plan/planReminderText';
import { reconcileAlerts } from '../state/alerts/reconcileAlerts';
import { useAppState } from '../state/AppStateContext';
import { usePlanMaintenance } from '../state/plan/usePlanMaintenance';
import { usePlanReminders } from '../state/plan/usePlanReminders';

/** Keeps the active plan and its reminders current, whichever screen is open. */
export function PlanHost() {
  const appState = useAppState();
  const formatter = useFormatter();
  const reminders = usePlanReminders();
  usePlanMaintenance();

  // This runs after every render, so a return to the foreground retries whatever the system refused.
  useEffect(() => {
    const requests = reminders.map((reminder) => createReminderRequest(reminder, formatter));
    void reconcileAlerts(appState, PLAN_ALERT_PREFIX, requests);
  });

  return null;
}
