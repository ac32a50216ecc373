import type { Activity } from '@crewdocket/domain/schemas/activity';

import { NavigateButton } from '@/components/phone/agenda/NavigateButton';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useAppointment } from '@/hooks/phone/agenda';
import { useOpenItem } from '@/hooks/phone/useOpenItem';

import { actionStyles } from './actionStyles';

/** Every assignee of the activity can travel to its appointment. Only the appointment's can open it. */
export function LinkedAppointmentActions({ activity }: { activity: Activity }) {
  const { formatMessage } = useFormatter();
  const { appointmentId, appointmentHeading, appointmentState } = activity;
  const openItem = useOpenItem();
  const appointment = useAppointment(appointmentId ?? '');
  if (appointmentHeading === null) {
    return null;
  }
  const { lat = null, lng = null } = appointmentState ?? {};

  return (
    <Row wrap>
      <NavigateButton
        destination={{ address: appointmentHeading.address, lat, lng }}
        variant="secondary"
        style={actionStyles.secondary}
      />
      {appointment && (
        <Button
          label={formatMessage('work.openAppointment')}
          icon="calendar"
          variant="secondary"
          style={actionStyles.secondary}
          onPress={() => openItem({ itemType: 'appointment', itemId: appointment.id })}
        />
      )}
    </Row>
  );
}
