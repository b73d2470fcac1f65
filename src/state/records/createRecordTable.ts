import type { RecordValue } from '../../schemas/records';
import { formatLine, PAGE_RECORD_COUNT, type RecordEntry } from './recordPage';

export type RecordTable = ReturnType<typeof createRecordTable>;

function compareEntries({ record: left }: RecordEntry, { record: right }: RecordEntry): number {
  return left.ordinal - right.ordinal || (left.id < right.id ? -1 : 1);
}

/** One user's records of one type, in memory, with the storage page of each. */
export function createRecordTable() {
  const pages = new Map<number, Map<string, RecordEntry>>();
  const pageIndexes = new Map<string, number>();
  const unsyncedEntries = new Map<string, RecordEntry>();
  let lastPageIndex = 0;
  let maxOrdinal = 0;
  let sortedValues: RecordValue[] | null = null;

  function getEntry(id: string): RecordEntry | undefined {
    return pages.get(pageIndexes.get(id) ?? -1)?.get(id);
  }

  function getFreePageIndex(): number {
    const isFull = (pages.get(lastPageIndex)?.size ?? 0) >= PAGE_RECORD_COUNT;
    return isFull ? lastPageIndex + 1 : lastPageIndex;
  }

  return {
    getEntry,
    unsyncedEntries: unsyncedEntries as ReadonlyMap<string, RecordEntry>,
    getNextOrdinal: () => maxOrdinal + 1,
    getPageIndexes: () => [...pages.keys()],

    /** In creation order, which is the same on every phone. Cached until a value changes. */
    getValues(): RecordValue[] {
      sortedValues ??= [...pages.values()]
        .flatMap((page) => [...page.values()])
        .sort(compareEntries)
        .map(({ value }) => value)
        .filter((value) => value !== null);
      return sortedValues;
    },

    /** Returns the index of the entry's page. `storedPageIndex` is the page it was loaded from. */
    setEntry(entry: RecordEntry, storedPageIndex?: number): number {
      const { id, ordinal } = entry.record;
      if (entry.value !== (getEntry(id)?.value ?? null)) sortedValues = null;
      const pageIndex = pageIndexes.get(id) ?? storedPageIndex ?? getFreePageIndex();
      pages.set(pageIndex, (pages.get(pageIndex) ?? new Map<string, RecordEntry>()).set(id, entry));
      pageIndexes.set(id, pageIndex);
      if (entry.isUnsynced) unsyncedEntries.set(id, entry);
      else unsyncedEntries.delete(id);
      lastPageIndex = Math.max(lastPageIndex, pageIndex);
      maxOrdinal = Math.max(maxOrdinal, ordinal);
      return pageIndex;
    },

    formatPage: (pageIndex: number) =>
      [...(pages.get(pageIndex)?.values() ?? [])].map(formatLine).join('\n'),
  };
}
