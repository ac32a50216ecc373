import type { FieldErrors } from '@crewdocket/domain/errors';
import type { ReportValue, ReportValues } from '@crewdocket/domain/schemas/report';
import type { TemplateField } from '@crewdocket/domain/schemas/template';
import { memo, type ComponentType } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/ui/Layout';

import type { AnswerInputProps } from './inputs/answerInputProps';
import { ANSWER_INPUTS, type AnswerInputs } from './inputs/answerInputs';

/** Both must keep their identity, or every field renders on each keystroke. */
export interface FieldCallbacks {
  onChange: (key: string, value: ReportValue) => void;
  registerView?: (key: string, view: View | null) => void;
}

interface ReportFieldProps extends Omit<AnswerInputProps, 'onChange'>, FieldCallbacks {
  Input: ComponentType<AnswerInputProps>;
}

const ReportField = memo(function ReportField({
  Input,
  onChange,
  registerView,
  ...inputProps
}: ReportFieldProps) {
  const { key } = inputProps.field;
  return (
    <View ref={(view) => registerView?.(key, view)} collapsable={false}>
      <Input {...inputProps} onChange={(value) => onChange(key, value)} />
    </View>
  );
});

interface ReportFieldsProps extends FieldCallbacks {
  fields: readonly TemplateField[];
  values: ReportValues;
  errors?: Partial<FieldErrors>;
  inputs?: AnswerInputs;
}

/** The inputs of a report, on the phone and in the console's preview. */
export function ReportFields({
  fields,
  values,
  errors,
  inputs = ANSWER_INPUTS,
  onChange,
  registerView,
}: ReportFieldsProps) {
  return (
    <Column gap={16}>
      {fields.map((field) => (
        <ReportField
          key={field.key}
          Input={inputs[field.kind]}
          field={field}
          value={values[field.key]}
          error={errors?.[field.key]}
          onChange={onChange}
          registerView={registerView}
        />
      ))}
    </Column>
  );
}
