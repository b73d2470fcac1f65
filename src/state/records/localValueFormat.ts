import { z } from 'zod';

import { parseJson } from '../../schemas/parseJson';

/** Element `index` converts format version `index + 1` to `index + 2`. */
export type LocalValueMigrations = ((value: unknown) => unknown)[];

const envelopeSchema = z.object({ formatVersion: z.int().min(1), value: z.unknown() });

export function encodeLocalValue(value: unknown, migrations: LocalValueMigrations) {
  return { formatVersion: migrations.length + 1, value };
}

/** Null if `text` is damaged or has the format version of a later release. */
export function decodeLocalValue<Value>(
  text: string,
  schema: z.ZodType<Value>,
  migrations: LocalValueMigrations,
): Value | null {
  const envelope = parseJson(text, envelopeSchema);
  if (!envelope || envelope.formatVersion > migrations.length + 1) return null;
  try {
    const steps = migrations.slice(envelope.formatVersion - 1);
    return schema.parse(steps.reduce((value, step) => step(value), envelope.value));
  } catch {
    return null;
  }
}
