import { isClosedStatus } from '@crewdocket/domain/rules/workStatus';
import { ACTIVITY_STATUSES } from '@crewdocket/domain/schemas/activity';
import { APPOINTMENT_STATUSES } from '@crewdocket/domain/schemas/appointment';
import { StyleSheet } from 'react-native';

import { DateRangeFilter } from '@/components/console/DateRangeFilter';
import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { PersonFilter } from '@/components/console/PersonFilter';
import { Row } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';
import { STATUS_DISPLAY } from '@/constants/statuses';
import { useAccount } from '@/contexts/AccountContext';
import { usePlannerUrl } from '@/hooks/console/planner/usePlannerUrl';
import { toInstantBounds } from '@/lib/console/dateRange';
import type { PlannerParams } from '@/lib/console/planner/plannerParams';
import type { WorkItem } from '@/lib/console/planner/workItem';

import { WorkTable } from './WorkTable';

const STATUSES = { appointments: APPOINTMENT_STATUSES, activities: ACTIVITY_STATUSES };

function buildTableQuery(params: PlannerParams, timeZone: string) {
  const { type, assigneeId, overdue, search, from, to } = params;
  // Work still to do reads from the earliest. A list that reaches back reads from the latest.
  const isUnfinished = overdue || (params.status !== undefined && !isClosedStatus(params.status));
  const order = from !== undefined || isUnfinished ? 'asc' : 'desc';
  const bounds = toInstantBounds({ from, to }, timeZone);
  const filter = { ...bounds, assigneeId, overdue, search, order } as const;

  const isChosen = (status: string) => status === params.status;
  return type === 'activities'
    ? { type, filter: { ...filter, status: ACTIVITY_STATUSES.find(isChosen) } }
    : { type, filter: { ...filter, status: APPOINTMENT_STATUSES.find(isChosen) } };
}

export function PlannerList() {
  const guardLeave = useLeaveGuard();
  const { timeZone } = useAccount().company;
  const { params, pushParams, openItem } = usePlannerUrl();
  const statusOptions = [...STATUSES[params.type], 'overdue' as const].map((value) => ({
    value,
    label: STATUS_DISPLAY[value].label,
  }));

  function changeStatus(value: string): void {
    pushParams(
      value === 'overdue'
        ? { status: undefined, overdue: 'true' }
        : { status: value, overdue: undefined },
    );
  }

  return (
    <>
      <Row wrap style={styles.filters}>
        <DateRangeFilter
          value={{ from: params.from, to: params.to }}
          containerStyle={styles.filter}
          onChange={pushParams}
        />
        <PersonFilter
          value={params.assigneeId}
          containerStyle={styles.filter}
          onChange={(assigneeId) => pushParams({ assigneeId })}
        />
        <SelectField
          hideLabel
          label="Status"
          emptyLabel="Any status"
          options={statusOptions}
          value={params.overdue ? 'overdue' : (params.status ?? '')}
          containerStyle={styles.filter}
          onChange={changeStatus}
        />
      </Row>
      <WorkTable
        {...buildTableQuery(params, timeZone)}
        selectedId={params.appointment ?? params.activity}
        emptyMessage="Nothing matches. Change the search or the filters, or plan new work."
        onOpen={(item: WorkItem) => guardLeave(() => openItem(item))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filters: { flexShrink: 0, maxWidth: 760 },
  filter: { flexGrow: 1, flexBasis: 160 },
});
