import type { LocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import { useRef } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { LocalDateTimeField } from '@/components/console/LocalDateTimeField';
import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/contexts/AccountContext';
import type { AppointmentFormState } from '@/hooks/console/planner/useAppointmentForm';
import type { SeriesPreviewState } from '@/hooks/console/planner/useSeriesPreview';
import { useConflicts } from '@/hooks/console/planner/workQueries';
import { filterConflicts } from '@/lib/console/planner/conflictText';
import { isCompleteDateTime, parseSpan, shiftDateTime } from '@/lib/console/planner/workForm';

import { ConflictBanners } from '../ClashWarnings';
import { AssigneesField } from './AssigneesField';

interface SchedulingFieldsProps {
  form: AppointmentFormState;
  appointmentId: string | undefined;
  series: SeriesPreviewState;
}

/** When and who, with a warning for each person who is busy or away then. */
export function SchedulingFields({ form, appointmentId, series }: SchedulingFieldsProps) {
  const { timeZone } = useAccount().company;
  const { control } = form;
  const start = useController({ control, name: 'startsAt' });
  const end = useController({ control, name: 'endsAt' });
  const assigneeIds = useWatch({ control, name: 'assigneeIds' });
  // Typing a date passes through incomplete values, from which no length can be read.
  const lastCompleteStartRef = useRef(start.field.value);
  const span = parseSpan(start.field.value, end.field.value, timeZone);
  const conflicts = useConflicts(span && { ...span, id: appointmentId });
  const { rule, preview } = series;
  // The warnings of a series stand beside its rule, which is out of view from here.
  const hasSeriesWarnings =
    preview && preview.conflicts.length + preview.overlappingStarts.length > 0;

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
      <AssigneesField
        control={control}
        name="assigneeIds"
        searchName="assigneeSearch"
        conflicts={conflicts}
      />
      {hasSeriesWarnings && <Banner>This series has clashes. They are listed under Repeat.</Banner>}
      {rule === undefined && (
        <ConflictBanners isSeries={false} conflicts={filterConflicts(conflicts, assigneeIds)} />
      )}
    </>
  );
}
