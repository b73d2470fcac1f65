import { useMemo } from 'react';

import { calculateDailyDose, type DailyDose } from '../../engine/dose/dailyDose';
import type { Fitzpatrick } from '../../schemas/skin';
import { useDoseRecords } from './useDoseRecords';

export function useDailyDose(date: string, fitzpatrick: Fitzpatrick): DailyDose {
  const doseRecords = useDoseRecords();
  return useMemo(
    () => calculateDailyDose({ ...doseRecords, date, fitzpatrick }),
    [doseRecords, date, fitzpatrick],
  );
}
