import { useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useAppTheme } from '@/contexts/AppearanceContext';
import { useBulkChange } from '@/hooks/console/planner/useBulkChange';
import type { WorkSelection } from '@/hooks/console/planner/useWorkSelection';
import { buildBulkChange, type ItemEdit } from '@/lib/console/planner/bulkChanges';
import { formatItemCount, isAppointment, type WorkItem } from '@/lib/console/planner/workItem';
import { showErrorToast } from '@/lib/toasts';

import { MoveDialog, ReassignDialog } from './bulkDialogs';

/** Stays in view above its table. It keeps its height, so that ticking a row moves nothing. */
export function BulkActionBar({
  selection,
  subject,
}: {
  selection: WorkSelection;
  subject: string;
}) {
  const { items, isIncomplete, clearSelection } = selection;
  const { colors, control } = useAppTheme();
  const { applyChange, isPending } = useBulkChange();
  // A dialog keeps the items that it opened with, so a retry cannot move them a second time.
  const [openDialog, setOpenDialog] = useState<{ name: 'reassign' | 'move'; items: WorkItem[] }>();
  const dialogProps = { onApply: applyEdits, onClose: () => setOpenDialog(undefined) };
  const buttonProps = { small: true, variant: 'secondary', disabled: isPending } as const;

  async function applyEdits(edits: ItemEdit[], verb: string): Promise<void> {
    await applyChange(buildBulkChange(edits), verb);
    setOpenDialog(undefined);
    clearSelection();
  }

  function cancelItems(): void {
    const edits = items.map((item): ItemEdit => ({ item, status: 'cancelled' }));
    applyEdits(edits, 'cancelled').catch(showErrorToast);
  }

  return (
    <div style={{ position: 'sticky', top: 0, zIndex: 1, background: colors.page }}>
      <Row
        wrap
        justify="space-between"
        style={{ minHeight: control.height, alignContent: 'center' }}
      >
        {items.length === 0 ? (
          <AppText variant="label" color="muted">
            Tick {subject} to change several at once.
          </AppText>
        ) : (
          <>
            <AppText role="status" variant="label" weight="semibold">
              {formatItemCount(items)} selected
              {isIncomplete && '. More match than are listed.'}
            </AppText>
            <Row wrap>
              <Button
                {...buttonProps}
                label="Reassign"
                icon="users"
                onPress={() => setOpenDialog({ name: 'reassign', items })}
              />
              <Button
                {...buttonProps}
                label="Move"
                icon="calendar"
                onPress={() => setOpenDialog({ name: 'move', items })}
              />
              {items.every(isAppointment) && (
                <Button
                  {...buttonProps}
                  label="Cancel them"
                  variant="danger"
                  onPress={cancelItems}
                />
              )}
            </Row>
          </>
        )}
      </Row>
      {openDialog?.name === 'reassign' && (
        <ReassignDialog {...dialogProps} items={openDialog.items} />
      )}
      {openDialog?.name === 'move' && <MoveDialog {...dialogProps} items={openDialog.items} />}
    </div>
  );
}
