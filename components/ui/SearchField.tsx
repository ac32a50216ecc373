import { LIMITS } from '@crewdocket/domain/limits';
import { useEffect, useEffectEvent, useState } from 'react';

import { useFormatter } from '@/contexts/FormatterContext';

import type { FieldProps } from './Field';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

const DEBOUNCE_MS = 200;

interface SearchFieldProps extends Pick<FieldProps, 'label' | 'containerStyle'> {
  value: string;
  /** Called once typing pauses. */
  onChange: (value: string) => void;
}

export function SearchField({ value, onChange, ...fieldProps }: SearchFieldProps) {
  const { formatMessage } = useFormatter();
  // Holds typed text until `value` catches up with it.
  const [pendingText, setPendingText] = useState<string>();
  if (pendingText === value) {
    setPendingText(undefined);
  }
  const text = pendingText ?? value;
  const commitText = useEffectEvent(onChange);

  useEffect(() => {
    if (pendingText === undefined) {
      return;
    }
    const timer = setTimeout(() => commitText(pendingText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [pendingText]);

  return (
    <TextField
      {...fieldProps}
      hideLabel
      role="searchbox"
      icon="search"
      placeholder={formatMessage('common.search')}
      autoCorrect={false}
      maxLength={LIMITS.nameLength}
      value={text}
      onChangeText={setPendingText}
      accessory={
        text !== '' && (
          <IconButton
            icon="x"
            label={formatMessage('common.clear')}
            color="muted"
            onPress={() => setPendingText('')}
          />
        )
      }
    />
  );
}
