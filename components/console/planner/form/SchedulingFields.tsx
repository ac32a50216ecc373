import type { LocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import { useRef } from 'react';
import { useController } from 'react-hook-form';

import { LocalDateTimeField } from '@/components/console/LocalDateTimeField';
import { useAccount } from '@/contexts/AccountContext';
import type { AppointmentFormState } from '@/hooks/console/planner/useAppointmentForm';
import { isCompleteDateTime, parseSpan, shiftDateTime } from '@/lib/console/planner/workForm';

import { ClashWarnings } from '../ClashWarnings';
import { AssigneesField } from './AssigneesField';

interface SchedulingFieldsProps {
  form: AppointmentFormState;
  appointmentId: string | undefined;
}

/** When and who, with a warning for each person who is busy then. */
export function SchedulingFields({ form, appointmentId }: SchedulingFieldsProps) {
  const { timeZone } = useAccount().company;
  const { control } = form;
  const start = useController({ control, name: 'startsAt' });
  const end = useController({ control, name: 'endsAt' });
  const assignees = useController({ control, name: 'assigneeIds' });
  // Typing a date passes through incomplete values, from which no length can be read.
  const lastCompleteStartRef = useRef(start.field.value);
  const span = parseSpan(start.field.value, end.field.value, timeZone);

  /** Moves the end together with the start, so that the appointment keeps its length. */
  function changeStart(newStart: LocalDateTime): void {
    if (isCompleteDateTime(start.field.value)) {
      lastCompleteStartRef.current = start.field.value;
    }
    const oldStart = lastCompleteStartRef.current;
    start.field.onChange(newStart);
    if ([oldStart, newStart, end.field.value].every(isCompleteDateTime)) {
      end.field.onChange(shiftDateTime(end.field.value, { from: oldStart, to: newStart }));
    }
  }

  return (
    <>
      <LocalDateTimeField
        {...start.field}
        label="Start"
        error={start.fieldState.error?.message}
        onChange={changeStart}
      />
      <LocalDateTimeField {...end.field} label="End" error={end.fieldState.error?.message} />
      <AssigneesField {...assignees.field} error={assignees.fieldState.error?.message} />
      {span && (
        <ClashWarnings
          assigneeIds={assignees.field.value}
          booking={{ ...span, id: appointmentId }}
        />
      )}
    </>
  );
}
