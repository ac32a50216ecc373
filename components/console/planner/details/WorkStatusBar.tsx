import { hasErrorCode } from '@crewdocket/domain/errors';
import { isClosedStatus, isOverdue } from '@crewdocket/domain/rules/workStatus';
import { capitalize } from 'es-toolkit/string/capitalize';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { PriorityTag, StatusChip } from '@/components/ui/StatusChip';
import { useToggleDone } from '@/hooks/console/planner/workMutations';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getItemType, isAppointment, type WorkItem } from '@/lib/console/planner/workItem';
import { showErrorToast, showToast } from '@/lib/toasts';

const MARK_DONE = { label: 'Mark done', icon: 'check', outcome: 'marked done' } as const;
const REOPEN = { label: 'Reopen', icon: 'rotate-ccw', outcome: 'reopened' } as const;

interface WorkStatusBarProps {
  item: WorkItem;
  /** Called in place of an error toast when Done needs a report. */
  onReportRequired?: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

export function WorkStatusBar({ item, onReportRequired, children }: WorkStatusBarProps) {
  const now = useCurrentTime();
  const toggleDone = useToggleDone();
  const { label, icon, outcome } = isClosedStatus(item.status) ? REOPEN : MARK_DONE;

  function showRefusal(error: unknown): void {
    if (onReportRequired && hasErrorCode(error, 'report_required')) {
      onReportRequired();
    } else {
      showErrorToast(error);
    }
  }

  function saveStatus(): void {
    const message = `${capitalize(getItemType(item))} ${outcome}`;
    toggleDone.mutateAsync(item).then(() => showToast(message), showRefusal);
  }

  return (
    <Row wrap justify="space-between">
      <Row>
        <StatusChip status={item.status} />
        {isOverdue(item, now) && <StatusChip status="overdue" />}
        {!isAppointment(item) && <PriorityTag priority={item.priority} />}
      </Row>
      <Row wrap>
        <Button
          small
          variant="secondary"
          label={label}
          icon={icon}
          loading={toggleDone.isPending}
          onPress={saveStatus}
        />
        {children}
      </Row>
    </Row>
  );
}
