import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DateTimeField } from '@/components/ui/DateTimeField';
import { Row } from '@/components/ui/Layout';
import type { CorrectedTimes, CorrectionFormValues } from '@/lib/hours/correctionForm';

interface CorrectionTimeFieldProps {
  control: Control<CorrectionFormValues, unknown, CorrectedTimes>;
  name: keyof CorrectionFormValues;
  label: string;
}

export function CorrectionTimeField({ control, name, label }: CorrectionTimeFieldProps) {
  const { field, formState } = useController({ control, name });
  const { value, onChange } = field;
  const errors = formState.errors[name];

  return (
    <Row align="flex-start">
      <DateTimeField
        mode="date"
        label={`${label} date`}
        value={value.date}
        error={errors?.date?.message}
        containerStyle={styles.field}
        onChange={(date) => onChange({ ...value, date })}
      />
      <DateTimeField
        mode="time"
        label={`${label} time`}
        value={value.time}
        error={errors?.time?.message ?? errors?.message}
        containerStyle={styles.field}
        onChange={(time) => onChange({ ...value, time })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
