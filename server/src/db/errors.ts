import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

/** SQLSTATE classes: connection exception, rollback, insufficient resources, operator action. */
const TRANSIENT_SQLSTATE = /^(08|40|53|57)/;

/** pg reports a lost or timed-out connection as a plain Error without a code. */
const LOST_CONNECTION_MESSAGE = /Connection terminated|not queryable|timeout exceeded when trying/;

const SOCKET_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
]);

/** Drizzle's wrapper has the query parameters in its message, so only its cause may be logged. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** True when the same request may succeed once the database is reachable again. */
export function isTransientDatabaseError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) {
    return error.severity === 'FATAL' || TRANSIENT_SQLSTATE.test(error.code ?? '');
  }
  if (!(error instanceof Error)) {
    return false;
  }
  const { code = '' } = error as NodeJS.ErrnoException;
  return SOCKET_ERROR_CODES.has(code) || LOST_CONNECTION_MESSAGE.test(error.message);
}
