import type { AppState } from '../createAppState';

export function deleteExposureLog({ records }: AppState, exposureLogId: string): Promise<void> {
  return records.deleteRecords({ exposureLog: [exposureLogId] });
}
