import { observeClock } from '../../engine/session/sessionClock';
import { createSessionLog } from '../../engine/session/sessionLog';
import { type StoredSession, storedSessionSchema } from '../../schemas/activeSession';
import type { SessionLog } from '../../schemas/session';
import { ignoreError } from '../createTaskQueue';
import type { RecordStore } from '../records/createRecordStore';

/**
 * The current user's latest session. The clock is observed in memory each second, and reaches the
 * disk with the next write. A failed write is retried and reported by the write queue.
 */
export function createSessionStorage(records: RecordStore) {
  const localValue = records.createLocalValue('session', storedSessionSchema);
  let writtenValue = localValue.getValue();
  let value = writtenValue;
  let isWriting = false;

  function saveValue(nextValue: StoredSession, log: SessionLog | null = null) {
    isWriting = true;
    try {
      if (log) records.saveRecords({ sessionLog: [log] }).catch(ignoreError);
      localValue.setValue(nextValue).catch(ignoreError);
      value = writtenValue = localValue.getValue();
    } finally {
      isWriting = false;
    }
  }

  return {
    getValue: () => value,
    saveValue,

    /** Records that the clock read `nowMs`, and saves the log if the session has ended by then. */
    observeTime(nowMs: number) {
      if (!value) return;
      const session = observeClock(value.session, nowMs);
      const hasClockMovedBack = session.clockOffsetMs !== value.session.clockOffsetMs;
      const log = value.isLogSaved ? null : createSessionLog(session, nowMs);
      value = { ...value, session, isLogSaved: value.isLogSaved || log !== null };
      if (log || hasClockMovedBack) saveValue(value, log);
    },

    /** Reports other code's changes to the user's data. A change of user replaces the session. */
    subscribe(listener: (isSessionReplaced: boolean) => void) {
      function reportChange() {
        if (isWriting) return;
        const isSessionReplaced = localValue.getValue() !== writtenValue;
        if (isSessionReplaced) value = writtenValue = localValue.getValue();
        listener(isSessionReplaced);
      }
      reportChange();
      return records.subscribe(reportChange);
    },
  };
}
