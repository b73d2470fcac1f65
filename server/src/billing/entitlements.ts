import { eq } from 'drizzle-orm';

import type { Entitlement } from '../../../src/schemas/billing';
import type { QueryExecutor } from '../database/connectDatabase';
import { entitlements } from './tables';

export async function getEntitlement(
  database: QueryExecutor,
  userId: string,
  nowMs: number,
): Promise<Entitlement | null> {
  const [row] = await database.select().from(entitlements).where(eq(entitlements.userId, userId));
  if (!row) return null;
  const { productId, isTrial, expiresAt } = row;
  const active = expiresAt.getTime() > nowMs;
  return { active, productId, isTrial, expiresAt: expiresAt.toISOString() };
}
