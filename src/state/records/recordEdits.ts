import { createTombstone, editRecord } from '../../engine/records/mergeRecords';
import { decodeRecord, encodeFields, getFormatVersion } from '../../engine/records/recordFormat';
import {
  GUEST_ORDINAL,
  type RecordFields,
  type RecordType,
  type RecordValue,
  type StoredRecord,
} from '../../schemas/records';
import type { UserData } from './createUserData';

export function isSameJson(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

function setUnsyncedRecord(userData: UserData, record: StoredRecord): void {
  const decoded = decodeRecord(record);
  if (decoded.status === 'invalid') {
    throw new Error(`${record.type} ${record.id} is invalid: ${decoded.message}`);
  }
  const value = decoded.status === 'valid' ? decoded.value : null;
  userData.setEntry({ record, value, isUnsynced: true });
}

function createRecord(userData: UserData, type: RecordType, id: string, fields: RecordFields) {
  const ordinal = userData.getTable(type).getNextOrdinal();
  return { type, id, formatVersion: getFormatVersion(type), ordinal, fields };
}

/** `getSkinProfile` counts a visitor's profile for as long as it exists. */
function deleteGuestProfiles(userData: UserData): void {
  for (const { id } of userData.getValues('skinProfile')) {
    const { ordinal } = userData.getTable('skinProfile').getEntry(id)?.record ?? {};
    if (ordinal === GUEST_ORDINAL) deleteRecord(userData, 'skinProfile', id);
  }
}

// A deleted record stays deleted and a record from a later release stays intact, so the next two
// functions ignore an edit of either.

/** Sets the stored fields in `patch`. If the record does not exist, it gets only those fields. */
export function patchRecord(userData: UserData, type: RecordType, id: string, patch: RecordFields) {
  const entry = userData.getTable(type).getEntry(id);
  if (entry?.value === null || Object.keys(patch).length === 0) return;
  const record = entry?.record ?? createRecord(userData, type, id, {});
  setUnsyncedRecord(userData, editRecord(record, patch));
}

/** Creates the record, or edits only the fields in which `value` differs from it. */
export function saveRecord(userData: UserData, type: RecordType, value: RecordValue): void {
  const fields = encodeFields(type, value);
  const entry = userData.getTable(type).getEntry(value.id);
  if (!entry && type === 'skinProfile') deleteGuestProfiles(userData);
  if (!entry) return setUnsyncedRecord(userData, createRecord(userData, type, value.id, fields));
  if (entry.value === null) return;

  const previousFields = encodeFields(type, entry.value);
  const changedFields = Object.keys({ ...previousFields, ...fields })
    .filter((name) => !isSameJson(previousFields[name], fields[name]))
    .map((name) => [name, fields[name]] as const);
  patchRecord(userData, type, value.id, Object.fromEntries(changedFields));
}

export function deleteRecord(userData: UserData, type: RecordType, id: string): void {
  const entry = userData.getTable(type).getEntry(id);
  if (entry?.record.fields) setUnsyncedRecord(userData, createTombstone(entry.record));
}
