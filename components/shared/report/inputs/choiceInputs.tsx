import { Field } from '@/components/ui/Field';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { useFormatter } from '@/contexts/FormatterContext';

import { getFieldProps, getStringValue, type AnswerInputProps } from './answerInputProps';

/** Up to this many options are listed in the form, which saves a tap. */
export const MAX_INLINE_OPTION_COUNT = 4;

/** Pressing the selected option of an optional field clears it. */
function selectAnswer({ field, value, onChange }: AnswerInputProps, answer: string | boolean) {
  onChange(answer === value && !field.required ? null : answer);
}

export function YesNoInput(props: AnswerInputProps) {
  const { field, value, error } = props;
  const { formatMessage } = useFormatter();
  return (
    <Field {...getFieldProps(props)}>
      <SegmentedControl
        label={field.label}
        options={[
          { value: 'true', label: formatMessage('answer.yes') },
          { value: 'false', label: formatMessage('answer.no') },
        ]}
        value={typeof value === 'boolean' ? `${value}` : undefined}
        invalid={error !== undefined}
        onChange={(option) => selectAnswer(props, option === 'true')}
      />
    </Field>
  );
}

export function ChoiceInput(props: AnswerInputProps) {
  const { field, onChange } = props;
  const { formatMessage } = useFormatter();
  const options = field.options.map((option) => ({ value: option, label: option }));
  const value = getStringValue(props);

  if (options.length > MAX_INLINE_OPTION_COUNT) {
    return (
      <SelectField
        {...getFieldProps(props)}
        emptyLabel={formatMessage('answer.notChosen')}
        options={options}
        value={value}
        onChange={onChange}
      />
    );
  }
  return (
    <Field {...getFieldProps(props)}>
      <RadioGroup
        label={field.label}
        options={options}
        value={value}
        onChange={(option) => selectAnswer(props, option)}
      />
    </Field>
  );
}
