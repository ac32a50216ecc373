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
  const { formatTimeSpan, formatMessage } = useFormatter();
  const appointment = useAppointment(id);
  useMarkSeen(appointment);
  if (appointment === undefined) {
    return <MissingItemPage title={formatMessage('work.appointment')} itemId={id} />;
  }

  const { startsAt, endsAt, client, clientPhone } = appointment;
  return (
    <PhonePage
      back
      title={formatMessage('work.appointment')}
      footer={<AppointmentActions appointment={appointment} />}
    >
      <AppointmentBanners appointment={appointment} />
      <WorkSummary
        item={appointment}
        details={[
          {
            icon: 'clock',
            label: formatMessage('work.when'),
            value: formatTimeSpan(startsAt, endsAt),
          },
          { icon: 'briefcase', label: formatMessage('common.client'), value: client },
          { icon: 'phone', label: formatMessage('work.phone'), value: clientPhone },
          {
            icon: 'map-pin',
            label: formatMessage('common.address'),
            value: formatDestination(appointment),
          },
        ]}
      >
        <ClockCard appointment={appointment} />
      </WorkSummary>
      <ContactActions appointment={appointment} />
      <ChangeActions appointment={appointment} />
      <ReturnVisitCard appointmentId={id} />
      <TextSection title={formatMessage('work.accessNotes')} text={appointment.accessNotes} />
      <TextSection title={formatMessage('work.notes')} text={appointment.notes} />
      <LinkedActivities appointmentId={id} />
      <AppointmentAttachments appointmentId={id} />
      <AppointmentReports appointmentId={id} />
      <EarlierReports appointmentId={id} />
    </PhonePage>
  );
}
