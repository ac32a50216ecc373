import { difference } from 'es-toolkit/array/difference';
import { union } from 'es-toolkit/array/union';
import { mapValues } from 'es-toolkit/object/mapValues';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

/** The top-level fields of `edited` whose value differs from that in `base`. */
export function pickEditedFields<Fields extends object>(
  base: Record<string, unknown> | undefined,
  edited: Fields,
): Partial<Fields> {
  return pickBy(edited, (value, name) => !isEqual(value, base?.[name]));
}

/** Applies to `latest` the additions and removals that turned `base` into `edited`. */
function mergeLists(base: unknown[], edited: unknown[], latest: unknown[]): unknown[] {
  return union(difference(latest, difference(base, edited)), difference(edited, base));
}

/** Reapplies to `latest` the edits that turned `base` into `edited`. Lists of ids are merged. */
export function rebaseEdits<Fields extends Record<string, unknown>>(
  base: Fields,
  edited: Fields,
  latest: Fields,
): Fields {
  const edits = mapValues(pickEditedFields(base, edited), (value, name) => {
    const [baseValue, latestValue] = [base[name], latest[name]];
    const isList = Array.isArray(value) && Array.isArray(baseValue) && Array.isArray(latestValue);
    return isList ? mergeLists(baseValue, value, latestValue) : value;
  });
  return { ...latest, ...edits };
}
