import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { differenceInHours } from 'date-fns/differenceInHours';
import { isSameDay } from 'date-fns/isSameDay';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useFormatter } from '@/contexts/FormatterContext';
import { useWorkActions } from '@/hooks/phone/agenda';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { showErrorToast } from '@/lib/toasts';

/** Arriving this early for an appointment just after midnight is no mistake. */
const EARLY_START_HOURS = 2;

interface StartButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  appointment: Appointment;
  onStarted?: () => void;
}

/** Asks first when the appointment belongs to a later day, such as the next one of a series. */
export function StartButton({
  appointment: { id, startsAt },
  onStarted,
  ...buttonProps
}: StartButtonProps) {
  const now = useCurrentTime();
  const { formatInstant, formatMessage } = useFormatter();
  const { startAppointment } = useWorkActions();
  const { confirm, confirmDialog } = useConfirmDialog();

  async function confirmAndStart(): Promise<void> {
    const isLaterDay =
      !isSameDay(startsAt, now) && differenceInHours(startsAt, now) >= EARLY_START_HOURS;
    const prompt = {
      title: formatMessage('work.earlyStartTitle'),
      message: formatMessage('work.earlyStartHelp', { time: formatInstant(startsAt, 'dateTime') }),
      confirmLabel: formatMessage('work.startAnyway'),
    };
    if (!isLaterDay || (await confirm(prompt))) {
      await startAppointment(id);
      onStarted?.();
    }
  }

  return (
    <>
      <Button
        {...buttonProps}
        label={formatMessage('work.start')}
        icon="play"
        onPress={() => void confirmAndStart().catch(showErrorToast)}
      />
      {confirmDialog}
    </>
  );
}
