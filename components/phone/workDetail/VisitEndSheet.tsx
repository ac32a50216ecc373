import { getErrorMessage } from '@crewdocket/domain/errors';
import { LIMITS } from '@crewdocket/domain/limits';
import { VISIT_OUTCOMES, type Appointment } from '@crewdocket/domain/schemas/appointment';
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
import { OUTCOME_DISPLAY } from '@/constants/visitOutcomes';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useReportRequirement } from '@/hooks/phone/reports';
import { useFillReport } from '@/hooks/phone/useFillReport';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { describeError } from '@/lib/errorMessages';
import { listOtherAssignees } from '@/lib/phone/agenda/assignees';
import { queueVisitEnd, type VisitEnd } from '@/lib/phone/outbox/queueAppointments';
import { showToast } from '@/lib/toasts';

import { OptionCard } from './OptionCard';

const VISIT_ENDS = ['finished', ...VISIT_OUTCOMES] as const;

const OPTIONS = {
  finished: {
    label: 'Finished',
    icon: 'check-circle',
    hint: 'Nothing is left to do',
    notePlaceholder: undefined,
    submitLabel: 'Mark done',
    toast: 'Appointment marked done',
  },
  return_visit: {
    ...OUTCOME_DISPLAY.return_visit,
    hint: 'The office will book it',
    notePlaceholder: 'What is still needed?',
    submitLabel: 'Mark done and tell the office',
    toast: 'Marked done. The office will book another visit.',
  },
  no_access: {
    ...OUTCOME_DISPLAY.no_access,
    hint: 'Nobody was there, or no way in',
    notePlaceholder: 'What happened? (optional)',
    submitLabel: 'Cancel visit and tell the office',
    toast: 'Visit cancelled. Your hours are kept.',
  },
} as const;

const formSchema = z
  .object({ end: z.enum(VISIT_ENDS), note: outcomeNoteSchema })
  .refine(({ end, note }) => end !== 'return_visit' || note !== '', {
    path: ['note'],
    error: 'Say what is still needed',
  });
type Values = z.infer<typeof formSchema>;

function describeConsequence(appointment: Appointment, userId: string): string {
  const names = listOtherAssignees(appointment, userId).map(({ displayName }) => displayName);
  return names.length === 0
    ? 'This stops your clock. Only the office can reopen the job.'
    : `This closes it for ${names.join(', ')} too, who will be told. It stops only your own clock. Only the office can reopen the job.`;
}

/** Why the appointment cannot be marked done yet, if there is a reason. */
function useDoneObstacle(appointment: Appointment): string | undefined {
  const isReportRequired = useReportRequirement();
  const [error, isRequired] = attempt(() => isReportRequired(appointment));
  if (error !== null) {
    return describeError(error);
  }
  return isRequired ? getErrorMessage('report_required') : undefined;
}

interface VisitEndSheetProps {
  appointment: Appointment;
  initialEnd?: VisitEnd;
  onEnded?: () => void;
  onClose: () => void;
}

/** Every Mark done button of an appointment opens this. */
export function VisitEndSheet(props: VisitEndSheetProps) {
  const { appointment, initialEnd = 'finished', onEnded, onClose } = props;
  const engine = useEngine();
  const fillReport = useFillReport();
  const doneObstacle = useDoneObstacle(appointment);
  const { form, control, submit, isSubmitting, formError } = useValidatedForm<Values, Values>({
    schema: formSchema,
    defaultValues: { end: initialEnd, note: '' },
    async onSubmit(values) {
      await queueVisitEnd(engine, appointment, values);
      onClose();
      onEnded?.();
      showToast(OPTIONS[values.end].toast);
    },
  });
  const selectedEnd = useWatch({ control, name: 'end' });
  const note = useWatch({ control, name: 'note' });
  const { notePlaceholder, submitLabel } = OPTIONS[selectedEnd];
  const obstacle = selectedEnd === 'no_access' ? undefined : doneObstacle;

  function openReport(): void {
    onClose();
    fillReport(appointment.id, getHeading(appointment));
  }

  const noteField = notePlaceholder !== undefined && obstacle === undefined && (
    <FormTextField
      hideLabel
      multiline
      control={control}
      name="note"
      label="Note for the office"
      placeholder={notePlaceholder}
      maxLength={LIMITS.shortTextLength}
      style={styles.note}
    />
  );

  return (
    <FormSheet
      title="How did the visit end?"
      submitButton={
        obstacle === undefined
          ? { label: submitLabel, loading: isSubmitting, onPress: submit }
          : { label: 'Fill report', icon: 'edit-3', onPress: openReport }
      }
      hasUnsavedInput={note.trim() !== ''}
      onClose={onClose}
    >
      <FormBody error={formError} onSubmit={submit}>
        <Column role="radiogroup" aria-label="How the visit ended" gap={10}>
          {VISIT_ENDS.map((end) => (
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
            {describeConsequence(appointment, engine.userId)}
          </AppText>
        ) : (
          <Banner tone="info">{obstacle}</Banner>
        )}
      </FormBody>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ note: { minHeight: 68 } });
