import { readStrings } from '@crewdocket/domain/rules/answers';
import { View } from 'react-native';

import { Checkbox } from '@/components/ui/Checkbox';
import { Field } from '@/components/ui/Field';

import { getFieldProps, type AnswerInputProps } from './answerInputProps';

export function ChecklistInput(props: AnswerInputProps) {
  const { field, value, onChange } = props;
  const tickedOptions = readStrings(value);

  function setTicked(changedOption: string, isTicked: boolean): void {
    onChange(
      field.options.filter((option) =>
        option === changedOption ? isTicked : tickedOptions.includes(option),
      ),
    );
  }

  return (
    <Field {...getFieldProps(props)}>
      <View role="group" aria-label={field.label}>
        {field.options.map((option) => (
          <Checkbox
            key={option}
            label={option}
            value={tickedOptions.includes(option)}
            onChange={(isTicked) => setTicked(option, isTicked)}
          />
        ))}
      </View>
    </Field>
  );
}
