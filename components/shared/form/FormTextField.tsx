import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/TextField';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
