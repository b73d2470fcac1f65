import { index, integer, pgTable, primaryKey, text, timestamp, uuid } from 'drizzle-orm/pg-core';

/** A table that holds a user's records references `users.id` with `onDelete: 'cascade'`. */
export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** The identity that created the account: `email:<address>` or `apple:<subject>`. */
  authId: text().notNull().unique('users_auth_id_unique'),
  /** A verified address in lower case. Null when Apple shared none. */
  email: text().unique(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export const tokens = pgTable(
  'tokens',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted: the row then only tells its phone to erase its copy. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index('tokens_user_id_index').on(table.userId)],
);

/** An address has at most one code: a new request replaces the previous one. */
export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const rateLimitWindows = pgTable(
  'rate_limit_windows',
  {
    /** The HMAC of an email address, an IP address or a user id. */
    subjectHash: text().notNull(),
    limitName: text().notNull(),
    requestCount: integer().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.subjectHash, table.limitName] })],
);

export const appleIdentities = pgTable(
  'apple_identities',
  {
    subject: text().primaryKey(),
    /** Null from the deletion of the account until Apple has revoked `refreshToken`. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    refreshToken: text().notNull(),
  },
  (table) => [index('apple_identities_user_id_index').on(table.userId)],
);
