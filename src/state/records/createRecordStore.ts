import type { z } from 'zod';

import { encodeFields } from '../../engine/records/recordFormat';
import { RECORD_TYPES, type RecordType, type RecordValue } from '../../schemas/records';
import { ignoreError } from '../createTaskQueue';
import { createLocalValue } from './createLocalValue';
import type { UserData } from './createUserData';
import type { UserDataStore } from './createUserDataStore';
import { enforceConstraints } from './enforceConstraints';
import type { LocalValueMigrations } from './localValueFormat';
import { deleteRecord, patchRecord, saveRecord } from './recordEdits';
import { getUnreadableCount, getUnreadableLines, resetUnreadableCount } from './unreadableRecords';

export type RecordBatch = { [Type in RecordType]?: readonly RecordValue<Type>[] };
export type RecordIdBatch = { [Type in RecordType]?: readonly string[] };

export type RecordStore = ReturnType<typeof createRecordStore>;

/**
 * The current user's records. An edit is visible at once, and its promise resolves when it is on
 * disk. If the write fails the promise rejects, the edit stays in memory and the write is retried.
 */
export function createRecordStore(userDataStore: UserDataStore) {
  const { getCurrentData } = userDataStore;

  async function applyEdits(types: string[], makeEdits: (userData: UserData) => void) {
    const userData = getCurrentData();
    makeEdits(userData);
    enforceConstraints(userData, types);
    await userData.commitChanges();
  }

  return {
    /** Reports every change to the current user's data, and a change of user. */
    subscribe: userDataStore.subscribe,

    /** Oldest first. The array is replaced only when a record of `type` changes; do not mutate it. */
    getRecords: <Type extends RecordType>(type: Type) => getCurrentData().getValues(type),

    /** The creation rank of a record. Records that two phones create concurrently can share one. */
    getOrdinal: (type: RecordType, id: string) =>
      getCurrentData().getTable(type).getEntry(id)?.record.ordinal,

    /** Creates or replaces records. Deletion is final: a deleted id is ignored, so never reuse one. */
    saveRecords: (batch: RecordBatch) =>
      applyEdits(Object.keys(batch), (userData) => {
        const edits = RECORD_TYPES.flatMap((type) =>
          (batch[type] ?? []).map((value) => ({ type, value })),
        );
        // Encoding validates, so an invalid record rejects the batch before any of it applies.
        for (const { type, value } of edits) encodeFields(type, value);
        for (const { type, value } of edits) saveRecord(userData, type, value);
      }),

    /** Sets only the fields in `patch`, so a concurrent edit of another field survives. */
    updateRecord: <Type extends RecordType>(
      type: Type,
      id: string,
      patch: Partial<Omit<RecordValue<Type>, 'id'>>,
    ) => applyEdits([type], (userData) => patchRecord(userData, type, id, patch)),

    /** Also deletes the records' photos, and a plan's check-ins, forecast and rest days. */
    deleteRecords: (batch: RecordIdBatch) =>
      applyEdits(Object.keys(batch), (userData) => {
        for (const type of RECORD_TYPES) {
          for (const id of batch[type] ?? []) deleteRecord(userData, type, id);
        }
      }),

    createLocalValue: <Value>(
      name: string,
      schema: z.ZodType<Value>,
      migrations?: LocalValueMigrations,
    ) => createLocalValue(userDataStore, name, schema, migrations),

    getUnreadableCount: () => getUnreadableCount(getCurrentData()),
    getUnreadableLines: () => getUnreadableLines(getCurrentData()),
    dismissUnreadableRecords: () => void applyEdits([], resetUnreadableCount).catch(ignoreError),
  };
}
