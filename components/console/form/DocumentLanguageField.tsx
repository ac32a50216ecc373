import { LANGUAGE_OPTIONS } from '@crewdocket/domain/i18n/languages';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

import { FormSelectField } from './FormSelectField';

interface DocumentLanguageFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | undefined>;
}

export function DocumentLanguageField<Values extends FieldValues, Output>(
  props: DocumentLanguageFieldProps<Values, Output>,
) {
  return (
    <FormSelectField
      {...props}
      label="Document language"
      hint="For the PDFs and mail that clients receive, and for new templates. Your own labels stay as you wrote them."
      options={LANGUAGE_OPTIONS}
    />
  );
}
