import { useMemo } from 'react';

import type { DoseRecords } from '../../engine/dose/dailyDose';
import { useRecords } from '../records/useRecords';

export function useDoseRecords(): DoseRecords {
  const sessionLogs = useRecords('sessionLog');
  const exposureLogs = useRecords('exposureLog');
  const skinReports = useRecords('skinReport');
  return useMemo(
    () => ({ sessionLogs, exposureLogs, skinReports }),
    [sessionLogs, exposureLogs, skinReports],
  );
}
