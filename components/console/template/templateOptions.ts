import type { NamedTemplate } from '@crewdocket/domain/schemas/namedTemplate';
import { sortBy } from 'es-toolkit/array/sortBy';

import type { Option } from '@/components/ui/inputProps';

/** Archived templates come last, and say that they are archived. */
export function listTemplateOptions(templates: NamedTemplate[]): Option[] {
  return sortBy(templates, ['archived']).map(({ id, name, archived }) => ({
    value: id,
    label: archived ? `${name} (archived)` : name,
  }));
}
