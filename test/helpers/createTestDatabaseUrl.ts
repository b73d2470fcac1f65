import { randomUUID } from 'node:crypto';

import { getDevDatabaseUrl, replaceDatabaseName } from '../../dev/server/devDatabase';

/** The URL of a database that does not exist yet, on the PostgreSQL server of `DATABASE_URL`. */
export function createTestDatabaseUrl() {
  const databaseName = `sunpace_test_${randomUUID().replaceAll('-', '')}`;
  return replaceDatabaseName(getDevDatabaseUrl(), databaseName);
}
