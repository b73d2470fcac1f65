import { eq, lte, sql } from 'drizzle-orm';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../../src/engine/time';
import { RateLimitError } from '../http/RateLimitError';
import type { AuthContext } from './AuthContext';
import { hashWithSecret } from './hashing';
import { rateLimitWindows } from './tables';

/** A fixed window that opens with the subject's first request. */
export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowMs: number;
}

/** With 5 attempts a code, the daily limit allows 100 guesses in 1,000,000 for an address. */
export const CODE_LIMITS_PER_ADDRESS: RateLimit[] = [
  { name: 'address-burst', maxRequestCount: 5, windowMs: 15 * MINUTE_MS },
  { name: 'address-daily', maxRequestCount: 20, windowMs: DAY_MS },
];

// A hotel or a mobile carrier puts many phones behind one IP address.

export const CODE_LIMITS_PER_CLIENT: RateLimit[] = [
  { name: 'client-codes', maxRequestCount: 30, windowMs: 15 * MINUTE_MS },
];

export const SIGN_IN_LIMITS_PER_CLIENT: RateLimit[] = [
  { name: 'client-sign-ins', maxRequestCount: 100, windowMs: 15 * MINUTE_MS },
];

function matchSubject({ authSecret }: AuthContext, subject: string) {
  return eq(rateLimitWindows.subjectHash, hashWithSecret(authSecret, subject));
}

/** Counts one request against each limit in turn, and throws at the first that it exceeds. */
export async function consumeRateLimits(
  context: AuthContext,
  limits: RateLimit[],
  subject: string,
): Promise<void> {
  const nowMs = context.clock.getTime();
  const { subjectHash, limitName, requestCount, expiresAt } = rateLimitWindows;
  const isExpired = lte(expiresAt, new Date(nowMs));

  for (const limit of limits) {
    const [window] = await context.database
      .insert(rateLimitWindows)
      .values({
        subjectHash: hashWithSecret(context.authSecret, subject),
        limitName: limit.name,
        requestCount: 1,
        expiresAt: new Date(nowMs + limit.windowMs),
      })
      .onConflictDoUpdate({
        target: [subjectHash, limitName],
        set: {
          requestCount: sql`case when ${isExpired} then 1 else ${requestCount} + 1 end`,
          expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${expiresAt} end`,
        },
      })
      .returning();
    if (window && window.requestCount > limit.maxRequestCount) {
      throw new RateLimitError(Math.ceil((window.expiresAt.getTime() - nowMs) / SECOND_MS));
    }
  }
}

/** Takes back one request, which had no effect, from each of the subject's windows. */
export async function refundRateLimits(context: AuthContext, subject: string): Promise<void> {
  await context.database
    .update(rateLimitWindows)
    .set({ requestCount: sql`${rateLimitWindows.requestCount} - 1` })
    .where(matchSubject(context, subject));
}

export async function deleteRateLimits(context: AuthContext, subject: string): Promise<void> {
  await context.database.delete(rateLimitWindows).where(matchSubject(context, subject));
}
