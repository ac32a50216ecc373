import {
  isClockLeftRunning,
  isCrossingPeriodEdge,
  isOverlongEntry,
} from '@crewdocket/domain/rules/timeEntries';
import type { TimeRange } from '@crewdocket/domain/schemas/query';
import type { TimeEntry } from '@crewdocket/domain/schemas/timeEntry';

import { RecordTable, type TableColumn } from '@/components/console/RecordTable';
import { TitleCell } from '@/components/console/tableCells';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { useFormatter } from '@/contexts/FormatterContext';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatMinutes } from '@/lib/console/hours/formatMinutes';

interface TimeEntriesTableProps {
  entries: TimeEntry[];
  period: TimeRange;
  selectedId: string | undefined;
  onOpen: (entry: TimeEntry) => void;
}

function HoursCell({ entry, period, now }: { entry: TimeEntry; period: TimeRange; now: Date }) {
  if (entry.minutes === null) {
    return isClockLeftRunning(entry, now) ? (
      <Chip dot tone="danger" label="Left running" />
    ) : (
      <Chip dot label="Running" />
    );
  }
  return (
    <Column align="flex-end">
      <AppText weight="semibold">{formatMinutes(entry.minutes)}</AppText>
      {isOverlongEntry(entry) && <Chip dot tone="danger" label="Over 12 hours" />}
      {isCrossingPeriodEdge(entry, period) && (
        <AppText variant="caption" color="muted">
          in this period
        </AppText>
      )}
      {entry.correctedByName !== null && (
        <AppText variant="caption" color="warning" align="right" numberOfLines={2}>
          Corrected by {entry.correctedByName}
        </AppText>
      )}
    </Column>
  );
}

export function TimeEntriesTable({ entries, period, selectedId, onOpen }: TimeEntriesTableProps) {
  const { formatInstant, formatTimeSpan } = useFormatter();
  const now = useCurrentTime();

  function formatTimes({ startedAt, stoppedAt }: TimeEntry): string {
    return stoppedAt === null
      ? `Since ${formatInstant(startedAt, 'dayTime')}`
      : formatTimeSpan(startedAt, stoppedAt);
  }

  const columns: TableColumn<TimeEntry>[] = [
    {
      title: 'Person',
      flex: 2,
      renderCell: (entry) => (
        <Row gap={10}>
          <Avatar name={entry.personName} />
          <Column fill>
            <TitleCell title={entry.personName} />
            <AppText variant="label" color="muted">
              {formatTimes(entry)}
            </AppText>
          </Column>
        </Row>
      ),
    },
    {
      title: 'Appointment',
      flex: 2,
      minTableWidth: 600,
      renderCell: ({ title, client }) => <TitleCell title={title} subtitle={client} />,
    },
    {
      title: 'Project',
      flex: 1.3,
      minTableWidth: 900,
      renderCell: ({ projectName }) => <AppText numberOfLines={1}>{projectName}</AppText>,
    },
    {
      title: 'Hours',
      flex: 1.1,
      align: 'end',
      renderCell: (entry) => <HoursCell entry={entry} period={period} now={now} />,
    },
  ];

  return (
    <RecordTable
      label="Time entries"
      columns={columns}
      items={entries}
      selectedId={selectedId}
      rowAction={{
        getLabel: (entry) => `Correct ${entry.personName}, ${formatTimes(entry)}`,
        onPress: onOpen,
      }}
    />
  );
}
