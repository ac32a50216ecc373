import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import type { SelectFieldProps } from '@/components/ui/inputProps';
import { SelectField } from '@/components/ui/SelectField';

interface FormSelectFieldProps<Values extends FieldValues, Output> extends Omit<
  SelectFieldProps,
  'value' | 'onChange'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
}

export function FormSelectField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormSelectFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <SelectField
      {...fieldProps}
      value={field.value ?? ''}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
