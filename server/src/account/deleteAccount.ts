import { eq } from 'drizzle-orm';

import type { AuthContext } from '../auth/AuthContext';
import { CODE_LIMITS_PER_ADDRESS, deleteRateLimits } from '../auth/rateLimits';
import { deleteSignInCode } from '../auth/signInCodes';
import { users } from '../auth/tables';

/** Deletes the user, whose records and tokens cascade, and the rows keyed by their address. */
export function deleteAccount(context: AuthContext, userId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const [user] = await transaction.delete(users).where(eq(users.id, userId)).returning();
    if (!user?.email) return;

    const transactionContext = { ...context, database: transaction };
    await deleteSignInCode(transactionContext, user.email);
    await deleteRateLimits(transactionContext, CODE_LIMITS_PER_ADDRESS, user.email);
  });
}
