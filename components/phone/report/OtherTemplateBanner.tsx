import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngineState } from '@/contexts/phone/PhoneEngineContext';
import { useAppointment } from '@/hooks/phone/agenda';

import type { DraftProps } from './draftParts';

/** Says that the appointment now has another named template than the one its draft began with. */
export function OtherTemplateBanner({ draft, template }: DraftProps) {
  const { formatMessage } = useFormatter();
  const appointment = useAppointment(draft.appointmentId);
  const defaultId = useEngineState(
    ({ replica }) => replica.records.templates.find(({ isDefault }) => isDefault)?.namedTemplateId,
  );
  const currentId = appointment && (appointment.namedTemplateId ?? defaultId);

  if (!currentId || template.namedTemplateId === null || template.namedTemplateId === currentId) {
    return null;
  }
  return (
    <Banner tone="info" title={formatMessage('report.otherTemplate')}>
      {formatMessage('report.otherTemplateHelp')}
    </Banner>
  );
}
