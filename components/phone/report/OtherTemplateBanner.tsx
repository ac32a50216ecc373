import { Banner } from '@/components/ui/Banner';
import { useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { useAppointment } from '@/hooks/phone/agenda';

import type { DraftProps } from './draftParts';

/** Says that the appointment now has another named template than the one its draft began with. */
export function OtherTemplateBanner({ draft, template }: DraftProps) {
  const appointment = useAppointment(draft.appointmentId);
  const defaultId = useEngineState(
    ({ replica }) => replica.records.templates.find(({ isDefault }) => isDefault)?.namedTemplateId,
  );
  const currentId = appointment && (appointment.namedTemplateId ?? defaultId);

  if (!currentId || template.namedTemplateId === null || template.namedTemplateId === currentId) {
    return null;
  }
  return (
    <Banner tone="info" title="The office chose another form for this appointment.">
      You can still submit this draft. To fill in the other form instead, discard it.
    </Banner>
  );
}
