import { z } from 'zod';

import { badgeUnlockSchema } from '../../schemas/badge';
import type { Unsubscribe } from '../../services/types';
import { combineUnsubscribes } from '../addResumeListener';
import type { AppState } from '../createAppState';
import { ignoreError } from '../createTaskQueue';
import { getLocalUtcOffset } from '../location/getLocalUtcOffset';
import { getPassport } from './getPassport';

/** Stores badges as they are earned. A failed write is retried and reported by the write queue. */
export function createBadgeRecorder(appState: AppState) {
  const { records, services, sync } = appState;
  /** The unlocks that are still to be announced on this phone. */
  const unseenUnlocks = records.createLocalValue('unseenBadges', z.array(badgeUnlockSchema));

  function storeNewUnlocks({ shouldAnnounce }: { shouldAnnounce: boolean }) {
    const nowMs = services.clock.getTime();
    const { newUnlocks } = getPassport(records, nowMs, getLocalUtcOffset(appState, nowMs));
    if (newUnlocks.length === 0) return;
    records.saveRecords({ badgeUnlock: newUnlocks }).catch(ignoreError);
    if (!shouldAnnounce) return;
    unseenUnlocks.setValue([...(unseenUnlocks.getValue() ?? []), ...newUnlocks]).catch(ignoreError);
  }

  /**
   * Checks after each edit and each sync, which runs at launch and on return to the foreground.
   * Nothing is checked during a sync, because a later page can hold another phone's unlock.
   */
  function start(): Unsubscribe {
    if (records.getRecords('badgeUnlock').length === 0) storeNewUnlocks({ shouldAnnounce: false });
    let isFirstSync = false;
    return combineUnsubscribes([
      records.subscribe(() => {
        if (!sync.store.getState().isSyncing) storeNewUnlocks({ shouldAnnounce: true });
      }),
      sync.store.subscribe(({ isSyncing, lastSyncedAt }, { isSyncing: wasSyncing }) => {
        if (isSyncing === wasSyncing) return;
        if (isSyncing) isFirstSync = lastSyncedAt === null;
        else storeNewUnlocks({ shouldAnnounce: !isFirstSync });
      }),
    ]);
  }

  return {
    unseenUnlocks,
    markUnlocksSeen: () => void unseenUnlocks.setValue(null).catch(ignoreError),
    start,
  };
}
