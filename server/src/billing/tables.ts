import { bigint, boolean, index, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

import type { ProductId, Receipt } from '../../../src/schemas/billing';
import { users } from '../auth/tables';

/** The latest `VerifiedPurchase` of each subscription, and the one account that it belongs to. */
export const purchases = pgTable(
  'purchases',
  {
    id: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    revision: bigint({ mode: 'number' }).notNull(),
    productId: text().$type<ProductId>().notNull(),
    isTrial: boolean().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    replacedPurchaseId: text(),
    /** Kept to ask the store again. */
    receipt: jsonb().$type<Receipt>().notNull(),
    /** When the store was last asked, whether or not it answered. */
    checkedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    index('purchases_user_id_index').on(table.userId),
    index('purchases_replaced_purchase_id_index').on(table.replacedPurchaseId),
  ],
);

export type PurchaseRow = typeof purchases.$inferSelect;
