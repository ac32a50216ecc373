import { LIMITS } from '@crewdocket/domain/limits';
import { isStartedOrReported } from '@crewdocket/domain/rules/repeat';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { StyleSheet } from 'react-native';

import { AddressField } from '@/components/console/clients/AddressField';
import { FormPanel } from '@/components/console/FormPanel';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { Banner } from '@/components/ui/Banner';
import { Row } from '@/components/ui/Layout';
import { useAppointmentForm } from '@/hooks/console/planner/useAppointmentForm';
import type { AppointmentFormValues } from '@/lib/console/planner/appointmentForm';

import { SeriesScopeField } from '../SeriesScopeField';
import { AppointmentClientField } from './AppointmentClientField';
import { ProjectField } from './ProjectField';
import { RepeatFields } from './RepeatFields';
import { SchedulingFields } from './SchedulingFields';

interface AppointmentFormProps {
  /** Omitted for a new appointment, which starts from `newValues`. */
  record?: Appointment;
  newValues: AppointmentFormValues;
  onClose: () => void;
}

export function AppointmentForm({ record, newValues, onClose }: AppointmentFormProps) {
  const { form, control, scope, setScope, ...submission } = useAppointmentForm(record, newValues);

  function renderSeriesScope(visit: Appointment) {
    if (isStartedOrReported(visit) && scope === 'single') {
      return (
        <Banner tone="info" icon="repeat">
          Work on this visit has begun, so your changes apply to it alone. To change the series,
          open a later visit.
        </Banner>
      );
    }
    return <SeriesScopeField value={scope} onChange={setScope} />;
  }

  return (
    <FormPanel
      title={record ? 'Edit appointment' : 'New appointment'}
      submitLabel="Save appointment"
      form={submission}
      onClose={onClose}
    >
      {record?.seriesId && renderSeriesScope(record)}
      <FormTextField
        autoFocus
        control={control}
        name="title"
        label="Title"
        maxLength={LIMITS.nameLength}
      />
      <AppointmentClientField form={form} />
      <AddressField control={control} name="address" coordinatesName="coordinates" />
      <SchedulingFields form={form} appointmentId={record?.id} />
      <ProjectField control={control} name="projectId" />
      {!record && <RepeatFields control={control} />}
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
      <FormTextField
        multiline
        control={control}
        name="notes"
        label="Notes"
        maxLength={LIMITS.longTextLength}
      />
    </FormPanel>
  );
}

const styles = StyleSheet.create({ halfField: { flex: 1 } });
