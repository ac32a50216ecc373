import type { Appointment } from '@crewdocket/domain/schemas/appointment';

import { AppointmentOutcomeBanner } from '@/components/shared/AppointmentOutcomeBanner';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useRefusalMessage } from '@/hooks/phone/agenda';
import { queueAppointmentEdit } from '@/lib/phone/outbox/queueAppointments';
import { showErrorToast } from '@/lib/toasts';

export function AppointmentBanners({ appointment }: { appointment: Appointment }) {
  const { formatMessage } = useFormatter();
  const engine = useEngine();
  const refusalMessage = useRefusalMessage(appointment.id);
  const isCancelledByOffice =
    appointment.status === 'cancelled' && appointment.outcome !== 'no_access';
  const sendAgain = () =>
    void queueAppointmentEdit(engine, appointment, appointment).catch(showErrorToast);

  return (
    <>
      {refusalMessage !== undefined && (
        <>
          <Banner tone="danger" title={formatMessage('appointmentForm.refusedTitle')}>
            {formatMessage('appointmentForm.refusedHelp', { reason: refusalMessage })}
          </Banner>
          <Button
            label={formatMessage('appointmentForm.sendAgain')}
            icon="refresh-cw"
            variant="secondary"
            onPress={sendAgain}
          />
        </>
      )}
      {isCancelledByOffice && <Banner>{formatMessage('work.cancelledByOffice')}</Banner>}
      <AppointmentOutcomeBanner appointment={appointment} />
    </>
  );
}
