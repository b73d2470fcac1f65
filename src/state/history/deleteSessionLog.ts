import type { AppState } from '../createAppState';

export function deleteSessionLog({ records }: AppState, sessionLogId: string): Promise<void> {
  return records.deleteRecords({ sessionLog: [sessionLogId] });
}
