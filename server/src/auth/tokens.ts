import { randomBytes } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { DAY_MS } from '../../../src/engine/time';
import type { QueryExecutor } from '../database/connectDatabase';
import { hashRandomValue } from './hashing';
import { tokens } from './tables';

/** Counted from the last use. A summer app stays signed in from one summer to the next. */
export const TOKEN_LIFETIME_MS = 400 * DAY_MS;

/** The expiry moves at most this often, so most requests only read. */
const RENEWAL_INTERVAL_MS = DAY_MS;

export async function issueToken(
  database: QueryExecutor,
  userId: string,
  nowMs: number,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database.insert(tokens).values({
    tokenHash: hashRandomValue(token),
    userId,
    expiresAt: new Date(nowMs + TOKEN_LIFETIME_MS),
  });
  return token;
}

export type TokenCheck =
  { status: 'valid'; userId: string } | { status: 'invalid' } | { status: 'accountDeleted' };

/** Also renews a valid token. An unknown, revoked or expired token is "invalid". */
export async function authenticateToken(
  database: QueryExecutor,
  token: string,
  nowMs: number,
): Promise<TokenCheck> {
  const matchesToken = eq(tokens.tokenHash, hashRandomValue(token));
  const [row] = await database.select().from(tokens).where(matchesToken);
  if (!row || row.expiresAt.getTime() <= nowMs) return { status: 'invalid' };
  if (row.userId === null) return { status: 'accountDeleted' };

  const renewedExpiryMs = nowMs + TOKEN_LIFETIME_MS;
  if (renewedExpiryMs - row.expiresAt.getTime() >= RENEWAL_INTERVAL_MS) {
    await database
      .update(tokens)
      .set({ expiresAt: new Date(renewedExpiryMs) })
      .where(matchesToken);
  }
  return { status: 'valid', userId: row.userId };
}

export async function revokeToken(database: QueryExecutor, token: string): Promise<void> {
  await database.delete(tokens).where(eq(tokens.tokenHash, hashRandomValue(token)));
}
