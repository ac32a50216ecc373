import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type {
  EntryCheck,
  HoursCheck,
  MissingHoursCheck,
} from '@crewdocket/domain/schemas/hoursCheck';
import { compact } from 'es-toolkit/array/compact';

import { useLeaveGuard, useOpenPage } from '@/components/console/LeaveGuard';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCorrectTimeEntry, useCreateTimeEntry, useDecideTimeEntry } from '@/hooks/console/hours';
import type { HoursParams } from '@/hooks/console/useHoursParams';
import { formatTimes, formatTotalLength } from '@/lib/console/hours/checkText';

/** An action either settles the check, or opens the place where it can be settled. */
export type CheckAction = { label: string } & (
  { settleCheck: () => Promise<unknown> } | { openTarget: () => void }
);

const END_EXPLANATIONS = {
  report: 'when the report was sent',
  done: 'when it was marked done',
  plan: 'as planned',
};

/** Returns the function that lists a check's actions, the likely fix first. */
export function useCheckActions({ openEntry, openNewEntry }: HoursParams) {
  const formatter = useFormatter();
  const { timeZone } = useAccount().company;
  const guardLeave = useLeaveGuard();
  const openPage = useOpenPage();
  const createEntry = useCreateTimeEntry();
  const correctEntry = useCorrectTimeEntry();
  const decideEntry = useDecideTimeEntry();

  function listEntryActions({ reason, entry, likelyEnd }: EntryCheck): CheckAction[] {
    const { id, revision } = entry;
    const defineDecision = (label: string, decision: Parameters<typeof decideEntry>[1]) => ({
      label,
      settleCheck: () => decideEntry(entry, decision),
    });
    const edit = { label: 'Edit', openTarget: () => guardLeave(() => openEntry(id)) };
    const confirm = defineDecision(`Confirm ${formatTotalLength([entry])}`, 'confirm');
    const end = likelyEnd && {
      label: `End at ${formatter.formatInstant(likelyEnd.at, 'time')}, ${END_EXPLANATIONS[likelyEnd.basis]}`,
      settleCheck: () =>
        correctEntry.mutateAsync({ params: { id }, body: { revision, stoppedAt: likelyEnd.at } }),
    };

    switch (reason) {
      case 'left_running':
        return end ? [end, edit] : [{ ...edit, label: 'Set the end' }];
      case 'overlong':
        return end ? [end, confirm, edit] : [{ ...edit, label: 'Set the end' }, confirm];
      case 'phone_disagrees':
        return [
          defineDecision(`Use the phone’s ${formatTotalLength(entry.phoneTimes)}`, 'use_phone'),
          defineDecision('Keep the correction', entry.state === 'deleted' ? 'delete' : 'confirm'),
        ];
      case 'proposed':
      case 'two_phones':
        return [
          defineDecision(`Accept ${formatTotalLength([entry])}`, 'confirm'),
          defineDecision('Decline', 'delete'),
          edit,
        ];
      case 'cut_off':
      case 'doubtful_time':
        return compact([end, confirm, edit]);
    }
  }

  function listMissingHoursActions(check: MissingHoursCheck): CheckAction[] {
    const { userId, appointmentId, at, endsAt, isPlannedTimeFree } = check;
    const addEntry = (startedAt: string, stoppedAt: string) =>
      createEntry.mutateAsync({
        body: { userId, appointmentId, kind: 'work', startedAt, stoppedAt },
      });

    /** An entry of no length records the decision. Its time cannot be in the future. */
    function addEmptyEntry() {
      const now = new Date().toISOString();
      const instant = at < now ? at : now;
      return addEntry(instant, instant);
    }

    const date = toCalendarDate(at, timeZone);
    return compact([
      isPlannedTimeFree && {
        label: `Add the planned ${formatTimes({ startedAt: at, stoppedAt: endsAt }, formatter)}`,
        settleCheck: () => addEntry(at, endsAt),
      },
      {
        label: isPlannedTimeFree ? 'Other times' : 'Enter the times',
        openTarget: () => guardLeave(() => openNewEntry({ date, userId, appointmentId })),
      },
      { label: 'None due', settleCheck: addEmptyEntry },
    ]);
  }

  return function listActions(check: HoursCheck): CheckAction[] {
    switch (check.reason) {
      case 'no_hours':
        return listMissingHoursActions(check);
      case 'not_synced': {
        const params = { view: 'people', open: check.userId };
        const openTarget = () => openPage({ pathname: '/console/team', params });
        return [{ label: `Contact ${check.personName}`, openTarget }];
      }
      default:
        return listEntryActions(check);
    }
  };
}
