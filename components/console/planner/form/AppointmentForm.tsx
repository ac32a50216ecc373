import { isStartedOrReported } from '@crewdocket/domain/rules/repeat';
import { shiftInstant } from '@crewdocket/domain/rules/timeSpan';
import { toInstant, toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { SeriesSummary } from '@crewdocket/domain/schemas/series';
import type { WorkRequest } from '@crewdocket/domain/schemas/workRequest';
import { millisecondsInMinute } from 'date-fns/constants';
import { FormProvider, useController } from 'react-hook-form';

import { FormPanel } from '@/components/console/FormPanel';
import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/contexts/AccountContext';
import { useAppointmentForm } from '@/hooks/console/planner/useAppointmentForm';
import { useSeriesPreview } from '@/hooks/console/planner/useSeriesPreview';
import type { AppointmentFormValues } from '@/lib/console/planner/appointmentForm';
import { isCompleteDateTime } from '@/lib/console/planner/workForm';

import { SeriesScopeField } from '../SeriesScopeField';
import { OverwriteDialog } from './OverwriteDialog';
import { RepeatFields } from './RepeatFields';
import { SchedulingFields } from './SchedulingFields';
import { MainDetailFields, NotesField, OtherDetailFields } from './workDetailFields';

interface AppointmentFormProps {
  /** Omitted for a new appointment, which starts from `newValues`. */
  record?: Appointment;
  /** The series of `record`. */
  series?: SeriesSummary;
  /** The request that saving a new appointment books. */
  workRequest?: WorkRequest;
  newValues: AppointmentFormValues;
  onClose: () => void;
}

export function AppointmentForm(props: AppointmentFormProps) {
  const { record, series, workRequest, newValues, onClose } = props;
  const { timeZone } = useAccount().company;
  const { form, control, overwriteQuestion, ...submission } = useAppointmentForm(
    record,
    newValues,
    series,
    workRequest,
  );
  const { value: scope, onChange: setScope } = useController({ control, name: 'scope' }).field;
  const seriesPreview = useSeriesPreview(form, record);
  const hasBegun = record !== undefined && isStartedOrReported(record);
  const canRepeat = scope !== 'single' && !hasBegun && workRequest === undefined;
  const newTitle = workRequest ? 'Book request' : 'New appointment';

  function setLength(minuteCount: number): void {
    const start = form.getValues('startsAt');
    if (isCompleteDateTime(start)) {
      const end = shiftInstant(toInstant(start, timeZone), minuteCount * millisecondsInMinute);
      form.setValue('endsAt', toLocalDateTime(end, timeZone), { shouldDirty: true });
    }
  }

  function renderSeriesScope() {
    if (hasBegun && scope === 'single') {
      return (
        <Banner tone="info" icon="repeat">
          Work on this visit has begun, so your changes apply to it alone. To change the series,
          open a later visit.
        </Banner>
      );
    }
    return scope && <SeriesScopeField value={scope} onChange={setScope} />;
  }

  return (
    <FormPanel
      title={record ? 'Edit appointment' : newTitle}
      submitLabel="Save appointment"
      form={submission}
      onClose={onClose}
    >
      {record?.status === 'cancelled' && (
        <Banner>This appointment is cancelled. Saving does not reopen it.</Banner>
      )}
      {renderSeriesScope()}
      <FormProvider {...form}>
        <MainDetailFields onTemplateLength={setLength} />
        <SchedulingFields form={form} appointmentId={record?.id} series={seriesPreview} />
        <NotesField />
        {canRepeat && <RepeatFields form={form} series={seriesPreview} />}
        <OtherDetailFields />
      </FormProvider>
      {overwriteQuestion && <OverwriteDialog {...overwriteQuestion} />}
    </FormPanel>
  );
}
