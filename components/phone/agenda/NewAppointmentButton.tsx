import { useRouter } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { AppointmentSheet } from '@/components/phone/appointmentForm/AppointmentSheet';
import { Button } from '@/components/ui/Button';
import { createStyles } from '@/components/ui/createStyles';
import { useFormatter } from '@/contexts/FormatterContext';
import type { SavedAppointment } from '@/hooks/phone/useAppointmentForm';
import { showToast } from '@/lib/toasts';

/** The room that a list leaves at its end, so that the button covers none of it. */
export const NEW_APPOINTMENT_BUTTON_CLEARANCE = 56;

interface NewAppointmentButtonProps {
  /** The day to propose, when it is not today. */
  day: Date | undefined;
  onShowDate: (date: Date) => void;
}

export function NewAppointmentButton({ day, onShowDate }: NewAppointmentButtonProps) {
  const styles = useStyles();
  const router = useRouter();
  const { formatInstant, formatMessage } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function showAppointment({ id, startsAt, isStarted }: SavedAppointment): void {
    setIsOpen(false);
    if (isStarted) {
      router.navigate(`/appointments/${id}`);
    } else {
      onShowDate(new Date(startsAt));
      showToast(
        formatMessage('appointmentForm.added', { time: formatInstant(startsAt, 'dayTime') }),
      );
    }
  }

  return (
    <>
      <View style={styles.container}>
        <Button
          label={formatMessage('appointmentForm.new')}
          icon="plus"
          style={styles.button}
          onPress={() => setIsOpen(true)}
        />
      </View>
      {isOpen && (
        <AppointmentSheet day={day} onSaved={showAppointment} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, control, shadows }) => ({
  container: {
    position: 'absolute',
    right: 16,
    bottom: 16,
    // The ring sets it apart from the navy card, which can scroll beneath it.
    padding: 2,
    backgroundColor: colors.page,
    borderRadius: control.height,
    boxShadow: shadows.overlay,
  },
  button: { paddingHorizontal: 22, borderRadius: control.height / 2 },
}));
