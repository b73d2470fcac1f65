import { mergeRecords } from '../../engine/records/mergeRecords';
import { GUEST_ORDINAL } from '../../schemas/records';
import type { UserData } from './createUserData';
import { createEntry } from './recordPage';

/**
 * Moves the visitor's records into an account. They enter without revisions, so the account's own
 * settings win, also when this phone has not downloaded them yet.
 * The account has them in memory when this returns; the visitor keeps them until they are on disk.
 */
export async function moveGuestData(guestData: UserData, accountData: UserData): Promise<void> {
  const latestProfile = guestData.getValues('skinProfile').at(-1);

  for (const { record, value } of guestData.getUnsyncedEntries()) {
    if (value === null || (record.type === 'skinProfile' && value !== latestProfile)) continue;
    const guestRecord = { ...record, ordinal: GUEST_ORDINAL, revisions: undefined };
    const accountRecord = accountData.getTable(record.type).getEntry(record.id)?.record;
    const mergedRecord = accountRecord ? mergeRecords(accountRecord, guestRecord) : guestRecord;
    const entry = mergedRecord === accountRecord ? null : createEntry(mergedRecord, true);
    if (entry) accountData.setEntry(entry);
  }

  await accountData.commitChanges();
  guestData.clearData();
  await guestData.commitChanges();
}
