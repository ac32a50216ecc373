import { matchesSearch } from '@crewdocket/domain/rules/searchText';
import type { NamedTemplate } from '@crewdocket/domain/schemas/namedTemplate';
import type { Ref } from 'react';

import { Combobox } from '@/components/console/Combobox';
import type { FieldProps } from '@/components/ui/Field';
import { useNamedTemplates } from '@/hooks/console/templates';
import { formatLength } from '@/lib/console/planner/workRequestText';

interface TitleComboboxProps extends FieldProps {
  value: string;
  autoFocus?: boolean;
  ref?: Ref<HTMLInputElement>;
  onChangeText: (text: string) => void;
  onPick: (template: NamedTemplate) => void;
}

/** Free text that suggests the company's templates. A lone template with no length adds nothing. */
export function TitleCombobox({ onPick, ...inputProps }: TitleComboboxProps) {
  const templates = useNamedTemplates().filter(({ archived }) => !archived);
  const suggestions = templates
    .filter(({ durationMinutes }) => templates.length > 1 || durationMinutes !== null)
    .filter(({ name }) => matchesSearch(inputProps.value, name))
    .map((template) => ({
      ...template,
      value: template.id,
      label: template.name,
      description:
        template.durationMinutes === null
          ? 'Template'
          : `Template · ${formatLength(template.durationMinutes)}`,
    }));

  return <Combobox {...inputProps} suggestions={suggestions} onSelect={onPick} />;
}
