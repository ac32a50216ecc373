import { toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';

import { ExpandableList } from '@/components/console/ExpandableList';
import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useAccount } from '@/contexts/AccountContext';
import { useTimeOffList } from '@/hooks/console/planner/timeOff';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { useCurrentTime } from '@/hooks/useCurrentTime';

import { TimeOffRow } from './TimeOffRow';

const INITIAL_ROW_COUNT = 10;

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
