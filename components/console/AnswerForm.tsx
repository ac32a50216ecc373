import type { FieldErrors } from '@crewdocket/domain/errors';
import { listShownFields } from '@crewdocket/domain/rules/answers';
import type { ReportValue, ReportValues } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo } from 'react';
import { View } from 'react-native';

import { FlagNote } from '@/components/shared/report/FlagNote';
import type { AnswerInputProps } from '@/components/shared/report/inputs/answerInputProps';
import { ANSWER_INPUTS } from '@/components/shared/report/inputs/answerInputs';
import { answerLayout, getFieldLayout } from '@/components/shared/report/inputs/answerLayout';
import { SignatureInput } from '@/components/shared/report/inputs/SignatureInput';
import { AnswerSummary } from '@/components/shared/report/signature/AnswerSummary';
import { useFormatter } from '@/contexts/FormatterContext';

interface AnswerFormProps {
  fields: TemplateField[];
  /** As in a draft: numbers may be typed text, and hidden fields keep their answers. */
  values: ReportValues;
  errors?: FieldErrors;
  onChange: (key: string, value: ReportValue) => void;
}

type AnswerFieldProps = Omit<AnswerInputProps, 'onChange'> & Pick<AnswerFormProps, 'onChange'>;

// Compared by value, because every edit of a template rebuilds all field objects.
const AnswerField = memo(function AnswerField({ field, value, error, onChange }: AnswerFieldProps) {
  const Input = ANSWER_INPUTS[field.kind];
  return (
    <View style={getFieldLayout(field)}>
      <Input
        field={field}
        value={value}
        error={error}
        onChange={(newValue) => onChange(field.key, newValue)}
      />
      <FlagNote field={field} value={value} />
    </View>
  );
}, isEqual);

/** The phone's inputs with their conditions and flags, over answers that the caller holds. */
export function AnswerForm({ fields, values, errors, onChange }: AnswerFormProps) {
  const { renderMessage } = useFormatter();
  function renderField(field: TemplateField) {
    const { key } = field;
    const error = errors?.[key];
    const inputProps = { field, value: values[key], error: error && renderMessage(error) };
    if (field.kind !== 'signature') {
      return <AnswerField key={key} {...inputProps} onChange={onChange} />;
    }
    return (
      <View key={key} style={answerLayout.fullRow}>
        <SignatureInput
          {...inputProps}
          summary={<AnswerSummary fields={fields} values={values} signatureKey={key} />}
          onChange={(signature) => onChange(key, signature)}
        />
      </View>
    );
  }

  return <View style={answerLayout.grid}>{listShownFields(fields, values).map(renderField)}</View>;
}
