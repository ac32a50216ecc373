import type { LocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import { StyleSheet } from 'react-native';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { Field } from '@/components/ui/Field';
import { Row } from '@/components/ui/Layout';

import { InputFocusTarget, type FocusRef } from './InputFocusTarget';

interface LocalDateTimeFieldProps {
  /** "Start" names the inputs "Start date" and "Start time". */
  label: string;
  value: LocalDateTime;
  error: string | undefined;
  ref: FocusRef;
  onChange: (value: LocalDateTime) => void;
}

export function LocalDateTimeField({
  label,
  value,
  error,
  ref,
  onChange,
}: LocalDateTimeFieldProps) {
  return (
    <InputFocusTarget ref={ref}>
      <Field label={label} error={error}>
        <Row>
          <DateTimeField
            hideLabel
            mode="date"
            label={`${label} date`}
            value={value.date}
            containerStyle={styles.date}
            onChange={(date) => onChange({ ...value, date })}
          />
          <DateTimeField
            hideLabel
            mode="time"
            label={`${label} time`}
            value={value.time}
            containerStyle={styles.time}
            onChange={(time) => onChange({ ...value, time })}
          />
        </Row>
      </Field>
    </InputFocusTarget>
  );
}

const styles = StyleSheet.create({ date: { flex: 5 }, time: { flex: 4 } });
