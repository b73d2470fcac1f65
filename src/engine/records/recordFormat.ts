import { z } from 'zod';

import {
  isRecordType,
  recordSchemas,
  type RecordFields,
  type RecordType,
  type RecordValue,
  type StoredRecord,
} from '../../schemas/records';

type RecordContent = Pick<StoredRecord, 'revisions'> & { fields: RecordFields };

/** Element `index` of a type's list converts format version `index + 1` to `index + 2`. */
export type RecordMigrations = Partial<
  Record<RecordType, ((content: RecordContent) => RecordContent)[]>
>;

const RECORD_MIGRATIONS: RecordMigrations = {};

export type DecodedRecord =
  | { status: 'valid'; value: RecordValue }
  | { status: 'invalid'; message: string }
  /** "unsupported" is a type or format version from a later release. */
  | { status: 'deleted' | 'unsupported' };

export function getFormatVersion(type: RecordType, migrations = RECORD_MIGRATIONS): number {
  return (migrations[type]?.length ?? 0) + 1;
}

/** Converts `record` to the current format version. Returns it as it is if no migration applies. */
export function migrateRecord(record: StoredRecord, migrations = RECORD_MIGRATIONS): StoredRecord {
  const { type, fields, revisions, formatVersion } = record;
  if (!isRecordType(type) || fields === null) return record;
  const steps = migrations[type]?.slice(formatVersion - 1) ?? [];
  if (steps.length === 0) return record;
  const content = steps.reduce<RecordContent>((input, step) => step(input), { fields, revisions });
  return { ...record, ...content, formatVersion: getFormatVersion(type, migrations) };
}

const compiledSchemas: Partial<Record<RecordType, z.ZodType<RecordValue>>> = {};

/** The launch validates every stored record, which a compiled schema does several times faster. */
function getCompiledSchema(type: RecordType): z.ZodType<RecordValue> {
  return (compiledSchemas[type] ??= z.compile(recordSchemas[type]));
}

export function decodeRecord(record: StoredRecord, migrations = RECORD_MIGRATIONS): DecodedRecord {
  const { type, id } = record;
  if (record.fields === null) return { status: 'deleted' };
  if (!isRecordType(type) || record.formatVersion > getFormatVersion(type, migrations)) {
    return { status: 'unsupported' };
  }
  try {
    const { fields } = migrateRecord(record, migrations);
    return { status: 'valid', value: getCompiledSchema(type).parse({ ...fields, id }) };
  } catch (error) {
    const message = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    return { status: 'invalid', message };
  }
}

/** The stored fields of `value`. Throws a `ZodError` if `value` is not a valid `type`. */
export function encodeFields(type: RecordType, value: RecordValue): RecordFields {
  const schema: z.ZodType<unknown, RecordFields> = recordSchemas[type];
  const { id, ...fields } = schema.encode(value);
  return fields;
}
