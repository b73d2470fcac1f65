import pg from 'pg';

/** SQLSTATE classes 08 (connection), 53 (resources) and 57P (shutdown), and socket errors. */
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)/;

/** pg gives these errors no code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

const FOREIGN_KEY_VIOLATION = '23503';
const INVALID_CHARACTER_CODES = ['22021', '22P05'];

/** drizzle wraps the error of a query; the error of opening a transaction arrives unwrapped. */
function listErrorChain(error: unknown): NodeJS.ErrnoException[] {
  return error instanceof Error ? [error, ...listErrorChain(error.cause)] : [];
}

function findDatabaseError(error: unknown): pg.DatabaseError | undefined {
  return listErrorChain(error).find((cause) => cause instanceof pg.DatabaseError);
}

export function isConnectionError(error: unknown): boolean {
  return listErrorChain(error).some(
    ({ code = '', message }) =>
      UNAVAILABLE_CODE_PATTERN.test(code) || UNAVAILABLE_MESSAGE_PATTERN.test(message),
  );
}

/** True for a write that lost a race with the deletion of its account. */
export function isMissingUserError(error: unknown): boolean {
  const { code, detail = '' } = findDatabaseError(error) ?? {};
  return code === FOREIGN_KEY_VIOLATION && detail.includes('"users"');
}

/** PostgreSQL stores no NUL character in `text` or `jsonb`. */
export function isInvalidCharacterError(error: unknown): boolean {
  return INVALID_CHARACTER_CODES.includes(findDatabaseError(error)?.code ?? '');
}
