import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormDateTimeField } from '@/components/phone/FormDateTimeField';
import { Field } from '@/components/ui/Field';
import { Column, Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { useFormatter } from '@/contexts/FormatterContext';
import type { AppointmentForm } from '@/hooks/phone/useAppointmentForm';
import { listDurationChoices } from '@/lib/durations';
import { formatShortDuration } from '@/lib/phone/agenda/durationText';

interface TimeFieldsProps extends AppointmentForm {
  isNowOffered: boolean;
  /** Called once the fields that Later adds are laid out, which may be below the visible area. */
  onExpanded: () => void;
}

export function TimeFields({ form, control, isNowOffered, onExpanded }: TimeFieldsProps) {
  const [isExpanding, setIsExpanding] = useState(false);
  const formatter = useFormatter();
  const { formatMessage } = formatter;
  const [startsNow, duration] = useWatch({ control, name: ['startsNow', 'durationMinutes'] });
  const durationOptions = listDurationChoices(duration).map((minutes) => ({
    value: String(minutes),
    label: formatShortDuration(minutes, formatter),
  }));

  function setStart(start: string): void {
    form.setValue('startsNow', start === 'now');
    setIsExpanding(startsNow && start === 'later');
  }

  function handleLayout(): void {
    if (isExpanding) {
      setIsExpanding(false);
      onExpanded();
    }
  }

  function setDuration(minutes: string): void {
    form.setValue('durationMinutes', Number(minutes), { shouldDirty: true, shouldTouch: true });
  }

  return (
    <>
      {isNowOffered && (
        <Field label={formatMessage('work.when')}>
          <SegmentedControl
            label={formatMessage('work.when')}
            options={[
              { value: 'now', label: formatMessage('agenda.now') },
              { value: 'later', label: formatMessage('appointmentForm.later') },
            ]}
            value={startsNow ? 'now' : 'later'}
            onChange={setStart}
          />
        </Field>
      )}
      {!startsNow && (
        <Column gap={14} onLayout={handleLayout}>
          <FormDateTimeField
            control={control}
            name="date"
            mode="date"
            label={formatMessage('agenda.day')}
          />
          <Row align="flex-start">
            <FormDateTimeField
              control={control}
              name="time"
              mode="time"
              label={formatMessage('appointmentForm.time')}
              containerStyle={styles.column}
            />
            <SelectField
              label={formatMessage('appointmentForm.duration')}
              options={durationOptions}
              value={String(duration)}
              containerStyle={styles.column}
              onChange={setDuration}
            />
          </Row>
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
