import { Field } from '@/components/ui/Field';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';

import { getFieldProps, getStringValue, type AnswerInputProps } from './answerInputProps';

/** Up to this many options are listed in the form, which saves a tap. */
export const MAX_INLINE_OPTION_COUNT = 4;

const YES_NO_OPTIONS = [
  { value: 'true', label: 'Yes' },
  { value: 'false', label: 'No' },
];

/** Pressing the selected option of an optional field clears it. */
function selectAnswer({ field, value, onChange }: AnswerInputProps, answer: string | boolean) {
  onChange(answer === value && !field.required ? null : answer);
}

export function YesNoInput(props: AnswerInputProps) {
  const { field, value, error } = props;
  return (
    <Field {...getFieldProps(props)}>
      <SegmentedControl
        label={field.label}
        options={YES_NO_OPTIONS}
        value={typeof value === 'boolean' ? String(value) : undefined}
        invalid={error !== undefined}
        onChange={(option) => selectAnswer(props, option === 'true')}
      />
    </Field>
  );
}

export function ChoiceInput(props: AnswerInputProps) {
  const { field, onChange } = props;
  const options = field.options.map((option) => ({ value: option, label: option }));
  const value = getStringValue(props);

  if (options.length > MAX_INLINE_OPTION_COUNT) {
    return (
      <SelectField
        {...getFieldProps(props)}
        emptyLabel="Not chosen"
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
