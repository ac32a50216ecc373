import type { Appointment } from '@crewdocket/domain/schemas/appointment';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useFormatter } from '@/contexts/FormatterContext';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useIsTravelOffered } from '@/hooks/phone/hours';
import { buildSubject, queueTimerStart } from '@/lib/phone/hours/queueTime';
import { showErrorToast } from '@/lib/toasts';

interface OnMyWayButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  appointment: Appointment;
  onStarted?: () => void;
}

/** Starts a travel entry, which the next Start or Stop ends. */
export function OnMyWayButton({ appointment, onStarted, ...buttonProps }: OnMyWayButtonProps) {
  const { formatMessage } = useFormatter();
  const engine = useEngine();
  const startTravel = () =>
    void queueTimerStart(engine, buildSubject('travel', appointment)).then(
      onStarted,
      showErrorToast,
    );

  return (
    useIsTravelOffered(appointment) && (
      <Button
        small
        {...buttonProps}
        label={formatMessage('hours.onMyWay')}
        icon="truck"
        onPress={startTravel}
      />
    )
  );
}
