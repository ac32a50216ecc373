import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';

import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useConfirmDialog } from '@/components/ui/useConfirmDialog';
import { useDeleteTimeOff } from '@/hooks/console/planner/timeOff';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { showErrorToast, showToast } from '@/lib/toasts';

const CLOSURE_TEXTS = {
  title: 'Open on these days again?',
  message: 'Series that skipped them get their visits back. Other cancelled work stays cancelled.',
  confirmLabel: 'Open again',
  cancelLabel: 'Stay closed',
};
const TIME_OFF_TEXTS = {
  title: 'Delete this time off?',
  message: 'Work that colleagues took over stays with them.',
  confirmLabel: 'Delete',
  cancelLabel: 'Keep it',
};

export function TimeOffActions({ timeOff: { id, userId } }: { timeOff: TimeOff }) {
  const guardLeave = useLeaveGuard();
  const { openPanel, closePanel } = usePlannerParams();
  const { confirm, confirmDialog } = useConfirmDialog();
  const deleteTimeOff = useDeleteTimeOff();
  const isClosure = userId === null;

  async function confirmDeletion(): Promise<void> {
    const texts = isClosure ? CLOSURE_TEXTS : TIME_OFF_TEXTS;
    if (await confirm({ ...texts, destructive: true })) {
      await deleteTimeOff.mutateAsync({ params: { id } });
      showToast(isClosure ? 'Closed days deleted' : 'Time off deleted');
      closePanel();
    }
  }

  return (
    <Row wrap>
      <Button
        small
        label={isClosure ? 'Clear these days' : 'Arrange cover'}
        icon="users"
        variant="secondary"
        onPress={() => guardLeave(() => openPanel({ cover: id }))}
      />
      <Button
        small
        label="Delete"
        variant="danger"
        onPress={() => void confirmDeletion().catch(showErrorToast)}
      />
      {confirmDialog}
    </Row>
  );
}
