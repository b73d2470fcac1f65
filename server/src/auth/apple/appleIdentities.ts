import { and, eq, isNull } from 'drizzle-orm';

import type { SignInResponse } from '../../../../src/schemas/auth';
import type { QueryExecutor } from '../../database/connectDatabase';
import { appleIdentities } from '../tables';
import { issueToken } from '../tokens';
import { findOrCreateUser, findUser } from '../users';
import type { AppleAuthenticator, AppleIdentity } from './AppleAuthenticator';

export function signInWithApple(
  database: QueryExecutor,
  { subject, email, refreshToken }: AppleIdentity,
  nowMs: number,
): Promise<SignInResponse> {
  return database.transaction(async (transaction) => {
    const [identity] = await transaction
      .select()
      .from(appleIdentities)
      .where(eq(appleIdentities.subject, subject));
    const linkedUser = identity?.userId ? await findUser(transaction, identity.userId) : null;
    const user =
      linkedUser ??
      (await findOrCreateUser(transaction, { authId: `apple:${subject}`, email }, nowMs));

    const row = { subject, userId: user.id, refreshToken };
    await transaction
      .insert(appleIdentities)
      .values(row)
      .onConflictDoUpdate({ target: appleIdentities.subject, set: row });
    return { token: await issueToken(transaction, user.id, nowMs), user };
  });
}

/** Revokes and deletes the Apple tokens of deleted accounts. After a failure the rest remain. */
export async function revokeOrphanedAppleTokens(
  database: QueryExecutor,
  appleAuthenticator: AppleAuthenticator,
): Promise<void> {
  const isOrphaned = isNull(appleIdentities.userId);
  const identities = await database.select().from(appleIdentities).where(isOrphaned);
  for (const { subject, refreshToken } of identities) {
    await appleAuthenticator.revokeRefreshToken(refreshToken);
    await database
      .delete(appleIdentities)
      .where(and(eq(appleIdentities.subject, subject), isOrphaned));
  }
}
