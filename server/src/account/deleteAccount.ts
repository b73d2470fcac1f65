import { eq } from 'drizzle-orm';

import type { AuthContext } from '../auth/AuthContext';
import { deleteRateLimits } from '../auth/rateLimits';
import { deleteSignInCode } from '../auth/signInCodes';
import { users } from '../auth/tables';
import { findUser } from '../auth/users';

/** Deletes the user and the rows that are keyed by a hash. Records cascade; tokens are unlinked. */
export function deleteAccount(context: AuthContext, userId: string): Promise<void> {
  return context.database.transaction(async (transaction) => {
    const transactionContext = { ...context, database: transaction };
    const user = await findUser(transaction, userId);
    // A sign-in also locks the code before the user, so the two cannot deadlock.
    if (user?.email) {
      await deleteSignInCode(transactionContext, user.email);
      await deleteRateLimits(transactionContext, user.email);
    }
    await deleteRateLimits(transactionContext, userId);
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
