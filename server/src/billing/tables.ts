import { boolean, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables';

export const entitlements = pgTable('entitlements', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  productId: text({ enum: ['weekly', 'yearly'] }).notNull(),
  isTrial: boolean().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});
