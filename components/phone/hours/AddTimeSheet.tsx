import { KIND_LABELS } from '@crewdocket/domain/rules/hours/entryText';
import { TIME_KINDS } from '@crewdocket/domain/schemas/clockFact';
import { format } from 'date-fns/format';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormSheet } from '@/components/phone/FormSheet';
import { FormBody } from '@/components/shared/form/FormBody';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useStoredAgenda } from '@/contexts/phone/StoredAgendaContext';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { proposalFormSchema, type ProposalFormValues } from '@/lib/phone/hours/proposalForm';
import { buildSubject, queueProposal } from '@/lib/phone/hours/queueTime';
import { showToast } from '@/lib/toasts';

const KIND_OPTIONS = TIME_KINDS.map((value) => ({ value, label: KIND_LABELS[value] }));

interface AddTimeSheetProps {
  initialValues: ProposalFormValues;
  onClose: () => void;
}

export function AddTimeSheet({ initialValues, onClose }: AddTimeSheetProps) {
  const engine = useEngine();
  const { appointments } = useStoredAgenda();
  const { form, control, submit, isSubmitting, formError } = useValidatedForm({
    schema: proposalFormSchema,
    defaultValues: initialValues,
    async onSubmit({ kind, appointmentId, note, ...times }) {
      const appointment = appointments.find(({ id }) => kind !== 'other' && id === appointmentId);
      await queueProposal(engine, { ...buildSubject(kind, appointment, note), ...times });
      showToast('Time added');
      onClose();
    },
  });
  const { isDirty } = form.formState;

  const [kind, date, chosenId] = useWatch({ control, name: ['kind', 'date', 'appointmentId'] });
  const toDate = (instant: string) => format(instant, 'yyyy-MM-dd');
  const appointmentOptions = appointments
    .filter(
      ({ id, startsAt, endsAt }) =>
        id === chosenId || (toDate(startsAt) <= date && date <= toDate(endsAt)),
    )
    .map(({ id, title, client }) => ({
      value: id,
      label: [title, client].filter(Boolean).join(' · '),
    }));

  function renderDateTimeField(name: 'date' | 'startedAt' | 'stoppedAt', label: string) {
    return (
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <DateTimeField
            mode={name === 'date' ? 'date' : 'time'}
            label={label}
            value={field.value}
            error={fieldState.error?.message}
            containerStyle={name !== 'date' && styles.fill}
            onChange={field.onChange}
          />
        )}
      />
    );
  }

  return (
    <FormSheet
      title="Add time"
      submitButton={{ label: 'Send to the office', loading: isSubmitting, onPress: submit }}
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      <AppText color="muted">Time that you add counts once the office accepts it.</AppText>
      <FormBody error={formError} onSubmit={submit}>
        <SegmentedControl
          label="Kind of time"
          options={KIND_OPTIONS}
          value={kind}
          onChange={(value) => form.setValue('kind', value)}
        />
        {renderDateTimeField('date', 'Day')}
        {kind !== 'other' && (
          <Controller
            control={control}
            name="appointmentId"
            render={({ field, fieldState }) => (
              <SelectField
                label="Which job"
                emptyLabel={appointmentOptions.length === 0 ? 'No job on this day' : 'Choose a job'}
                options={appointmentOptions}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        )}
        <Row align="flex-start">
          {renderDateTimeField('startedAt', 'From')}
          {renderDateTimeField('stoppedAt', 'Until')}
        </Row>
        <FormTextField control={control} name="note" label="Note" placeholder="Optional" />
      </FormBody>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
