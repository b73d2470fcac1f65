import type { AppState } from '../createAppState';

/** Deletes the check-in and its photo. Its skin report stays, and with it the plan's adjustments. */
export function deleteCheckIn({ records }: AppState, checkInId: string): Promise<void> {
  return records.deleteRecords({ checkIn: [checkInId] });
}
