import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { StyleSheet } from 'react-native';

import { NavigateButton } from '@/components/phone/agenda/NavigateButton';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useExternalActions } from '@/hooks/phone/externalApps';
import { buildCallUrl, formatDestination } from '@/lib/phone/agenda/externalLinks';

export function ContactActions({ appointment }: { appointment: Appointment }) {
  const { startCall } = useExternalActions();
  const callUrl = buildCallUrl(appointment.clientPhone);
  if (callUrl === undefined && formatDestination(appointment) === '') {
    return null;
  }

  return (
    <Row wrap>
      <NavigateButton destination={appointment} variant="secondary" style={styles.button} />
      {callUrl !== undefined && (
        <Button
          label="Call"
          icon="phone"
          variant="secondary"
          style={styles.button}
          onPress={() => startCall(callUrl, appointment.clientPhone)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '48%' } });
