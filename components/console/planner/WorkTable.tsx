import { getScheduledAt } from '@crewdocket/domain/rules/workStatus';
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useOpenPage } from '@/components/console/LeaveGuard';
import { LoadMoreButton } from '@/components/console/LoadMoreButton';
import { RecordTable } from '@/components/console/RecordTable';
import { QueryView } from '@/components/ui/QueryView';
import { EmptyView } from '@/components/ui/States';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useWorkSelection } from '@/hooks/console/planner/useWorkSelection';
import {
  useActivityList,
  useAppointmentList,
  type ActivityFilter,
  type AppointmentFilter,
} from '@/hooks/console/planner/workQueries';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { getItemType, type WorkItem } from '@/lib/console/planner/workItem';

import { BulkActionBar } from './list/BulkActionBar';
import { buildWorkSelectionColumn } from './list/selectionColumn';
import { buildWorkColumns } from './workColumns';

interface TableOptions {
  selectedId?: string;
  /** Adds tick boxes and the actions for several items at once. */
  selectable?: boolean;
  emptyView?: ReactNode;
  /** By default a row opens its item in the planner. */
  onOpen?: (item: WorkItem) => void;
}

type AppointmentTableProps = TableOptions & { type: 'appointments'; filter: AppointmentFilter };
type ActivityTableProps = TableOptions & { type: 'activities'; filter: ActivityFilter };
type WorkTableProps = AppointmentTableProps | ActivityTableProps;

function PagedTable({
  type,
  query,
  selectedId,
  selectable,
  emptyView,
  onOpen,
}: WorkTableProps & { query: UseInfiniteQueryResult<WorkItem[]> }) {
  const openPage = useOpenPage();
  const { timeZone } = useAccount().company;
  const columns = buildWorkColumns(type, useFormatter(), useCurrentTime());
  const selection = useWorkSelection(query);

  function openInPlanner(item: WorkItem): void {
    const date = toCalendarDate(getScheduledAt(item), timeZone);
    const params = { date, [getItemType(item)]: item.id };
    openPage({ pathname: '/console/planner', params });
  }

  function renderItems(items: WorkItem[]) {
    if (items.length === 0) {
      return (
        emptyView ?? (
          <EmptyView
            icon="calendar"
            title={`No ${type} yet`}
            message="Work that you book in the planner appears here."
          />
        )
      );
    }
    return (
      <>
        {selectable && <BulkActionBar selection={selection} subject={type} />}
        <RecordTable
          label={type === 'activities' ? 'Activities' : 'Appointments'}
          columns={selectable ? [buildWorkSelectionColumn(selection, type), ...columns] : columns}
          items={items}
          selectedId={selectedId}
          rowAction={{ getLabel: ({ title }) => `Open ${title}`, onPress: onOpen ?? openInPlanner }}
        />
        <LoadMoreButton query={query} />
      </>
    );
  }

  return <QueryView query={query}>{renderItems}</QueryView>;
}

// The key drops the ticks when the filter changes.
function AppointmentTable(props: AppointmentTableProps) {
  return (
    <PagedTable
      key={JSON.stringify(props.filter)}
      {...props}
      query={useAppointmentList(props.filter)}
    />
  );
}

function ActivityTable(props: ActivityTableProps) {
  return (
    <PagedTable
      key={JSON.stringify(props.filter)}
      {...props}
      query={useActivityList(props.filter)}
    />
  );
}

/** Appointments or activities, filtered and paged on the server. */
export function WorkTable(props: WorkTableProps) {
  return props.type === 'activities' ? (
    <ActivityTable {...props} />
  ) : (
    <AppointmentTable {...props} />
  );
}
