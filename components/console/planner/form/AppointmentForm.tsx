import { LIMITS } from '@crewdocket/domain/limits';
import { isStartedOrReported } from '@crewdocket/domain/rules/repeat';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { SeriesSummary } from '@crewdocket/domain/schemas/series';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AddressField } from '@/components/console/clients/AddressField';
import { FormPanel } from '@/components/console/FormPanel';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Layout';
import { useAppointmentForm } from '@/hooks/console/planner/useAppointmentForm';
import { useSeriesPreview } from '@/hooks/console/planner/useSeriesPreview';
import type { AppointmentFormValues } from '@/lib/console/planner/appointmentForm';

import { SeriesScopeField } from '../SeriesScopeField';
import { AppointmentClientField } from './AppointmentClientField';
import { OverwriteDialog } from './OverwriteDialog';
import { ProjectField } from './ProjectField';
import { RepeatFields } from './RepeatFields';
import { SchedulingFields } from './SchedulingFields';
import { TemplateField, TitleField } from './templateFields';

interface AppointmentFormProps {
  /** Omitted for a new appointment, which starts from `newValues`. */
  record?: Appointment;
  /** The series of `record`. */
  series?: SeriesSummary;
  newValues: AppointmentFormValues;
  onClose: () => void;
}

export function AppointmentForm({ record, series, newValues, onClose }: AppointmentFormProps) {
  const { form, control, overwriteQuestion, ...submission } = useAppointmentForm(
    record,
    newValues,
    series,
  );
  const { value: scope, onChange: setScope } = useController({ control, name: 'scope' }).field;
  const seriesPreview = useSeriesPreview(form, record);
  const hasBegun = record !== undefined && isStartedOrReported(record);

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
      title={record ? 'Edit appointment' : 'New appointment'}
      submitLabel="Save appointment"
      form={submission}
      onClose={onClose}
    >
      {record?.status === 'cancelled' && (
        <Banner>This appointment is cancelled. Saving does not reopen it.</Banner>
      )}
      {renderSeriesScope()}
      <TitleField form={form} />
      <AppointmentClientField form={form} />
      <AddressField control={control} name="address" coordinatesName="coordinates" />
      <SchedulingFields
        form={form}
        appointmentId={record?.id}
        isSeries={seriesPreview.rule !== undefined}
      />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label="Notes"
        maxLength={LIMITS.longTextLength}
      />
      {scope !== 'single' && !hasBegun && <RepeatFields form={form} series={seriesPreview} />}
      <ProjectField control={control} name="projectId" />
      <TemplateField form={form} />
      <Row align="flex-start">
        <FormTextField
          control={control}
          name="clientPhone"
          label="Phone"
          inputMode="tel"
          autoComplete="off"
          maxLength={LIMITS.nameLength}
          containerStyle={styles.halfField}
        />
        <FormTextField
          control={control}
          name="coordinates"
          label="Coordinates"
          placeholder="lat, lng"
          maxLength={LIMITS.nameLength}
          containerStyle={styles.halfField}
        />
      </Row>
      {overwriteQuestion && <OverwriteDialog {...overwriteQuestion} />}
    </FormPanel>
  );
}

const styles = StyleSheet.create({ halfField: { flex: 1 } });
