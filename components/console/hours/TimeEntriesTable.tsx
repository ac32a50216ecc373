import { isClockLeftRunning } from '@crewdocket/domain/rules/hours/checks';
import { describeSubject, formatHours } from '@crewdocket/domain/rules/hours/entryText';
import { isCrossingPeriodEdge } from '@crewdocket/domain/rules/hours/minutes';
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

interface TimeEntriesTableProps {
  entries: TimeEntry[];
  period: TimeRange;
  selectedId: string | undefined;
  onOpen: (entry: TimeEntry) => void;
}

function describeSource({ origin, state, correctedByName }: TimeEntry): string | undefined {
  if (correctedByName === null) {
    return origin === 'gap' ? 'Gap between two appointments' : undefined;
  }
  if (state === 'deleted') {
    return `Deleted by ${correctedByName}`;
  }
  const verbs = { clock: 'Corrected', gap: 'Corrected', phone: 'Accepted', office: 'Entered' };
  return `${verbs[origin]} by ${correctedByName}`;
}

function HoursCell({ entry, period, now }: { entry: TimeEntry; period: TimeRange; now: Date }) {
  if (entry.minutes === null) {
    return isClockLeftRunning(entry, now) ? (
      <Chip dot tone="danger" label="Left running" />
    ) : (
      <Chip dot label="Running" />
    );
  }
  const isCounted = entry.state === 'counted';
  const source = describeSource(entry);
  return (
    <Column align="flex-end">
      <Row wrap justify="flex-end">
        {entry.flag !== null && <Chip dot tone="warning" label="To check" />}
        <AppText weight="semibold" color={isCounted ? 'text' : 'muted'}>
          {isCounted ? formatHours(entry.minutes) : 'Not counted'}
        </AppText>
      </Row>
      {isCounted && isCrossingPeriodEdge(entry, period) && (
        <AppText variant="caption" color="muted">
          in this period
        </AppText>
      )}
      {source !== undefined && (
        <AppText variant="caption" color="muted" align="right" numberOfLines={2}>
          {source}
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
      title: 'Spent on',
      flex: 2,
      minTableWidth: 540,
      renderCell: (entry) => <TitleCell title={describeSubject(entry)} subtitle={entry.client} />,
    },
    {
      title: 'Project',
      flex: 1.3,
      minTableWidth: 900,
      renderCell: ({ projectName }) => <AppText numberOfLines={1}>{projectName}</AppText>,
    },
    {
      title: 'Hours',
      flex: 1.4,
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
