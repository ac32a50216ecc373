import { DateTimeField } from '@/components/ui/DateTimeField';

import { getFieldProps, getStringValue, type AnswerInputProps } from './answerInputProps';

export function DateTimeInput(props: AnswerInputProps) {
  return (
    <DateTimeField
      {...getFieldProps(props)}
      mode={props.field.kind === 'time' ? 'time' : 'date'}
      value={getStringValue(props)}
      onChange={props.onChange}
    />
  );
}
