import { bigint, integer, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables';

/** One row a user. An upload locks it, so a user's sequence numbers commit in ascending order. */
export const syncAccounts = pgTable('sync_accounts', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  lastSequence: bigint({ mode: 'number' }).notNull().default(0),
  recordCount: integer().notNull().default(0),
  byteCount: integer().notNull().default(0),
});

export const syncRecords = pgTable(
  'sync_records',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    type: text().notNull(),
    id: text().notNull(),
    /** The position of the record's latest change among the user's changes. */
    sequence: bigint({ mode: 'number' }).notNull(),
    /** The record as JSON. `jsonb` would refuse U+0000 and unpaired surrogates in users' text. */
    content: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.id] }),
    uniqueIndex('sync_records_sequence_index').on(table.userId, table.sequence),
  ],
);
