import type { z } from 'zod';

import { parseJson } from '../../schemas/parseJson';
import type { KeyValueStorage } from '../../services/storage/KeyValueStorage';

/** Resolves to null if `key` is missing or its value does not match `schema`. */
export async function readStoredValue<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const [entry] = await storage.multiGet([key]);
  return parseJson(entry?.[1], schema) ?? null;
}
