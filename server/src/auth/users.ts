import { desc, eq, or } from 'drizzle-orm';

import type { SignInResponse, User } from '../../../src/schemas/auth';
import type { QueryExecutor } from '../database/connectDatabase';
import { users } from './tables';
import { issueToken } from './tokens';

type UserRow = typeof users.$inferSelect;

export interface VerifiedIdentity {
  authId: string;
  email: string | null;
}

function toUser({ id, email, createdAt }: UserRow): User {
  return { id, email, createdAt: createdAt.toISOString() };
}

export async function findUser(database: QueryExecutor, userId: string): Promise<User | null> {
  const [row] = await database.select().from(users).where(eq(users.id, userId));
  return row ? toUser(row) : null;
}

/** Identities with the same verified address share one account. */
export async function findOrCreateUser(
  database: QueryExecutor,
  { authId, email }: VerifiedIdentity,
  nowMs: number,
): Promise<User> {
  await database
    .insert(users)
    .values({ authId, email, createdAt: new Date(nowMs) })
    .onConflictDoNothing();

  const matchesAuthId = eq(users.authId, authId);
  const [row] = await database
    .select()
    .from(users)
    .where(or(matchesAuthId, email === null ? undefined : eq(users.email, email)))
    .orderBy(desc(matchesAuthId));
  if (!row) throw new Error('The user row was deleted during sign-in');
  return toUser(row);
}

/** The caller has verified that the client controls `email`. */
export async function signInWithEmail(
  database: QueryExecutor,
  email: string,
  nowMs: number,
): Promise<SignInResponse> {
  const user = await findOrCreateUser(database, { authId: `email:${email}`, email }, nowMs);
  return { token: await issueToken(database, user.id, nowMs), user };
}
