import { useLocalSearchParams } from 'expo-router';

import { PhonePage } from '@/components/phone/PhonePage';
import { EarlierReports } from '@/components/phone/report/EarlierReports';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAppointment, useMarkSeen } from '@/hooks/phone/agenda';
import { formatDestination } from '@/lib/phone/agenda/externalLinks';

import { AppointmentActions } from './AppointmentActions';
import { AppointmentAttachments } from './AppointmentAttachments';
import { AppointmentBanners } from './AppointmentBanners';
import { AppointmentReports } from './AppointmentReports';
import { ChangeActions } from './ChangeActions';
import { ClockCard } from './ClockCard';
import { ContactActions } from './ContactActions';
import { TextSection, WorkSummary } from './detailParts';
import { LinkedActivities } from './LinkedActivities';
import { MissingItemPage } from './MissingItemPage';
import { ReturnVisitCard } from './ReturnVisitCard';

export function AppointmentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { formatTimeSpan } = useFormatter();
  const appointment = useAppointment(id);
  useMarkSeen(appointment);
  if (appointment === undefined) {
    return <MissingItemPage title="Appointment" itemId={id} />;
  }

  const { startsAt, endsAt, client, clientPhone } = appointment;
  return (
    <PhonePage back title="Appointment" footer={<AppointmentActions appointment={appointment} />}>
      <AppointmentBanners appointment={appointment} />
      <WorkSummary
        item={appointment}
        details={[
          { icon: 'clock', label: 'When', value: formatTimeSpan(startsAt, endsAt) },
          { icon: 'briefcase', label: 'Client', value: client },
          { icon: 'phone', label: 'Phone', value: clientPhone },
          { icon: 'map-pin', label: 'Address', value: formatDestination(appointment) },
        ]}
      >
        <ClockCard appointment={appointment} />
      </WorkSummary>
      <ContactActions appointment={appointment} />
      <ChangeActions appointment={appointment} />
      <ReturnVisitCard appointmentId={id} />
      <TextSection title="Access notes" text={appointment.accessNotes} />
      <TextSection title="Notes" text={appointment.notes} />
      <LinkedActivities appointmentId={id} />
      <AppointmentAttachments appointmentId={id} />
      <AppointmentReports appointmentId={id} />
      <EarlierReports appointmentId={id} />
    </PhonePage>
  );
}
