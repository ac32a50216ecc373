import type { Appointment } from '@crewdocket/domain/schemas/appointment';

import { Banner } from '@/components/ui/Banner';
import { OUTCOME_DISPLAY } from '@/constants/appointmentOutcomes';
import { useFormatter } from '@/contexts/FormatterContext';

/** Says how the appointment ended, unless it was simply finished. */
export function AppointmentOutcomeBanner({ appointment }: { appointment: Appointment }) {
  const { formatMessage } = useFormatter();
  const { outcome, outcomeNote } = appointment;
  if (outcome === null) {
    return null;
  }
  const { labelCode, icon } = OUTCOME_DISPLAY[outcome];
  return (
    <Banner icon={icon} title={formatMessage(labelCode)}>
      {outcomeNote !== '' && `\n${outcomeNote}`}
    </Banner>
  );
}
