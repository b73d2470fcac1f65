import { z } from 'zod';

import { ignoreError } from '../createTaskQueue';
import type { UserData } from './createUserData';

const LINES_NAME = 'unreadableLines';
const COUNT_NAME = 'unreadableCount';
const linesSchema = z.array(z.string());
const countSchema = z.int();

export function getUnreadableLines(userData: UserData): string[] {
  return userData.getLocalValue(LINES_NAME, linesSchema) ?? [];
}

/** The number of records set aside that the user has not dismissed. */
export function getUnreadableCount(userData: UserData): number {
  return userData.getLocalValue(COUNT_NAME, countSchema) ?? 0;
}

export function resetUnreadableCount(userData: UserData): void {
  userData.setLocalValue(COUNT_NAME, null);
}

/** Keeps the text of unreadable records, for the data export and for a release that can read it. */
export function quarantineLines(userData: UserData, lines: string[]): void {
  if (lines.length === 0) return;
  const knownLines = getUnreadableLines(userData);
  const allLines = [...new Set([...knownLines, ...lines])];
  const addedCount = allLines.length - knownLines.length;
  userData.setLocalValue(LINES_NAME, allLines);
  userData.setLocalValue(COUNT_NAME, getUnreadableCount(userData) + addedCount);
}

/** Waits for a microtask, because stored text is parsed during a render, which must not notify. */
export async function commitAfterRender(userData: UserData): Promise<void> {
  await Promise.resolve();
  await userData.commitChanges().catch(ignoreError);
}
