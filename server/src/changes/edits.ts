import { createApiError } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import type { ChangedValue, ValueChange } from '@crewdocket/domain/schemas/change';
import { isEqual } from 'es-toolkit';
import truncate from 'es-toolkit/compat/truncate';

/** The names of the fields whose value in `update` differs from `current`. */
export function listEditedFields<Fields extends object>(
  current: Fields,
  update: Partial<NoInfer<Fields>>,
): string[] {
  const fieldNames = Object.keys(update) as (keyof Fields & string)[];
  return fieldNames.filter((name) => !isEqual(current[name], update[name]));
}

function shortenValue(value: ChangedValue): ChangedValue {
  return typeof value === 'string' ? truncate(value, { length: LIMITS.nameLength }) : value;
}

/** The `values` of a history entry: those of `fieldNames` that differ between two versions. */
export function listValueChanges<Name extends string>(
  before: Record<NoInfer<Name>, ChangedValue>,
  after: Record<NoInfer<Name>, ChangedValue>,
  fieldNames: readonly Name[],
): ValueChange[] {
  return fieldNames
    .filter((field) => !isEqual(before[field], after[field]))
    .map((field) => ({ field, from: shortenValue(before[field]), to: shortenValue(after[field]) }));
}

/** Throws `stale_revision` unless the edit started from the current revision. */
export function assertCurrentRevision(current: { revision: number }, baseRevision: number): void {
  if (current.revision !== baseRevision) {
    throw createApiError('stale_revision');
  }
}
