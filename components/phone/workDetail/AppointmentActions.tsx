import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { getHeading } from '@crewdocket/domain/schemas/heading';
import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import { useFillReport } from '@/hooks/phone/useFillReport';

import { actionStyles } from './actionStyles';
import { AppointmentEndSheet } from './AppointmentEndSheet';
import { StartButton } from './StartButton';

export function AppointmentActions({ appointment }: { appointment: Appointment }) {
  const { formatMessage } = useFormatter();
  const fillReport = useFillReport();
  const [isEnding, setIsEnding] = useState(false);
  const { id, status } = appointment;
  const reportVariant = status === 'in_progress' ? 'primary' : 'secondary';

  return (
    <>
      {status === 'in_progress' && (
        <Button
          label={formatMessage('work.markDone')}
          icon="check"
          variant="secondary"
          style={actionStyles.secondary}
          onPress={() => setIsEnding(true)}
        />
      )}
      <Button
        label={formatMessage('work.fillReport')}
        icon="edit-3"
        variant={reportVariant}
        style={actionStyles[reportVariant]}
        onPress={() => fillReport(id, getHeading(appointment))}
      />
      {status === 'planned' && (
        <StartButton appointment={appointment} style={actionStyles.primary} />
      )}
      {isEnding && (
        <AppointmentEndSheet appointment={appointment} onClose={() => setIsEnding(false)} />
      )}
    </>
  );
}
