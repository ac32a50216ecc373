import { ENGLISH } from '@crewdocket/domain/i18n/translator';
import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import { ACTIVITY_STATUSES } from '@crewdocket/domain/schemas/activity';
import { APPOINTMENT_STATUSES } from '@crewdocket/domain/schemas/appointment';
import { union } from 'es-toolkit/array/union';
import { StyleSheet } from 'react-native';

import { DateRangeFilter } from '@/components/console/filters/DateRangeFilter';
import { NoMatchesView } from '@/components/console/filters/NoMatchesView';
import { PersonFilter } from '@/components/console/filters/PersonFilter';
import { SelectFilter } from '@/components/console/filters/SelectFilter';
import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { ScrollingGroup } from '@/components/console/toolbarParts';
import { Row } from '@/components/ui/Layout';
import { STATUS_DISPLAY } from '@/constants/statuses';
import { useAccount } from '@/contexts/AccountContext';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { useActivityList } from '@/hooks/console/planner/workQueries';
import { parseDateRange, toInstantBounds } from '@/lib/console/dateRange';
import type { PlannerParams } from '@/lib/console/planner/plannerParams';
import type { WorkItem } from '@/lib/console/planner/workItem';

import { WorkTable } from './WorkTable';

const STATUSES = {
  all: union<WorkItem['status']>(APPOINTMENT_STATUSES, ACTIVITY_STATUSES),
  appointments: APPOINTMENT_STATUSES,
  activities: ACTIVITY_STATUSES,
};
const FILTER_PARAMS = ['search', 'status', 'overdue', 'assigneeId', 'from', 'to'] as const;

/** A filter is undefined when `params` exclude that type of work, also by a status that it lacks. */
function buildFilters(params: PlannerParams, timeZone: string) {
  const { type, status, assigneeId, overdue, search, from } = params;
  // Work still to do reads from the earliest. A list that reaches back reads from the latest.
  const isUnfinished = overdue || (status !== undefined && !isClosedStatus(status));
  const order = from !== undefined || isUnfinished ? 'asc' : 'desc';
  const bounds = toInstantBounds(parseDateRange(params), timeZone);

  function buildFilter<Status extends string>(ownType: typeof type, statuses: readonly Status[]) {
    const ownStatus = statuses.find((each) => each === status);
    const isListed = type === ownType || (type === 'all' && ownStatus === status);
    return isListed
      ? ({ ...bounds, assigneeId, overdue, search, order, status: ownStatus } as const)
      : undefined;
  }

  return {
    appointments: buildFilter('appointments', APPOINTMENT_STATUSES),
    activities: buildFilter('activities', ACTIVITY_STATUSES),
  };
}

function ListFilters() {
  const { params, pushParams } = usePlannerParams();
  const statusOptions = [...STATUSES[params.type], 'overdue' as const].map((value) => ({
    value,
    label: ENGLISH.formatMessage(STATUS_DISPLAY[value].labelCode),
  }));

  function changeStatus(value: string | undefined): void {
    pushParams(
      value === 'overdue'
        ? { status: undefined, overdue: 'true' }
        : { status: value, overdue: undefined },
    );
  }

  return (
    <Row wrap style={styles.filters}>
      <ScrollingGroup>
        <DateRangeFilter value={parseDateRange(params)} onChange={pushParams} />
        <PersonFilter
          value={params.assigneeId}
          onChange={(assigneeId) => pushParams({ assigneeId })}
        />
        <SelectFilter
          label="Status"
          emptyLabel="Any status"
          options={statusOptions}
          value={
            params.overdue
              ? 'overdue'
              : statusOptions.find(({ value }) => value === params.status)?.value
          }
          onChange={changeStatus}
        />
      </ScrollingGroup>
    </Row>
  );
}

export function PlannerList() {
  const guardLeave = useLeaveGuard();
  const { timeZone } = useAccount().company;
  const { params, openItem } = usePlannerParams();
  const { appointments, activities } = buildFilters(params, timeZone);
  const activityCount = useActivityList(activities).data?.length ?? 0;
  const hasActivities = activities !== undefined && activityCount > 0;
  const noMatchesView = FILTER_PARAMS.some((name) => Boolean(params[name])) ? (
    <NoMatchesView
      subject={params.type === 'all' ? 'appointments or activities' : params.type}
      paramNames={FILTER_PARAMS}
    />
  ) : undefined;
  const tableProps = {
    selectable: true,
    selectedId: params.appointment ?? params.activity,
    onOpen: (item: WorkItem) => guardLeave(() => openItem(item)),
  };

  return (
    <>
      <ListFilters />
      {appointments && (
        <WorkTable
          {...tableProps}
          type="appointments"
          filter={appointments}
          emptyView={!hasActivities && noMatchesView}
        />
      )}
      {activities && (
        <WorkTable
          {...tableProps}
          type="activities"
          filter={activities}
          emptyView={appointments === undefined && noMatchesView}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ filters: { flexShrink: 0, maxWidth: 760 } });
