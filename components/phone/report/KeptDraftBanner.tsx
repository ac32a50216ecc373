import { Banner } from '@/components/ui/Banner';
import { useStoredAgenda } from '@/contexts/phone/StoredAgendaContext';

/** Says that a draft outlives the cancellation or reassignment of its appointment. */
export function KeptDraftBanner({ appointmentId }: { appointmentId: string }) {
  const { appointments, activities } = useStoredAgenda();
  const appointment = appointments.find(({ id }) => id === appointmentId);
  const isOnAgenda =
    appointment !== undefined ||
    activities.some((activity) => activity.appointmentId === appointmentId);

  if (isOnAgenda && appointment?.status !== 'cancelled') {
    return null;
  }
  const cancellation =
    appointment?.outcome === 'no_access'
      ? 'This visit ended with no access.'
      : 'The office cancelled this appointment.';
  return (
    <Banner
      tone="info"
      title={isOnAgenda ? cancellation : 'This appointment is no longer on your agenda.'}
    >
      Your draft is kept, and you can still submit it.
    </Banner>
  );
}
