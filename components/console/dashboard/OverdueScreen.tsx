import { formatCount } from '@crewdocket/domain/format';
import type { Dashboard } from '@crewdocket/domain/schemas/dashboard';

import { ConsolePage } from '@/components/console/ConsolePage';
import { WorkTable } from '@/components/console/planner/WorkTable';
import { RecordHeader } from '@/components/console/RecordHeader';
import { QueryView } from '@/components/ui/QueryView';
import { EmptyView } from '@/components/ui/States';
import { useDashboard } from '@/hooks/console/dashboard';

const OVERDUE_FILTER = { overdue: true };

function renderOverdueWork({ overdueAppointmentCount, overdueActivityCount }: Dashboard) {
  const count = overdueAppointmentCount + overdueActivityCount;
  return (
    <>
      <RecordHeader
        title={formatCount(count, 'overdue item')}
        parent={{ label: 'Back to the dashboard', href: '/console' }}
      />
      {count === 0 && (
        <EmptyView
          icon="check-circle"
          title="Nothing is overdue"
          message="Work appears here when it is unfinished after its end or due time."
        />
      )}
      {/* Work becomes overdue with no event, so a new count reloads its table. */}
      {overdueAppointmentCount > 0 && (
        <WorkTable
          key={`appointments ${overdueAppointmentCount}`}
          type="appointments"
          filter={OVERDUE_FILTER}
        />
      )}
      {overdueActivityCount > 0 && (
        <WorkTable
          key={`activities ${overdueActivityCount}`}
          type="activities"
          filter={OVERDUE_FILTER}
        />
      )}
    </>
  );
}

export function OverdueScreen() {
  return (
    <ConsolePage title="Overdue">
      <QueryView query={useDashboard()}>{renderOverdueWork}</QueryView>
    </ConsolePage>
  );
}
