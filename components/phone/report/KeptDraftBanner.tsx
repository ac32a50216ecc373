import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/FormatterContext';
import { useStoredAgenda } from '@/contexts/phone/StoredAgendaContext';

/** Says that a draft outlives the cancellation or reassignment of its appointment. */
export function KeptDraftBanner({ appointmentId }: { appointmentId: string }) {
  const { formatMessage } = useFormatter();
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
      ? formatMessage('report.endedWithNoAccess')
      : formatMessage('work.cancelledByOffice');
  return (
    <Banner tone="info" title={isOnAgenda ? cancellation : formatMessage('report.appointmentGone')}>
      {formatMessage('report.draftKept')}
    </Banner>
  );
}
