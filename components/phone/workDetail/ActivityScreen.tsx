import { useLocalSearchParams } from 'expo-router';

import { PhonePage } from '@/components/phone/PhonePage';
import { Banner } from '@/components/ui/Banner';
import { PriorityTag } from '@/components/ui/StatusChip';
import { useFormatter } from '@/contexts/FormatterContext';
import { useActivity, useMarkSeen } from '@/hooks/phone/agenda';

import { ActivityActions } from './ActivityActions';
import { AppointmentReports } from './AppointmentReports';
import { TextSection, WorkSummary } from './detailParts';
import { LinkedAppointmentActions } from './LinkedAppointmentActions';
import { MissingItemPage } from './MissingItemPage';

export function ActivityScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formatInstant } = useFormatter();
  const activity = useActivity(id);
  useMarkSeen(activity);
  if (activity === undefined) {
    return <MissingItemPage title="Activity" itemId={id} />;
  }

  const { dueAt, priority, appointmentId, appointmentHeading } = activity;
  const hasActions = activity.status === 'open' || appointmentHeading !== null;
  return (
    <PhonePage back title="Activity" footer={hasActions && <ActivityActions activity={activity} />}>
      {activity.appointmentState?.isCancelled && (
        <Banner>The appointment for this activity was cancelled.</Banner>
      )}
      <WorkSummary
        item={activity}
        details={[
          { icon: 'clock', label: 'Due', value: formatInstant(dueAt, 'dayTime') },
          { icon: 'flag', label: 'Priority', value: <PriorityTag priority={priority} /> },
          { icon: 'calendar', label: 'Appointment', value: appointmentHeading?.title },
          { icon: 'briefcase', label: 'Client', value: appointmentHeading?.client },
          { icon: 'map-pin', label: 'Address', value: appointmentHeading?.address },
        ]}
      />
      <LinkedAppointmentActions activity={activity} />
      <TextSection title="Description" text={activity.description} />
      {appointmentId !== null && <AppointmentReports appointmentId={appointmentId} />}
    </PhonePage>
  );
}
