import { createApiError } from '@crewdocket/domain/errors';
import { isEqual } from 'es-toolkit';

/** The names of the fields whose value in `update` differs from `current`. */
export function listEditedFields<Fields extends object>(
  current: Fields,
  update: Partial<NoInfer<Fields>>,
): string[] {
  const fieldNames = Object.keys(update) as (keyof Fields & string)[];
  return fieldNames.filter((name) => !isEqual(current[name], update[name]));
}

/** Throws `stale_revision` unless the edit started from the current revision. */
export function assertCurrentRevision(current: { revision: number }, baseRevision: number): void {
  if (current.revision !== baseRevision) {
    throw createApiError('stale_revision');
  }
}
