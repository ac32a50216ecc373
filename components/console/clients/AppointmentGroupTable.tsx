import { formatCount } from '@crewdocket/domain/format';
import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { AppointmentGroup } from '@crewdocket/domain/schemas/clientLinks';

import { useOpenPage } from '@/components/console/LeaveGuard';
import { buildWorkColumns } from '@/components/console/planner/workColumns';
import { RecordTable, type TableColumn } from '@/components/console/RecordTable';
import { TitleCell } from '@/components/console/tableCells';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';

type GroupRow = AppointmentGroup & { id: string };

interface AppointmentGroupTableProps {
  label: string;
  groups: GroupRow[];
  /** Called for a row of several appointments. Any other row opens in the planner. */
  onOpenSeries?: (appointment: Appointment) => void;
}

function renderTitle({ appointment, appointmentCount }: GroupRow) {
  return (
    <Row wrap>
      <TitleCell title={appointment.title} subtitle={appointment.address} />
      {appointmentCount > 1 && (
        <Chip icon="repeat" tone="neutral" label={formatCount(appointmentCount, 'visit')} />
      )}
    </Row>
  );
}

function getRowLabel({ appointment: { title }, appointmentCount }: GroupRow): string {
  return appointmentCount > 1 ? `Show the visits of ${title}` : `Open ${title}`;
}

export function AppointmentGroupTable({ label, groups, onOpenSeries }: AppointmentGroupTableProps) {
  const openPage = useOpenPage();
  const { timeZone } = useAccount().company;
  const columns = buildWorkColumns('appointments', useFormatter(), useCurrentTime()).map(
    (column, index): TableColumn<GroupRow> => ({
      ...column,
      renderCell: index === 0 ? renderTitle : ({ appointment }) => column.renderCell(appointment),
    }),
  );

  function openRow({ appointment, appointmentCount }: GroupRow): void {
    if (appointmentCount > 1) {
      onOpenSeries?.(appointment);
      return;
    }
    const date = toCalendarDate(appointment.startsAt, timeZone);
    openPage({ pathname: '/console/planner', params: { date, appointment: appointment.id } });
  }

  return (
    <RecordTable
      label={label}
      columns={columns}
      items={groups}
      rowAction={{ getLabel: getRowLabel, onPress: openRow }}
    />
  );
}
