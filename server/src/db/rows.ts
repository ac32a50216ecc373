import { createApiError } from '@crewdocket/domain/errors';

/** Returns the first row, or throws `not_found`. Other companies' rows are absent, so also 404. */
export function requireRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined) {
    throw createApiError('not_found');
  }
  return row;
}

/** The result of an idempotent create. `isNew` is false when the request was a repeat. */
export interface Creation<Record> {
  record: Record;
  isNew: boolean;
}
