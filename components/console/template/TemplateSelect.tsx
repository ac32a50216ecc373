import type { FieldProps } from '@/components/ui/Field';
import { SelectField } from '@/components/ui/SelectField';
import { useNamedTemplates } from '@/hooks/console/templates';

import { listTemplateOptions } from './templateOptions';

interface TemplateSelectProps extends FieldProps {
  /** The empty string means the default template, whichever that is. */
  value: string;
  onChange: (value: string) => void;
}

/** Draws nothing while the company has no template to choose instead of its default. */
export function TemplateSelect(props: TemplateSelectProps) {
  const templates = useNamedTemplates();
  const defaultTemplate = templates.find(({ isDefault }) => isDefault);
  const alternatives = templates.filter(
    ({ id, isDefault, archived }) => id === props.value || (!isDefault && !archived),
  );

  return alternatives.length === 0 ? null : (
    <SelectField
      {...props}
      emptyLabel={`Default (${defaultTemplate?.name})`}
      options={listTemplateOptions(alternatives)}
    />
  );
}
