import type { RecordFields, StoredRecord } from '../../schemas/records';
import { migrateRecord, type RecordMigrations } from './recordFormat';

/** A field that was never set ranks below one that was set at creation. */
function getRevision({ fields, revisions }: StoredRecord, name: string): number {
  return revisions?.[name] ?? (fields?.[name] === undefined ? -1 : 0);
}

/** Sets the fields in `patch` and raises their revisions. An undefined value removes its field. */
export function editRecord(storedRecord: StoredRecord, patch: RecordFields): StoredRecord {
  const record = migrateRecord(storedRecord);
  const revisions = { ...record.revisions };
  for (const name of Object.keys(patch)) revisions[name] = (revisions[name] ?? 0) + 1;
  return { ...record, fields: { ...record.fields, ...patch }, revisions };
}

export function createTombstone({ revisions, ...record }: StoredRecord): StoredRecord {
  return { ...record, fields: null };
}

/**
 * Merges two copies of one record. A tombstone is final. Otherwise each field takes the value with
 * the higher revision, and a tie goes to the account, so the edit that reached the server first wins.
 * Returns `accountCopy` itself if `phoneCopy` adds nothing.
 */
export function mergeRecords(
  accountCopy: StoredRecord,
  phoneCopy: StoredRecord,
  migrations?: RecordMigrations,
): StoredRecord {
  if (accountCopy.fields === null) return accountCopy;
  if (phoneCopy.fields === null) return createTombstone(accountCopy);

  const base = migrateRecord(accountCopy, migrations);
  const incoming = migrateRecord(phoneCopy, migrations);
  // Fields of a format that this release cannot read are not comparable, so that copy stays whole.
  if (base.formatVersion > incoming.formatVersion) return accountCopy;
  if (base.formatVersion < incoming.formatVersion) return phoneCopy;

  const newerNames = Object.keys({ ...incoming.fields, ...incoming.revisions }).filter(
    (name) => getRevision(incoming, name) > getRevision(base, name),
  );
  if (newerNames.length === 0) return accountCopy;

  const fields = { ...base.fields };
  const revisions = { ...base.revisions };
  for (const name of newerNames) {
    fields[name] = incoming.fields?.[name];
    revisions[name] = getRevision(incoming, name);
  }
  return { ...base, fields, revisions };
}
