import { formatCount } from '@crewdocket/domain/format';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import { useMutation } from '@tanstack/react-query';

import { generateId } from '@/lib/console/generateId';
import type { SeriesScope } from '@/lib/console/planner/repeatForm';
import { showToast } from '@/lib/toasts';

import { usePlannerParams } from './usePlannerParams';
import {
  useCancelFollowing,
  useChangeAppointmentStatus,
  useDeleteAppointment,
  useDeleteFollowing,
} from './workMutations';

export type Removal = 'cancel' | 'delete';

const PAST_TENSES = { cancel: 'cancelled', delete: 'deleted' };

/** Cancels or deletes an appointment, alone or with the following appointments of its series. */
export function useRemoveAppointment({ id }: Appointment, scope: SeriesScope) {
  const { closePanel } = usePlannerParams();
  const changeStatus = useChangeAppointmentStatus();
  const deleteAppointment = useDeleteAppointment();
  const seriesMutations = {
    cancel: useCancelFollowing(),
    delete: useDeleteFollowing(),
  };
  const params = { id };

  /** Returns what was removed, as the subject of a sentence. */
  async function removeAppointments(removal: Removal): Promise<string> {
    if (scope === 'following') {
      const { visitCount } = await seriesMutations[removal].mutateAsync({ params });
      return formatCount(visitCount, 'visit');
    }
    if (removal === 'delete') {
      await deleteAppointment.mutateAsync({ params });
    } else {
      await changeStatus.mutateAsync({
        params,
        body: { status: 'cancelled', changeId: generateId() },
      });
    }
    return 'Appointment';
  }

  return useMutation({
    mutationFn: removeAppointments,
    onSuccess: (subject, removal) => {
      showToast(`${subject} ${PAST_TENSES[removal]}`);
      if (removal === 'delete') {
        closePanel();
      }
    },
  });
}
