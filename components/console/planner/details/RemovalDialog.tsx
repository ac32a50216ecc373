import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { useRemoveAppointment, type Removal } from '@/hooks/console/planner/useRemoveAppointment';
import type { SeriesScope } from '@/lib/console/planner/repeatForm';
import { describeError } from '@/lib/errorMessages';

import { SeriesScopeField } from '../SeriesScopeField';

const TEXTS = {
  cancel: {
    title: 'Cancel this appointment?',
    message: 'The assignees are told. It stays in the planner, and you can reopen it.',
    confirmLabel: 'Cancel appointment',
  },
  delete: {
    title: 'Delete this appointment?',
    message:
      'Its files and the draft reports on the phones are deleted, and this cannot be undone. ' +
      'Submitted reports are kept. A cancelled appointment keeps its drafts.',
    confirmLabel: 'Delete appointment',
  },
};

interface RemovalDialogProps {
  appointment: Appointment;
  removal: Removal;
  onClose: () => void;
}

export function RemovalDialog({ appointment, removal, onClose }: RemovalDialogProps) {
  const [scope, setScope] = useState<SeriesScope>('single');
  const { mutate, isPending, error } = useRemoveAppointment(appointment, scope);
  const { title, message, confirmLabel } = TEXTS[removal];
  const canCancelInstead = removal === 'delete' && !isClosedStatus(appointment.status);
  const startedNames = appointment.assignees
    .filter(({ startedAt }) => startedAt !== null)
    .map(({ displayName }) => displayName);

  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button label="Keep it" variant="secondary" onPress={onClose} />
          {canCancelInstead && (
            <Button
              label="Cancel instead"
              variant="secondary"
              disabled={isPending}
              onPress={() => mutate('cancel', { onSuccess: onClose })}
            />
          )}
          <Button
            label={confirmLabel}
            variant="danger"
            loading={isPending}
            onPress={() => mutate(removal, { onSuccess: onClose })}
          />
        </>
      }
    >
      {error && <Banner tone="danger">{describeError(error)}</Banner>}
      {removal === 'delete' && startedNames.length > 0 && (
        <Banner title={`Started by ${startedNames.join(', ')}.`}>
          They may have a draft report, which deleting would erase.
        </Banner>
      )}
      <AppText color="muted">{message}</AppText>
      {appointment.seriesId !== null && <SeriesScopeField value={scope} onChange={setScope} />}
    </Dialog>
  );
}
