import {
  boolean,
  customType,
  doublePrecision,
  integer,
  pgTable,
  primaryKey,
  timestamp,
} from 'drizzle-orm/pg-core';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** A run and its tiles are written in one transaction, so a row here is a whole run. */
export const forecastRuns = pgTable('forecast_runs', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  runTime: timestamp({ withTimezone: true }).notNull(),
  isSynthetic: boolean().notNull(),
  /** Hours after `runTime`, ascending. */
  stepHours: integer().array().notNull(),
  columnCount: integer().notNull(),
  rowCount: integer().notNull(),
  westLon: doublePrecision().notNull(),
});

/** A few neighbouring grid points with all their steps; see store/tiles.ts for the encoding. */
export const forecastTiles = pgTable(
  'forecast_tiles',
  {
    runId: integer()
      .notNull()
      .references(() => forecastRuns.id, { onDelete: 'cascade' }),
    tileRow: integer().notNull(),
    tileColumn: integer().notNull(),
    samples: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.runId, table.tileRow, table.tileColumn] })],
);
