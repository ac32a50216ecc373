import { intersection } from 'es-toolkit/array/intersection';
import { omit } from 'es-toolkit/object/omit';
import { pickBy } from 'es-toolkit/object/pickBy';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import type { TemplateField } from '../schemas/template';

/** `local` and `remote` are independent edits of `base`. */
interface Edits<Value> {
  base: Value;
  local: Value;
  remote: Value;
}

function listKeys(fields: TemplateField[]): string[] {
  return fields.map((field) => field.key);
}

/** Keeps the order of `primaryKeys`, and inserts each other key after its own predecessor. */
function interleaveKeys(primaryKeys: string[], secondaryKeys: string[]): string[] {
  const keys = [...primaryKeys];
  let insertionIndex = 0;
  for (const key of secondaryKeys) {
    if (!keys.includes(key)) {
      keys.splice(insertionIndex, 0, key);
    }
    insertionIndex = keys.indexOf(key) + 1;
  }
  return keys;
}

function mergeOrder({ base, local, remote }: Edits<string[]>): string[] {
  const isReorderedLocally = !isEqual(intersection(base, local), intersection(local, base));
  return isReorderedLocally ? interleaveKeys(local, remote) : interleaveKeys(remote, local);
}

/** Undefined means that the field is absent. An edit wins over a removal. */
function mergeField({
  base,
  local,
  remote,
}: Edits<TemplateField | undefined>): TemplateField | undefined {
  if (isEqual(local, base)) {
    return remote;
  }
  if (isEqual(remote, base)) {
    return local;
  }
  if (!base || !local || !remote) {
    return local ?? remote;
  }
  const editedSettings = pickBy(local, (value, setting) => !isEqual(value, base[setting]));
  const baseSettings = Object.keys(base) as (keyof TemplateField)[];
  const removedSettings = baseSettings.filter((setting) => !(setting in local));
  return { ...omit(remote, removedSettings), ...editedSettings } as TemplateField;
}

/** A three-way merge by field key. Where both edits changed one setting, `local` wins. */
export function mergeTemplateFields({ base, local, remote }: Edits<TemplateField[]>) {
  const keys = mergeOrder({
    base: listKeys(base),
    local: listKeys(local),
    remote: listKeys(remote),
  });
  return keys.flatMap((key) => {
    const hasKey = (field: TemplateField) => field.key === key;
    const edits = {
      base: base.find(hasKey),
      local: local.find(hasKey),
      remote: remote.find(hasKey),
    };
    return mergeField(edits) ?? [];
  });
}
