import type { Appointment } from '@crewdocket/domain/schemas/appointment';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useEngine } from '@/contexts/phone/PhoneEngineContext';
import { useIsTravelOffered } from '@/hooks/phone/hours';
import { buildSubject, queueTimerStart } from '@/lib/phone/hours/queueTime';
import { showErrorToast } from '@/lib/toasts';

type OnMyWayButtonProps = { appointment: Appointment } & Pick<ButtonProps, 'variant' | 'style'>;

/** Starts a travel entry, which the next Start or Stop ends. */
export function OnMyWayButton({ appointment, ...buttonProps }: OnMyWayButtonProps) {
  const engine = useEngine();
  const startTravel = () =>
    void queueTimerStart(engine, buildSubject('travel', appointment)).catch(showErrorToast);

  return (
    useIsTravelOffered(appointment) && (
      <Button small {...buttonProps} label="On my way" icon="truck" onPress={startTravel} />
    )
  );
}
