import type { ReportValue } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';

import type { FieldProps } from '@/components/ui/Field';

/** The props of the input of every field kind. */
export interface AnswerInputProps {
  field: TemplateField;
  value: ReportValue | undefined;
  error: string | undefined;
  /** Null clears the answer. */
  onChange: (value: ReportValue) => void;
}

export function getFieldProps({ field, error }: AnswerInputProps): FieldProps {
  return { label: field.label, required: field.required, error };
}

export function getStringValue({ value }: AnswerInputProps): string {
  return typeof value === 'string' ? value : '';
}
