import { isConnectionError } from '../../server/src/database/errors';

const EXAMPLE_URL = 'postgres://user:password@localhost:5432/sunpace_dev';
const DUPLICATE_TABLE = '42P07';

/** SQLSTATE class 28 (authorization), 42501 (privilege), and pg's error for a missing password. */
const ACCESS_DENIED_PATTERN = /^(28|42501|SASL)/;

/** One line that says what to do, or null for an error that the developer's set-up cannot fix. */
export function describeStartupError(error: unknown, databaseUrl: string): string | null {
  if (!URL.canParse(databaseUrl)) return `Set DATABASE_URL to a URL such as ${EXAMPLE_URL}.`;

  const { host, pathname } = new URL(databaseUrl);
  const { cause = error } = error as Error;
  const { code, message } = cause as NodeJS.ErrnoException;

  if (code === 'EADDRINUSE') return `The API port is in use (${message}). Set PORT to a free one.`;
  if (isConnectionError(error) || message === 'timeout expired') {
    return `PostgreSQL is unreachable at ${host}. Start it, or set DATABASE_URL (${EXAMPLE_URL}).`;
  }
  if (ACCESS_DENIED_PATTERN.test(code ?? message)) {
    return `PostgreSQL at ${host} denied access (${message}). Set DATABASE_URL to a role that can create databases (${EXAMPLE_URL}).`;
  }
  if (code === DUPLICATE_TABLE) {
    const databaseName = pathname.slice(1);
    return `Database ${databaseName} has tables from other migrations. Run "dropdb ${databaseName}", or set DATABASE_URL to a new database.`;
  }
  return null;
}
