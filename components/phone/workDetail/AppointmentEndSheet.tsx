import { defineIssueText } from '@crewdocket/domain/i18n/issues';
import { createMessage, type Message } from '@crewdocket/domain/i18n/message';
import type { Translator } from '@crewdocket/domain/i18n/translator';
import { LIMITS } from '@crewdocket/domain/limits';
import { APPOINTMENT_OUTCOMES, type Appointment } from '@crewdocket/domain/schemas/appointment';
import { getHeading } from '@crewdocket/domain/schemas/heading';
import { outcomeNoteSchema } from '@crewdocket/domain/schemas/phoneAppointment';
import { attempt } from 'es-toolkit/util/attempt';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormSheet } from '@/components/phone/FormSheet';
import { FormBody } from '@/components/shared/form/FormBody';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Layout';
import { OUTCOME_DISPLAY } from '@/constants/appointmentOutcomes';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useReportRequirement } from '@/hooks/phone/reports';
import { useFillReport } from '@/hooks/phone/useFillReport';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { explainError } from '@/lib/errorMessages';
import { listColleagueNames } from '@/lib/phone/agenda/assignees';
import { queueAppointmentEnd, type AppointmentEnd } from '@/lib/phone/outbox/queueAppointments';
import { showToast } from '@/lib/toasts';

import { OptionCard } from './OptionCard';

const APPOINTMENT_ENDS = ['finished', ...APPOINTMENT_OUTCOMES] as const;

const OPTIONS = {
  finished: {
    labelCode: 'outcome.finished',
    icon: 'check-circle',
    hintCode: 'outcome.finishedHint',
    placeholderCode: undefined,
    submitCode: 'work.markDone',
    toastCode: 'outcome.finishedToast',
  },
  return_visit: {
    ...OUTCOME_DISPLAY.return_visit,
    hintCode: 'outcome.returnVisitHint',
    placeholderCode: 'outcome.returnVisitNote',
    submitCode: 'outcome.returnVisitSubmit',
    toastCode: 'outcome.returnVisitToast',
  },
  no_access: {
    ...OUTCOME_DISPLAY.no_access,
    hintCode: 'outcome.noAccessHint',
    placeholderCode: 'outcome.noAccessNote',
    submitCode: 'outcome.noAccessSubmit',
    toastCode: 'outcome.noAccessToast',
  },
} as const;

const formSchema = z
  .object({ end: z.enum(APPOINTMENT_ENDS), note: outcomeNoteSchema })
  .refine(({ end, note }) => end !== 'return_visit' || note !== '', {
    path: ['note'],
    error: defineIssueText('validation.returnVisitNote'),
  });
type Values = z.infer<typeof formSchema>;

function describeConsequence(
  appointment: Appointment,
  userId: string,
  translator: Translator,
): string {
  const { formatMessage } = translator;
  const names = listColleagueNames(appointment, userId, translator);
  return names.length === 0
    ? formatMessage('outcome.consequence')
    : formatMessage('outcome.sharedConsequence', { names: names.join(', ') });
}

/** Why the appointment cannot be marked done yet, if there is a reason. */
function useDoneObstacle(appointment: Appointment): Message | undefined {
  const isReportRequired = useReportRequirement();
  const [error, isRequired] = attempt(() => isReportRequired(appointment));
  if (error !== null) {
    return explainError(error);
  }
  return isRequired ? createMessage('error.reportRequired') : undefined;
}

interface AppointmentEndSheetProps {
  appointment: Appointment;
  initialEnd?: AppointmentEnd;
  onEnded?: () => void;
  onClose: () => void;
}

/** Every Mark done button of an appointment opens this. */
export function AppointmentEndSheet(props: AppointmentEndSheetProps) {
  const { appointment, initialEnd = 'finished', onEnded, onClose } = props;
  const engine = useEngine();
  const formatter = useFormatter();
  const { formatMessage, renderMessage } = formatter;
  const fillReport = useFillReport();
  const doneObstacle = useDoneObstacle(appointment);
  const { form, control, submit, isSubmitting, formError } = useValidatedForm<Values, Values>({
    schema: formSchema,
    defaultValues: { end: initialEnd, note: '' },
    async onSubmit(values) {
      await queueAppointmentEnd(engine, appointment, values);
      onClose();
      onEnded?.();
      showToast(formatMessage(OPTIONS[values.end].toastCode));
    },
  });
  const selectedEnd = useWatch({ control, name: 'end' });
  const note = useWatch({ control, name: 'note' });
  const { placeholderCode, submitCode } = OPTIONS[selectedEnd];
  const obstacle = selectedEnd === 'no_access' ? undefined : doneObstacle;

  function openReport(): void {
    onClose();
    fillReport(appointment.id, getHeading(appointment));
  }

  const noteField = placeholderCode !== undefined && obstacle === undefined && (
    <FormTextField
      hideLabel
      multiline
      control={control}
      name="note"
      label={formatMessage('outcome.note')}
      placeholder={formatMessage(placeholderCode)}
      maxLength={LIMITS.shortTextLength}
      style={styles.note}
    />
  );

  return (
    <FormSheet
      title={formatMessage('outcome.title')}
      submitButton={
        obstacle === undefined
          ? { label: formatMessage(submitCode), loading: isSubmitting, onPress: submit }
          : { label: formatMessage('work.fillReport'), icon: 'edit-3', onPress: openReport }
      }
      hasUnsavedInput={note.trim() !== ''}
      onClose={onClose}
    >
      <FormBody error={formError} onSubmit={submit}>
        <Column role="radiogroup" aria-label={formatMessage('outcome.options')} gap={10}>
          {APPOINTMENT_ENDS.map((end) => (
            <OptionCard
              key={end}
              option={OPTIONS[end]}
              isSelected={end === selectedEnd}
              onSelect={() => form.reset({ end, note })}
            >
              {end === selectedEnd && noteField}
            </OptionCard>
          ))}
        </Column>
        {obstacle === undefined ? (
          <AppText variant="label" color="muted">
            {describeConsequence(appointment, engine.userId, formatter)}
          </AppText>
        ) : (
          <Banner tone="info">{renderMessage(obstacle)}</Banner>
        )}
      </FormBody>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 68 } });
