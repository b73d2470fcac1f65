import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { ignoreError } from '../createTaskQueue';
import { updateSyncProgress } from '../sync/syncProgress';
import { getKeyPrefix, type UserData } from './createUserData';
import { parseLine } from './recordPage';
import { getUnreadableLines, quarantineLines } from './unreadableRecords';

/** Returns the lines of the page that are unreadable. */
function loadPage(userData: UserData, type: string, pageIndex: number, text: string): string[] {
  const unreadableLines: string[] = [];
  for (const line of text.split('\n').filter(Boolean)) {
    const entry = parseLine(line);
    if (entry?.record.type === type) userData.getTable(type).setEntry(entry, pageIndex);
    else unreadableLines.push(line);
  }
  if (unreadableLines.length > 0) userData.markPageChanged(type, pageIndex);
  return unreadableLines;
}

/** Restores the records that an earlier release set aside and this one can read. */
function restoreQuarantinedRecords(userData: UserData): void {
  for (const entry of getUnreadableLines(userData).map(parseLine)) {
    if (entry && !userData.getTable(entry.record.type).getEntry(entry.record.id)) {
      userData.setEntry(entry);
    }
  }
}

/** Fills an empty `userData` from `storage`. Rejects only if `storage` cannot be read. */
export async function loadUserData(userData: UserData, storage: KeyValueStorage): Promise<void> {
  const keyPrefix = getKeyPrefix(userData.userId);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const unreadableLines: string[] = [];

  for (const [key, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
    const [kind, name = '', pageIndex] = key.slice(keyPrefix.length).split('/');
    if (text === null) continue;
    if (kind === 'local') userData.localTexts.set(name, text);
    if (kind === 'records') {
      unreadableLines.push(...loadPage(userData, name, Number(pageIndex), text));
    }
  }

  restoreQuarantinedRecords(userData);
  if (unreadableLines.length === 0) return;
  quarantineLines(userData, unreadableLines);
  // The next sync downloads the account again, which restores the records that it holds.
  updateSyncProgress(userData, { cursor: 0 });
  void userData.commitChanges().catch(ignoreError);
}
