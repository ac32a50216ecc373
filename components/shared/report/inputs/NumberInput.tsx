import { parseDraftAnswer } from '@crewdocket/domain/rules/draftValues';
import { formatNumberInput, getDecimalMark } from '@crewdocket/domain/rules/numberInput';
import { useState } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TextField } from '@/components/ui/TextField';
import { useFormatter } from '@/contexts/FormatterContext';

import { getFieldProps, getStringValue, type AnswerInputProps } from './answerInputProps';

const MAX_LENGTH = 32;
const UNIT_STYLE = { marginRight: 8 };
// The decimal pad of iOS has no minus sign.
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function NumberInput(props: AnswerInputProps) {
  const { field, value, error, onChange } = props;
  const formatter = useFormatter();
  const decimalMark = getDecimalMark(formatter);
  const [isFocused, setIsFocused] = useState(false);
  const text =
    typeof value === 'number' ? formatNumberInput(value, decimalMark) : getStringValue(props);
  // Unfinished text such as "-" is not an error while the user is still typing.
  const parseError =
    isFocused || text === '' ? undefined : parseDraftAnswer(field, value, decimalMark).error;

  return (
    <TextField
      {...getFieldProps(props)}
      accessory={
        field.unit && (
          <AppText variant="label" color="muted" style={UNIT_STYLE}>
            {field.unit}
          </AppText>
        )
      }
      autoCorrect={false}
      keyboardType={KEYBOARD_TYPE}
      maxLength={MAX_LENGTH}
      error={error ?? (parseError && formatter.renderMessage(parseError))}
      value={text}
      onChangeText={onChange}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
