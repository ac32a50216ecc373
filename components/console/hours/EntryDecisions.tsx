import { CHECK_TITLES } from '@crewdocket/domain/rules/hours/checks';
import type { TimeEntry } from '@crewdocket/domain/schemas/timeEntry';

import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useFormatter } from '@/contexts/FormatterContext';
import { useDecideTimeEntry } from '@/hooks/console/hours';
import { describeDisagreement } from '@/lib/console/hours/checkText';
import { showErrorToast, showToast } from '@/lib/toasts';

const DELETE_PROMPT = {
  title: 'Delete these hours?',
  message: 'They stop counting. The entry stays in the list with its history, and can be restored.',
  confirmLabel: 'Delete',
  destructive: true,
};

export function EntryNotice({ entry }: { entry: TimeEntry }) {
  const formatter = useFormatter();
  if (entry.flag === 'phone_disagrees') {
    return <Banner>{describeDisagreement(entry, formatter)}.</Banner>;
  }
  if (entry.state === 'deleted') {
    return <Banner tone="neutral">This entry was deleted, and is not counted.</Banner>;
  }
  // The form itself explains an overlong entry.
  return entry.flag && entry.flag !== 'overlong' && <Banner>{CHECK_TITLES[entry.flag]}.</Banner>;
}

/** What can be done with an entry without editing it. Each decision closes the panel. */
export function EntryDecisions({ entry, onClose }: { entry: TimeEntry; onClose: () => void }) {
  const decideEntry = useDecideTimeEntry();
  const guardLeave = useLeaveGuard();
  const { confirm, confirmDialog } = useConfirmDialog();
  const isDeleted = entry.state === 'deleted';

  async function applyDecision(decision: 'confirm' | 'delete'): Promise<void> {
    if (decision === 'confirm' || (await confirm(DELETE_PROMPT))) {
      await decideEntry(entry, decision);
      showToast(decision === 'confirm' ? 'Hours saved' : 'Hours deleted');
      onClose();
    }
  }

  const requestDecision = (decision: 'confirm' | 'delete') =>
    guardLeave(() => void applyDecision(decision).catch(showErrorToast));

  return (
    <Row wrap>
      {(isDeleted || (entry.flag !== null && entry.state !== 'running')) && (
        <Button
          small
          label={isDeleted ? 'Restore' : 'Accept as it is'}
          icon={isDeleted ? 'rotate-ccw' : 'check'}
          variant="secondary"
          onPress={() => requestDecision('confirm')}
        />
      )}
      {!isDeleted && (
        <Button
          small
          label="Delete entry"
          icon="trash-2"
          variant="danger"
          onPress={() => requestDecision('delete')}
        />
      )}
      {confirmDialog}
    </Row>
  );
}
