import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormSelectField } from '@/components/console/form/FormSelectField';
import { FormDateField } from '@/components/console/FormDateField';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Layout';
import type { AppointmentFormState } from '@/hooks/console/planner/useAppointmentForm';
import { describeVisits } from '@/lib/console/planner/repeatForm';

const UNIT_OPTIONS = [
  { value: 'day', label: 'Daily' },
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
  { value: 'year', label: 'Yearly' },
];

const END_OPTIONS = [
  { value: 'count', label: 'After a number' },
  { value: 'until', label: 'On a date' },
];

const NUMBER_INPUT = { inputMode: 'numeric', maxLength: 4, selectTextOnFocus: true } as const;

type RepeatFieldsProps = Pick<AppointmentFormState, 'control'>;

function RepeatEndFields({ control }: RepeatFieldsProps) {
  const [start, repeat] = useWatch({ control, name: ['startsAt', 'repeat'] });
  const { errors } = useFormState({ control });

  return (
    <Column gap={6}>
      <Row align="flex-start">
        <FormSelectField
          control={control}
          name="repeat.end"
          label="Series ends"
          options={END_OPTIONS}
          containerStyle={styles.field}
        />
        {repeat.end === 'count' ? (
          <FormTextField
            {...NUMBER_INPUT}
            control={control}
            name="repeat.count"
            label="Number of visits"
            containerStyle={styles.field}
          />
        ) : (
          <FormDateField
            control={control}
            name="repeat.until"
            label="Last date"
            containerStyle={styles.field}
          />
        )}
      </Row>
      <AppText aria-live="polite" variant="caption" color="muted">
        {errors.repeat === undefined && describeVisits(start.date, repeat)}
      </AppText>
    </Column>
  );
}

export function RepeatFields({ control }: RepeatFieldsProps) {
  const unit = useWatch({ control, name: 'repeat.unit' });
  const isRepeating = unit !== '';

  return (
    <>
      <Row align="flex-start">
        <FormSelectField
          control={control}
          name="repeat.unit"
          label="Repeat"
          emptyLabel="Does not repeat"
          options={UNIT_OPTIONS}
          containerStyle={styles.field}
        />
        {isRepeating && (
          <FormTextField
            {...NUMBER_INPUT}
            control={control}
            name="repeat.interval"
            label={`Every (${unit}s)`}
            containerStyle={styles.field}
          />
        )}
      </Row>
      {isRepeating && <RepeatEndFields control={control} />}
    </>
  );
}

const styles = StyleSheet.create({ field: { flex: 1 } });
