import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';
import { updateSyncProgress } from '../sync/syncProgress';
import { getKeyPrefix, type UserData } from './createUserData';
import { parseLine } from './recordPage';
import { commitAfterRender, getUnreadableLines, quarantineLines } from './unreadableRecords';

interface StoredPage {
  pageIndex: number;
  text: string;
}

/** Returns the lines of the page that are unreadable. */
function loadPage(userData: UserData, type: string, { pageIndex, text }: StoredPage): string[] {
  const unreadableLines: string[] = [];
  const table = userData.getTable(type);
  for (const line of text.split('\n').filter(Boolean)) {
    const entry = parseLine(line);
    if (entry?.record.type === type) table.setEntry(entry, pageIndex);
    else unreadableLines.push(line);
  }
  if (unreadableLines.length > 0) userData.markPageChanged(type, pageIndex);
  return unreadableLines;
}

function loadTable(userData: UserData, type: string, pages: StoredPage[]): void {
  const unreadableLines = pages.flatMap((page) => loadPage(userData, type, page));
  if (unreadableLines.length === 0) return;
  quarantineLines(userData, unreadableLines);
  // The next sync downloads the account again, which restores the records that it holds.
  updateSyncProgress(userData, { cursor: 0 });
  void commitAfterRender(userData);
}

/** Restores the records that an earlier release set aside and this one can read. */
function restoreQuarantinedRecords(userData: UserData): void {
  for (const entry of getUnreadableLines(userData).map(parseLine)) {
    if (entry && !userData.getTable(entry.record.type).getEntry(entry.record.id)) {
      userData.setEntry(entry);
    }
  }
}

/**
 * Fills an empty `userData` from `storage`. Rejects only if `storage` cannot be read. The records of
 * a type are parsed when they are first read, so a long history does not delay the first frame.
 */
export async function loadUserData(userData: UserData, storage: KeyValueStorage): Promise<void> {
  const keyPrefix = getKeyPrefix(userData.userId);
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
  const pagesByType = new Map<string, StoredPage[]>();

  for (const [key, text] of keys.length > 0 ? await storage.multiGet(keys) : []) {
    const [kind, name = '', pageIndex] = key.slice(keyPrefix.length).split('/');
    if (text === null) continue;
    if (kind === 'local') userData.localTexts.set(name, text);
    if (kind === 'records') {
      const page = { pageIndex: Number(pageIndex), text };
      pagesByType.set(name, [...(pagesByType.get(name) ?? []), page]);
    }
  }

  for (const [type, pages] of pagesByType) {
    userData.pendingLoaders.set(type, () => loadTable(userData, type, pages));
  }
  restoreQuarantinedRecords(userData);
}
