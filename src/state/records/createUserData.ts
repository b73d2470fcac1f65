import type { z } from 'zod';

import { parseJson } from '../../schemas/parseJson';
import type { RecordType, RecordValue } from '../../schemas/records';
import type { WriteQueue } from '../storage/createWriteQueue';
import { createRecordTable, type RecordTable } from './createRecordTable';
import type { RecordEntry } from './recordPage';

export type UserData = ReturnType<typeof createUserData>;

/** A null `userId` is the signed-out visitor. */
export function getKeyPrefix(userId: string | null): string {
  return userId === null ? 'guest/' : `user/${userId}/`;
}

function getPhotoId(value: RecordValue | null | undefined): string | null {
  return value && 'photoId' in value ? value.photoId : null;
}

/** One user's records and local values. Changes apply in memory; `commitChanges` stores them. */
export function createUserData(
  userId: string | null,
  writeQueue: WriteQueue,
  onChange: () => void,
) {
  const keyPrefix = getKeyPrefix(userId);
  const tables = new Map<string, RecordTable>();
  /** By type, the function that fills a table from storage when it is first read. */
  const pendingLoaders = new Map<string, () => void>();
  const localTexts = new Map<string, string>();
  const changedPages = new Map<string, () => string>();

  function getTable(type: string): RecordTable {
    const table = tables.get(type) ?? createRecordTable();
    tables.set(type, table);
    const loadTable = pendingLoaders.get(type);
    pendingLoaders.delete(type);
    loadTable?.();
    return table;
  }

  function loadAllTables(): RecordTable[] {
    for (const type of [...pendingLoaders.keys()]) getTable(type);
    return [...tables.values()];
  }

  function markPageChanged(type: string, pageIndex: number) {
    const key = `${keyPrefix}records/${type}/${pageIndex}`;
    changedPages.set(key, () => getTable(type).formatPage(pageIndex));
  }

  function setLocalValue(name: string, value: unknown) {
    const text = value === null ? null : JSON.stringify(value);
    if (text === null) localTexts.delete(name);
    else localTexts.set(name, text);
    writeQueue.queueValue(`${keyPrefix}local/${name}`, text);
  }

  return {
    userId,
    /** The JSON of each local value, by name. */
    localTexts,
    pendingLoaders,
    getTable,
    markPageChanged,
    setLocalValue,

    getLocalValue: <Value>(name: string, schema: z.ZodType<Value>) =>
      parseJson(localTexts.get(name), schema) ?? null,
    getValues: <Type extends RecordType>(type: Type) =>
      getTable(type).getValues() as RecordValue<Type>[],
    getUnsyncedEntries: () =>
      loadAllTables().flatMap((table) => [...table.unsyncedEntries.values()]),
    getUnsyncedCount: () =>
      loadAllTables().reduce((count, table) => count + table.unsyncedEntries.size, 0),

    /** Also deletes a photo that the record no longer refers to, whichever phone made the change. */
    setEntry(entry: RecordEntry) {
      const { type, id, fields } = entry.record;
      const table = getTable(type);
      const previousPhotoId = getPhotoId(table.getEntry(id)?.value);
      const isUnsupported = fields !== null && entry.value === null;
      if (userId && previousPhotoId && !isUnsupported) {
        const isReleased = previousPhotoId !== getPhotoId(entry.value);
        if (isReleased) writeQueue.queuePhotoDeletion(userId, previousPhotoId);
      }
      markPageChanged(type, table.setEntry(entry));
    },

    /** Notifies subscribers at once, and resolves when the changes are on disk. */
    commitChanges(): Promise<void> {
      for (const [key, formatPage] of changedPages) writeQueue.queueValue(key, formatPage());
      changedPages.clear();
      onChange();
      return writeQueue.flushWrites();
    },

    /** Removes every record and local value from memory and queues their removal from disk. */
    clearData() {
      loadAllTables();
      for (const [type, table] of tables) {
        for (const pageIndex of table.getPageIndexes()) markPageChanged(type, pageIndex);
      }
      tables.clear();
      for (const name of [...localTexts.keys()]) setLocalValue(name, null);
    },
  };
}
