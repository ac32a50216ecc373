import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { DateTimeField } from '@/components/ui/DateTimeField';
import type { FieldProps } from '@/components/ui/Field';

import { InputFocusTarget } from './InputFocusTarget';

interface FormDateFieldProps<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  mode?: 'date' | 'time';
}

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  mode = 'date',
  ...fieldProps
}: FormDateFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <InputFocusTarget ref={ref}>
      <DateTimeField
        {...fieldProps}
        mode={mode}
        value={value}
        error={fieldState.error?.message}
        onChange={onChange}
      />
    </InputFocusTarget>
  );
}
