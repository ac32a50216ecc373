import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import { useFillReport } from '@/hooks/phone/useFillReport';
import type { AgendaActivity } from '@/lib/phone/agenda/overlay';

import { actionStyles } from './actionStyles';
import { useCompleteActivity } from './useCompleteActivity';

export function ActivityActions({ activity }: { activity: AgendaActivity }) {
  const { formatMessage } = useFormatter();
  const fillReport = useFillReport();
  const { markDone, confirmDialog } = useCompleteActivity();
  const { status, appointmentId, appointmentHeading } = activity;

  return (
    <>
      {appointmentId !== null && appointmentHeading !== null && (
        <Button
          label={formatMessage('work.fillReport')}
          icon="edit-3"
          variant="secondary"
          style={actionStyles.secondary}
          onPress={() => fillReport(appointmentId, appointmentHeading)}
        />
      )}
      {status === 'open' && (
        <Button
          label={formatMessage('work.markDone')}
          icon="check"
          style={actionStyles.primary}
          onPress={() => markDone(activity)}
        />
      )}
      {confirmDialog}
    </>
  );
}
