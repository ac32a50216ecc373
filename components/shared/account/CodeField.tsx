import { CODE_DIGIT_COUNT, CODE_LIFETIME_MINUTES } from '@crewdocket/domain/schemas/account';
import type { FieldValues } from 'react-hook-form';

import { useFormatter } from '@/contexts/FormatterContext';

import { FormTextField, type FormTextFieldProps } from '../form/FormTextField';

/** The input for a code that confirms an address or resets a password. */
export function CodeField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
) {
  const { formatMessage } = useFormatter();
  const limits = { digitCount: CODE_DIGIT_COUNT, minutes: CODE_LIFETIME_MINUTES };
  return (
    <FormTextField
      hint={formatMessage('account.codeHint', limits)}
      icon="hash"
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
