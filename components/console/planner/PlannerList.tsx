import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import { ACTIVITY_STATUSES } from '@crewdocket/domain/schemas/activity';
import { APPOINTMENT_STATUSES } from '@crewdocket/domain/schemas/appointment';
import { StyleSheet } from 'react-native';

import { DateRangeFilter } from '@/components/console/filters/DateRangeFilter';
import { NoMatchesView } from '@/components/console/filters/NoMatchesView';
import { PersonFilter } from '@/components/console/filters/PersonFilter';
import { SelectFilter } from '@/components/console/filters/SelectFilter';
import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { Row } from '@/components/ui/Layout';
import { STATUS_DISPLAY } from '@/constants/statuses';
import { useAccount } from '@/contexts/AccountContext';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { parseDateRange, toInstantBounds } from '@/lib/console/dateRange';
import type { PlannerParams } from '@/lib/console/planner/plannerParams';
import type { WorkItem } from '@/lib/console/planner/workItem';

import { WorkTable } from './WorkTable';

const STATUSES = { appointments: APPOINTMENT_STATUSES, activities: ACTIVITY_STATUSES };
const FILTER_PARAMS = ['search', 'status', 'overdue', 'assigneeId', 'from', 'to'] as const;

function buildTableQuery(params: PlannerParams, timeZone: string) {
  const { type, assigneeId, overdue, search, from } = params;
  // Work still to do reads from the earliest. A list that reaches back reads from the latest.
  const isUnfinished = overdue || (params.status !== undefined && !isClosedStatus(params.status));
  const order = from !== undefined || isUnfinished ? 'asc' : 'desc';
  const bounds = toInstantBounds(parseDateRange(params), timeZone);
  const filter = { ...bounds, assigneeId, overdue, search, order } as const;

  const isChosen = (status: string) => status === params.status;
  return type === 'activities'
    ? { type, filter: { ...filter, status: ACTIVITY_STATUSES.find(isChosen) } }
    : { type, filter: { ...filter, status: APPOINTMENT_STATUSES.find(isChosen) } };
}

export function PlannerList() {
  const guardLeave = useLeaveGuard();
  const { timeZone } = useAccount().company;
  const { params, pushParams, openItem } = usePlannerParams();
  const tableQuery = buildTableQuery(params, timeZone);
  const isFiltered = FILTER_PARAMS.some((name) => Boolean(params[name]));
  const statusOptions = [...STATUSES[params.type], 'overdue' as const].map((value) => ({
    value,
    label: STATUS_DISPLAY[value].label,
  }));

  function changeStatus(value: string | undefined): void {
    pushParams(
      value === 'overdue'
        ? { status: undefined, overdue: 'true' }
        : { status: value, overdue: undefined },
    );
  }

  return (
    <>
      <Row wrap style={styles.filters}>
        <DateRangeFilter value={parseDateRange(params)} onChange={pushParams} />
        <PersonFilter
          value={params.assigneeId}
          onChange={(assigneeId) => pushParams({ assigneeId })}
        />
        <SelectFilter
          label="Status"
          emptyLabel="Any status"
          options={statusOptions}
          value={params.overdue ? 'overdue' : tableQuery.filter.status}
          onChange={changeStatus}
        />
      </Row>
      <WorkTable
        {...tableQuery}
        selectedId={params.appointment ?? params.activity}
        emptyView={
          isFiltered ? (
            <NoMatchesView subject={params.type} paramNames={FILTER_PARAMS} />
          ) : undefined
        }
        onOpen={(item: WorkItem) => guardLeave(() => openItem(item))}
      />
    </>
  );
}

const styles = StyleSheet.create({ filters: { flexShrink: 0, maxWidth: 760 } });
