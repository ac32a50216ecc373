import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE classes: connection exception, rollback, insufficient resources, operator action. */
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;

/** pg reports a lost or timed-out connection as a plain Error without a code. */
const LOST_CONNECTION_MESSAGE =
  /Connection terminated|not queryable|timeout exceeded when trying|Query read timeout/;

const SOCKET_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
]);

/** Drizzle's wrapper has the query parameters in its message, so only its cause may be logged. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** The message of an error in SQLSTATE class 22 quotes the rejected value. */
export function isDataException(error: unknown): boolean {
  return error instanceof pg.DatabaseError && (error.code ?? '').startsWith('22');
}

/** Raised by a standby, and by a database with `default_transaction_read_only`. */
export function isReadOnlyError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '25006';
}

/** True when the same request may succeed once the database is usable again. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return (
      error.severity === 'FATAL' ||
      isReadOnlyError(error) ||
      TRANSIENT_SQLSTATE.test(error.code ?? '')
    );
  }
  return isLostConnectionError(error);
}

export function isLostConnectionError(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  // A missing Unix socket is ENOENT, which only `syscall` tells apart from a missing file.
  const { code = '', syscall } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    SOCKET_ERROR_CODES.has(code) ||
    LOST_CONNECTION_MESSAGE.test(error.message)
  );
}
