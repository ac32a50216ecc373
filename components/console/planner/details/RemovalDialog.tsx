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
    verb: 'Cancel',
    message: 'The assignees are told. Cancelled work stays in the planner, and you can reopen it.',
  },
  delete: {
    verb: 'Delete',
    message:
      'The files and the draft reports on the phones are deleted, and this cannot be undone. ' +
      'Submitted reports are kept. A cancelled appointment keeps its drafts.',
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
  const { verb, message } = TEXTS[removal];
  const isSingle = scope === 'single';
  const canCancelInstead = removal === 'delete' && !isClosedStatus(appointment.status);
  const startedNames = appointment.assignees
    .filter(({ startedAt }) => startedAt !== null)
    .map(({ displayName }) => displayName);

  return (
    <Dialog
      title={`${verb} ${isSingle ? 'this appointment' : 'these visits'}?`}
      onClose={onClose}
      footer={
        <>
          <Button
            label={isSingle ? 'Keep it' : 'Keep them'}
            variant="secondary"
            onPress={onClose}
          />
          {canCancelInstead && (
            <Button
              label="Cancel instead"
              variant="secondary"
              disabled={isPending}
              onPress={() => mutate('cancel', { onSuccess: onClose })}
            />
          )}
          <Button
            label={`${verb} ${isSingle ? 'appointment' : 'visits'}`}
            variant="danger"
            loading={isPending}
            onPress={() => mutate(removal, { onSuccess: onClose })}
          />
        </>
      }
    >
      {error && <Banner tone="danger">{describeError(error)}</Banner>}
      {removal === 'cancel' && appointment.status === 'done' && (
        <Banner>This appointment has just been marked done.</Banner>
      )}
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
