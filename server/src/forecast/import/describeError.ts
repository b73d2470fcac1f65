import { DrizzleQueryError } from 'drizzle-orm';

/** One line about `error`. A failed query's own message would quote its parameters. */
export function describeError(error: unknown): string {
  if (error instanceof DrizzleQueryError) return describeError(error.cause);
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  // `fetch` reports every network fault as "fetch failed" and gives the fault as the cause.
  if (error instanceof TypeError && error.cause) return describeError(error.cause);
  return error instanceof Error ? error.message : String(error);
}
