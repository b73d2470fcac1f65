import { useState } from 'react';

import { getRednessByDate } from '../../engine/checkIn/skinReports';
import { comparePlanDays } from '../../engine/plan/comparePlanDays';
import type { PlanDay } from '../../schemas/plan';
import { useAppState } from '../AppStateContext';
import { useActivePlan } from '../plan/useActivePlan';
import { useRecords } from '../records/useRecords';
import { reportRedness } from './reportRedness';

/** Saves the user's own account of the redness on `date`, and tracks the plan from then on. */
export function useRednessAnswer(date: string) {
  const appState = useAppState();
  const planDays = useActivePlan()?.planDays ?? [];
  const skinReports = useRecords('skinReport');
  const [daysBefore, setDaysBefore] = useState<PlanDay[] | null>(null);
  return {
    /** The highest of every report on `date`. */
    redness: getRednessByDate(skinReports).get(date) ?? 0,
    /** Null before the first answer. */
    changes: daysBefore && comparePlanDays(daysBefore, planDays),
    saveAnswer(redness: number) {
      setDaysBefore(daysBefore ?? planDays);
      if (redness > 0) reportRedness(appState, date, redness);
    },
  };
}
