import { KIND_LABEL_CODES } from '@crewdocket/domain/rules/hours/entryText';
import { TIME_KINDS } from '@crewdocket/domain/schemas/clockFact';
import { format } from 'date-fns/format';
import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormDateTimeField } from '@/components/phone/FormDateTimeField';
import { FormSheet } from '@/components/phone/FormSheet';
import { FormBody } from '@/components/shared/form/FormBody';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SelectField } from '@/components/ui/SelectField';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useStoredAgenda } from '@/contexts/phone/StoredAgendaContext';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { proposalFormSchema, type ProposalFormValues } from '@/lib/phone/hours/proposalForm';
import { buildSubject, queueProposal } from '@/lib/phone/hours/queueTime';
import { showToast } from '@/lib/toasts';

interface AddTimeSheetProps {
  initialValues: ProposalFormValues;
  onClose: () => void;
}

export function AddTimeSheet({ initialValues, onClose }: AddTimeSheetProps) {
  const { formatMessage } = useFormatter();
  const engine = useEngine();
  const { appointments } = useStoredAgenda();
  const { form, control, submit, isSubmitting, formError } = useValidatedForm({
    schema: proposalFormSchema,
    defaultValues: initialValues,
    async onSubmit({ kind, appointmentId, note, ...times }) {
      const appointment = appointments.find(({ id }) => kind !== 'other' && id === appointmentId);
      await queueProposal(engine, { ...buildSubject(kind, appointment, note), ...times });
      showToast(formatMessage('hours.added'));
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

  return (
    <FormSheet
      title={formatMessage('hours.add')}
      submitButton={{ label: formatMessage('hours.send'), loading: isSubmitting, onPress: submit }}
      hasUnsavedInput={isDirty}
      onClose={onClose}
    >
      <AppText color="muted">{formatMessage('hours.addHelp')}</AppText>
      <FormBody error={formError} onSubmit={submit}>
        <SegmentedControl
          label={formatMessage('hours.kind')}
          options={TIME_KINDS.map((value) => ({
            value,
            label: formatMessage(KIND_LABEL_CODES[value]),
          }))}
          value={kind}
          onChange={(value) => form.setValue('kind', value)}
        />
        <FormDateTimeField
          control={control}
          name="date"
          mode="date"
          label={formatMessage('agenda.day')}
        />
        {kind !== 'other' && (
          <Controller
            control={control}
            name="appointmentId"
            render={({ field, fieldState }) => (
              <SelectField
                label={formatMessage('hours.appointment')}
                emptyLabel={
                  appointmentOptions.length === 0
                    ? formatMessage('hours.noAppointment')
                    : formatMessage('hours.chooseAppointment')
                }
                options={appointmentOptions}
                value={field.value}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        )}
        <Row align="flex-start">
          <FormDateTimeField
            control={control}
            name="startedAt"
            mode="time"
            label={formatMessage('hours.from')}
            containerStyle={styles.fill}
          />
          <FormDateTimeField
            control={control}
            name="stoppedAt"
            mode="time"
            label={formatMessage('hours.until')}
            containerStyle={styles.fill}
          />
        </Row>
        <FormTextField
          control={control}
          name="note"
          label={formatMessage('hours.note')}
          placeholder={formatMessage('common.optional')}
        />
      </FormBody>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
