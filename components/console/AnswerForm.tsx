import type { FieldErrors } from '@crewdocket/domain/errors';
import { listShownFields } from '@crewdocket/domain/rules/answers';
import type { ReportValue, ReportValues } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { createContext, memo, use } from 'react';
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

/** Only an open signature pad reads it, so a change to one field renders no other. */
const FormContentContext = createContext<Pick<AnswerFormProps, 'fields' | 'values'>>({
  fields: [],
  values: {},
});

function SignedAnswers({ signatureKey }: { signatureKey: string }) {
  return <AnswerSummary {...use(FormContentContext)} signatureKey={signatureKey} />;
}

function SignatureWithSummary(props: AnswerInputProps) {
  return <SignatureInput {...props} summary={<SignedAnswers signatureKey={props.field.key} />} />;
}

const INPUTS = { ...ANSWER_INPUTS, signature: SignatureWithSummary };

// Compared by value, because every edit of a template rebuilds all field objects.
const AnswerField = memo(function AnswerField({ field, value, error, onChange }: AnswerFieldProps) {
  const Input = INPUTS[field.kind];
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
    const error = errors?.[field.key];
    return (
      <AnswerField
        key={field.key}
        field={field}
        value={values[field.key]}
        error={error && renderMessage(error)}
        onChange={onChange}
      />
    );
  }

  return (
    <FormContentContext value={{ fields, values }}>
      <View style={answerLayout.grid}>{listShownFields(fields, values).map(renderField)}</View>
    </FormContentContext>
  );
}
