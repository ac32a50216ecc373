import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';
import { StyleSheet } from 'react-native';

import { ExpandableList } from '@/components/console/ExpandableList';
import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { TitleCell } from '@/components/console/tableCells';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { Touchable } from '@/components/ui/Touchable';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTimeOffList } from '@/hooks/console/planner/timeOff';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { useUsers } from '@/hooks/console/users';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatTimeOffPeriod, getPersonName } from '@/lib/console/planner/timeOffText';

const INITIAL_ROW_COUNT = 10;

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

function renderEntries(entries: TimeOff[]) {
  return entries.length === 0 ? (
    <AppText color="muted">Nobody is away, and no day is closed.</AppText>
  ) : (
    <ExpandableList
      items={entries}
      initialCount={INITIAL_ROW_COUNT}
      renderItem={(entry) => <TimeOffRow key={entry.id} timeOff={entry} />}
    />
  );
}

export function UpcomingTimeOff() {
  const guardLeave = useLeaveGuard();
  const { openPanel } = usePlannerParams();
  const firstDate = toCalendarDate(useCurrentTime(), useAccount().company.timeZone);

  return (
    <Column gap={4}>
      <Row justify="space-between">
        <SectionTitle>Coming up</SectionTitle>
        <Button
          small
          label="Add public holidays"
          icon="plus"
          variant="plain"
          onPress={() => guardLeave(() => openPanel({ timeOff: 'holidays' }))}
        />
      </Row>
      <QueryView query={useTimeOffList({ firstDate })}>{renderEntries}</QueryView>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
});
