import { formatCount } from '@crewdocket/domain/format';
import { isClockLeftRunning } from '@crewdocket/domain/rules/timeEntries';
import type { HoursFilter, HoursSummary, TimeEntry } from '@crewdocket/domain/schemas/timeEntry';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { LoadMoreButton } from '@/components/console/LoadMoreButton';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { EmptyView, LoadingView } from '@/components/ui/States';
import { useHoursSummary, useTimeEntries } from '@/hooks/console/hours';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { formatMinutes } from '@/lib/console/hours/formatMinutes';

import { HoursTotals } from './HoursTotals';
import { TimeEntriesTable } from './TimeEntriesTable';

interface HoursContentProps {
  filter: HoursFilter;
  periodLabel: string;
  selectedId: string | undefined;
  onOpen: (entry: TimeEntry) => void;
}

export function HoursContent({ filter, periodLabel, selectedId, onOpen }: HoursContentProps) {
  const summaryQuery = useHoursSummary(filter);
  const entriesQuery = useTimeEntries(filter);
  const now = useCurrentTime();

  function renderHours(summary: HoursSummary, stoppedEntries: TimeEntry[]) {
    // The two queries refetch separately, so a clock that just stopped can be in both.
    const entries = uniqBy([...summary.runningEntries, ...stoppedEntries], ({ id }) => id);
    if (entries.length === 0) {
      return (
        <EmptyView
          icon="clock"
          title="No hours in this period"
          message="Hours are recorded when someone taps Start and Stop on a job in the phone app."
        />
      );
    }
    const leftRunning = summary.runningEntries.filter((entry) => isClockLeftRunning(entry, now));
    const [oldestLeftRunning] = leftRunning;
    return (
      <>
        {oldestLeftRunning && (
          <Banner
            icon="clock"
            title={`${formatCount(leftRunning.length, 'clock was', 'clocks were')} left running.`}
            action={{ label: 'Set the end', onPress: () => onOpen(oldestLeftRunning) }}
          >
            A running clock is not counted.
          </Banner>
        )}
        <Column>
          <AppText variant="label" color="muted">
            {periodLabel}
          </AppText>
          <AppText variant="title">{formatMinutes(summary.totalMinutes)} worked</AppText>
        </Column>
        {stoppedEntries.length > 0 && <HoursTotals summary={summary} />}
        <TimeEntriesTable
          entries={entries}
          period={filter}
          selectedId={selectedId}
          onOpen={onOpen}
        />
        <LoadMoreButton query={entriesQuery} />
      </>
    );
  }

  // The entries of the previous filter must not appear under this period's label.
  if (entriesQuery.isPlaceholderData) {
    return <LoadingView />;
  }
  return (
    <QueryView query={summaryQuery}>
      {(summary) => (
        <QueryView query={entriesQuery}>{(entries) => renderHours(summary, entries)}</QueryView>
      )}
    </QueryView>
  );
}
