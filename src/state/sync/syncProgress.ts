import { z } from 'zod';

import { instantSchema } from '../../schemas/common';
import type { UserData } from '../records/createUserData';

const PROGRESS_NAME = 'syncProgress';
const progressSchema = z.object({ cursor: z.int().min(0), lastSyncedAt: instantSchema.nullable() });

type SyncProgress = z.infer<typeof progressSchema>;

export function getSyncProgress(userData: UserData): SyncProgress {
  return userData.getLocalValue(PROGRESS_NAME, progressSchema) ?? { cursor: 0, lastSyncedAt: null };
}

export function updateSyncProgress(userData: UserData, patch: Partial<SyncProgress>): void {
  userData.setLocalValue(PROGRESS_NAME, { ...getSyncProgress(userData), ...patch });
}
