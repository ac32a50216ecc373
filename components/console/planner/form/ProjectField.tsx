import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { SelectField } from '@/components/ui/SelectField';
import { useProjects } from '@/hooks/console/projects';

interface ProjectFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** An archived project is listed only while it is the chosen one. */
export function ProjectField<Values extends FieldValues, Output>(
  props: ProjectFieldProps<Values, Output>,
) {
  const { field, fieldState } = useController(props);
  const { data: projects = [] } = useProjects();
  const options = projects
    .filter(({ id, archived }) => !archived || id === field.value)
    .map(({ id, name, archived }) => ({
      value: id,
      label: archived ? `${name} (archived)` : name,
    }));

  return (
    <SelectField
      label="Project"
      emptyLabel="No project"
      options={options}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
