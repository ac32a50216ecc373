import type { Appointment } from '@crewdocket/domain/schemas/appointment';

import { VisitOutcomeBanner } from '@/components/shared/VisitOutcomeBanner';
import { Banner } from '@/components/ui/Banner';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useRefusalMessage } from '@/hooks/phone/agenda';
import { queueAppointmentEdit } from '@/lib/phone/outbox/queueAppointments';
import { showErrorToast } from '@/lib/toasts';

export function AppointmentBanners({ appointment }: { appointment: Appointment }) {
  const engine = useEngine();
  const refusalMessage = useRefusalMessage(appointment.id);
  const isCancelledByOffice =
    appointment.status === 'cancelled' && appointment.outcome !== 'no_access';
  const sendAgain = () =>
    void queueAppointmentEdit(engine, appointment, appointment).catch(showErrorToast);

  return (
    <>
      {refusalMessage !== undefined && (
        <Banner
          tone="danger"
          title="The office does not have this job yet."
          action={{ label: 'Send again', onPress: sendAgain }}
        >
          {`Its report and hours are safe on this phone, and are sent with it.\nReason: ${refusalMessage}`}
        </Banner>
      )}
      {isCancelledByOffice && <Banner>The office cancelled this appointment.</Banner>}
      <VisitOutcomeBanner appointment={appointment} />
    </>
  );
}
