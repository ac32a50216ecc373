import { LIMITS } from '@crewdocket/domain/limits';

import { TextField } from '@/components/ui/TextField';
import { useFormatter } from '@/contexts/FormatterContext';

import { getFieldProps, getStringValue, type AnswerInputProps } from './answerInputProps';

/** The share of the length limit from which the character count is shown. */
const COUNTER_THRESHOLD = 0.9;

export function TextAnswerInput(props: AnswerInputProps) {
  const { formatMessage } = useFormatter();
  const text = getStringValue(props);
  const isLong = props.field.kind === 'longtext';
  const maxLength = isLong ? LIMITS.longTextLength : LIMITS.shortTextLength;
  const counter =
    text.length >= maxLength * COUNTER_THRESHOLD
      ? formatMessage('answer.characterCount', { count: text.length, max: maxLength })
      : undefined;

  return (
    <TextField
      {...getFieldProps(props)}
      multiline={isLong}
      // iOS scrolls the form to follow the caret only if the input does not scroll itself.
      scrollEnabled={!isLong}
      maxLength={maxLength}
      hint={counter}
      value={text}
      onChangeText={props.onChange}
    />
  );
}
