import type { Formatter } from '@crewdocket/domain/format';
import { getScheduledAt } from '@crewdocket/domain/rules/workStatus';

import type { TableColumn } from '@/components/console/RecordTable';
import { TitleCell } from '@/components/console/tableCells';
import { AppText } from '@/components/ui/AppText';
import { PriorityTag, StatusChip } from '@/components/ui/StatusChip';
import {
  formatTimeOfDay,
  getDisplayedStatus,
  getItemSubtitle,
  isAppointment,
  listAssigneeNames,
  type WorkItem,
} from '@/lib/console/planner/workItem';

const PRIORITY_COLUMN: TableColumn<WorkItem> = {
  title: 'Priority',
  width: 80,
  minTableWidth: 720,
  renderCell: (item) => !isAppointment(item) && <PriorityTag priority={item.priority} />,
};

export function buildWorkColumns(
  type: 'appointments' | 'activities',
  formatter: Formatter,
  now: Date,
): TableColumn<WorkItem>[] {
  const isForActivities = type === 'activities';
  return [
    {
      title: isForActivities ? 'Activity' : 'Appointment',
      flex: 3,
      renderCell: (item) => <TitleCell title={item.title} subtitle={getItemSubtitle(item)} />,
    },
    {
      title: isForActivities ? 'Due' : 'When',
      flex: 2,
      renderCell: (item) => (
        <TitleCell
          title={formatter.formatInstant(getScheduledAt(item), 'date')}
          subtitle={formatTimeOfDay(item, formatter)}
        />
      ),
    },
    {
      title: 'Assignees',
      flex: 2,
      minTableWidth: 620,
      renderCell: (item) => (
        <AppText numberOfLines={2}>{listAssigneeNames(item).join(', ')}</AppText>
      ),
    },
    ...(isForActivities ? [PRIORITY_COLUMN] : []),
    {
      title: 'Status',
      width: 110,
      minTableWidth: 440,
      renderCell: (item) => <StatusChip status={getDisplayedStatus(item, now)} />,
    },
  ];
}
