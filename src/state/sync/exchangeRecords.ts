import { mergeRecords } from '../../engine/records/mergeRecords';
import type { StoredRecord } from '../../schemas/records';
import { MAX_PUSH_RECORD_COUNT } from '../../schemas/sync';
import type { ApiClient } from '../../services/api/createApiClient';
import { ignoreError } from '../createTaskQueue';
import type { UserData } from '../records/createUserData';
import { enforceConstraints } from '../records/enforceConstraints';
import { isSameJson } from '../records/recordEdits';
import { createEntry, formatLine, type RecordEntry } from '../records/recordPage';
import { quarantineLines } from '../records/unreadableRecords';
import { getSyncProgress, updateSyncProgress } from './syncProgress';

/** Keeps a request short enough for its timeout on a slow connection. */
const MAX_PUSH_CHARACTER_COUNT = 128 * 1024;

export interface SyncRun {
  api: ApiClient;
  userData: UserData;
  /** Records that the server refused in this run. They stay unsynced. */
  rejectedRecords: Set<StoredRecord>;
  /** Throws if the token has changed since the run started. Called after every `await`. */
  assertSameToken: () => void;
}

function getNextBatch({ userData, rejectedRecords }: SyncRun): RecordEntry[] {
  const batch: RecordEntry[] = [];
  let characterCount = 0;
  for (const entry of userData.getUnsyncedEntries()) {
    if (rejectedRecords.has(entry.record)) continue;
    characterCount += formatLine(entry).length;
    const isTooLong = batch.length > 0 && characterCount > MAX_PUSH_CHARACTER_COUNT;
    if (isTooLong || batch.length === MAX_PUSH_RECORD_COUNT) break;
    batch.push(entry);
  }
  return batch;
}

async function pushBatch(run: SyncRun, batch: RecordEntry[]): Promise<void> {
  const { api, userData, rejectedRecords } = run;
  const { rejections } = await api.pushRecords(batch.map(({ record }) => record));
  run.assertSameToken();

  const rejectedIndexes = new Set(rejections.map(({ index }) => index));
  batch.forEach((entry, index) => {
    const { record } = entry;
    const isUnedited = userData.getTable(record.type).getEntry(record.id) === entry;
    if (rejectedIndexes.has(index)) rejectedRecords.add(record);
    else if (isUnedited) userData.setEntry({ ...entry, isUnsynced: false });
  });
  // A full disk must not stop the upload, which is then the only durable copy.
  await userData.commitChanges().catch(ignoreError);
  run.assertSameToken();
}

function mergePulledRecords(userData: UserData, pulledRecords: StoredRecord[]): void {
  const unreadableLines: string[] = [];
  for (const pulledRecord of pulledRecords) {
    const localEntry = userData.getTable(pulledRecord.type).getEntry(pulledRecord.id);
    const record = localEntry ? mergeRecords(pulledRecord, localEntry.record) : pulledRecord;
    const isUnsynced = record !== pulledRecord;
    if (localEntry?.isUnsynced === isUnsynced && isSameJson(localEntry.record, record)) continue;
    const entry = createEntry(record, isUnsynced);
    if (entry) userData.setEntry(entry);
    else unreadableLines.push(formatLine({ record, isUnsynced }));
  }
  quarantineLines(userData, unreadableLines);
  enforceConstraints(
    userData,
    pulledRecords.map(({ type }) => type),
  );
}

/** Resolves to true if the server has another page. */
async function pullPage(run: SyncRun): Promise<boolean> {
  const { api, userData } = run;
  const { records, cursor, hasMore } = await api.pullRecords(getSyncProgress(userData).cursor);
  run.assertSameToken();
  if (records.length === 0) return false;

  mergePulledRecords(userData, records);
  // The cursor advances only after the page is on disk, so an interruption repeats the page.
  await userData.commitChanges();
  run.assertSameToken();
  updateSyncProgress(userData, { cursor });
  return hasMore;
}

/** Uploads and downloads until neither side has anything new. Safe to interrupt at any point. */
export async function exchangeRecords(run: SyncRun): Promise<void> {
  let hasMorePages = true;
  for (;;) {
    const batch = getNextBatch(run);
    if (batch.length > 0) {
      await pushBatch(run, batch);
      hasMorePages = true;
    } else if (hasMorePages) {
      hasMorePages = await pullPage(run);
    } else {
      return;
    }
  }
}
