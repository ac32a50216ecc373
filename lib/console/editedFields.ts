import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

/** The top-level fields of `edited` whose value differs from that in `base`. */
export function pickEditedFields<Fields extends object>(
  base: Record<string, unknown> | undefined,
  edited: Fields,
): Partial<Fields> {
  return pickBy(edited, (value, name) => !isEqual(value, base?.[name]));
}
