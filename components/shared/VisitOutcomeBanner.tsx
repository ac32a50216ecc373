import type { Appointment } from '@crewdocket/domain/schemas/appointment';

import { Banner } from '@/components/ui/Banner';
import { OUTCOME_DISPLAY } from '@/constants/visitOutcomes';

/** Says how the visit ended, unless it was simply finished. */
export function VisitOutcomeBanner({ appointment }: { appointment: Appointment }) {
  const { outcome, outcomeNote } = appointment;
  if (outcome === null) {
    return null;
  }
  const { label, icon } = OUTCOME_DISPLAY[outcome];
  return (
    <Banner icon={icon} title={label}>
      {outcomeNote !== '' && `\n${outcomeNote}`}
    </Banner>
  );
}
