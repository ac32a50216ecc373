import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';
import { StyleSheet } from 'react-native';

import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { TitleCell } from '@/components/console/tableCells';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/contexts/FormatterContext';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { useUsers } from '@/hooks/console/users';
import { formatTimeOffPeriod, getPersonName } from '@/lib/console/planner/timeOffText';

/** A row that opens `timeOff` in the planner's panel. */
export function TimeOffRow({ timeOff }: { timeOff: TimeOff }) {
  const { id, userId, note } = timeOff;
  const formatter = useFormatter();
  const guardLeave = useLeaveGuard();
  const { openPanel } = usePlannerParams();
  const { data: users } = useUsers();
  const subject = userId === null ? 'Closed' : `${getPersonName(userId, users)} away`;

  return (
    <Touchable style={styles.row} onPress={() => guardLeave(() => openPanel({ timeOff: id }))}>
      <Icon name={userId === null ? 'lock' : 'user-minus'} />
      <Column fill>
        <TitleCell
          title={note === '' ? subject : `${subject} · ${note}`}
          subtitle={formatTimeOffPeriod(timeOff, formatter)}
        />
      </Column>
      <Icon name="chevron-right" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
});
