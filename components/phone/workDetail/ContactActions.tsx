import { findPhoneNumbers } from '@crewdocket/domain/rules/phoneNumbers';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { StyleSheet } from 'react-native';

import { NavigateButton } from '@/components/phone/agenda/NavigateButton';
import { Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { formatDestination } from '@/lib/phone/agenda/externalLinks';

import { CallButton } from './CallButton';

export function ContactActions({ appointment }: { appointment: Appointment }) {
  const { clientPhone } = appointment;
  const phoneNumbers = findPhoneNumbers(clientPhone, useAccount().company.country);
  if (phoneNumbers.length === 0 && formatDestination(appointment) === '') {
    return null;
  }

  return (
    <Row wrap>
      <NavigateButton destination={appointment} variant="secondary" style={styles.button} />
      <CallButton phoneNumbers={phoneNumbers} phoneText={clientPhone} style={styles.button} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, minWidth: '48%' } });
