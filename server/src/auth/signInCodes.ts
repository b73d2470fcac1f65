import { randomInt } from 'node:crypto';

import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { MINUTE_MS } from '../../../src/engine/time';
import type { SignInResponse } from '../../../src/schemas/auth';
import type { Mailer, MailMessage } from '../mail/Mailer';
import type { AuthContext } from './AuthContext';
import { hashWithSecret } from './hashing';
import { CODE_LIMITS_PER_ADDRESS, consumeRateLimits, refundRateLimits } from './rateLimits';
import { signInCodes } from './tables';
import { signInWithEmail } from './users';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

function createCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    subject: `${code} is your Sunpace code`,
    text: [
      `Your Sunpace sign-in code is ${code}.`,
      `Enter it in the app within ${CODE_LIFETIME_MINUTES} minutes. It works once.`,
      'If you did not ask for a code, you can ignore this email.',
    ].join('\n\n'),
  };
}

/** Mails a new code, which replaces the previous one. A failed delivery changes nothing. */
export async function sendSignInCode(
  context: AuthContext,
  mailer: Mailer,
  email: string,
): Promise<void> {
  const { database, clock, authSecret } = context;
  await consumeRateLimits(context, CODE_LIMITS_PER_ADDRESS, email);

  const code = randomInt(1_000_000).toString().padStart(6, '0');
  try {
    await mailer.sendMessage(createCodeMessage(email, code));
  } catch (error) {
    await refundRateLimits(context, email);
    throw error;
  }

  const row = {
    emailHash: hashWithSecret(authSecret, email),
    codeHash: hashWithSecret(authSecret, email, code),
    attemptCount: 0,
    expiresAt: new Date(clock.getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
}

export async function deleteSignInCode(context: AuthContext, email: string): Promise<void> {
  const emailHash = hashWithSecret(context.authSecret, email);
  await context.database.delete(signInCodes).where(eq(signInCodes.emailHash, emailHash));
}

/** Returns null when the code is wrong, expired, already used or out of attempts. */
export function signInWithCode(
  context: AuthContext,
  email: string,
  code: string,
): Promise<SignInResponse | null> {
  const { database, clock, authSecret } = context;
  const nowMs = clock.getTime();

  return database.transaction(async (transaction) => {
    // The update locks the row, so parallel attempts are counted and compared one at a time.
    const [row] = await transaction
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(
        and(
          eq(signInCodes.emailHash, hashWithSecret(authSecret, email)),
          lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
          gt(signInCodes.expiresAt, new Date(nowMs)),
        ),
      )
      .returning();
    if (row?.codeHash !== hashWithSecret(authSecret, email, code)) return null;

    await deleteSignInCode({ ...context, database: transaction }, email);
    return signInWithEmail(transaction, email, nowMs);
  });
}
