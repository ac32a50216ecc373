import { formatHours } from '@crewdocket/domain/rules/hours/entryText';
import type { HoursCheckList } from '@crewdocket/domain/schemas/hoursCheck';
import type { TimeEntry, Timesheet } from '@crewdocket/domain/schemas/timeEntry';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { LoadMoreButton } from '@/components/console/LoadMoreButton';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { EmptyView, LoadingView } from '@/components/ui/States';
import { useFormatter } from '@/contexts/FormatterContext';
import {
  useHoursChecks,
  useHoursSummary,
  useTimeEntries,
  useTimesheet,
} from '@/hooks/console/hours';
import type { HoursParams } from '@/hooks/console/useHoursParams';
import { formatDateRange } from '@/lib/console/dateRange';

import { ChecksCard } from './ChecksCard';
import { HoursTotals } from './HoursTotals';
import { TimeEntriesTable } from './TimeEntriesTable';
import { TimesheetTable } from './TimesheetTable';
import { TravelRuleButton } from './TravelRuleButton';

function EntriesView({ filter, openEntryId, openEntry }: HoursParams) {
  const guardLeave = useLeaveGuard();
  const summary = useHoursSummary(filter);
  const entries = useTimeEntries(filter);

  // The two queries refetch separately, so a clock that just stopped can be in both.
  const renderTable = (runningEntries: TimeEntry[], stoppedEntries: TimeEntry[]) => (
    <TimeEntriesTable
      entries={uniqBy([...runningEntries, ...stoppedEntries], ({ id }) => id)}
      period={filter}
      selectedId={openEntryId}
      onOpen={({ id }) => guardLeave(() => openEntry(id))}
    />
  );

  // The entries of the previous filter must not pass for this period's.
  if (entries.isPlaceholderData) {
    return <LoadingView />;
  }
  return (
    <>
      <QueryView query={summary}>
        {({ runningEntries }) => (
          <QueryView query={entries}>{(stopped) => renderTable(runningEntries, stopped)}</QueryView>
        )}
      </QueryView>
      <LoadMoreButton query={entries} />
    </>
  );
}

function TotalsView({ filter, dateRange }: HoursParams) {
  const formatter = useFormatter();
  return (
    <QueryView query={useHoursSummary(filter)}>
      {(summary) => (
        <>
          <Column>
            <AppText variant="label" color="muted">
              {formatDateRange(dateRange, formatter)}
            </AppText>
            <AppText variant="title">{formatHours(summary.totalMinutes)} worked</AppText>
          </Column>
          {summary.byPerson.length > 0 && <HoursTotals summary={summary} />}
        </>
      )}
    </QueryView>
  );
}

export function HoursContent({ params }: { params: HoursParams }) {
  const { filter, view, pushParams, openNewEntry } = params;
  const guardLeave = useLeaveGuard();
  const timesheetQuery = useTimesheet(filter);
  const checksQuery = useHoursChecks(filter);

  function renderView(timesheet: Timesheet, checks: HoursCheckList) {
    if (!timesheet.people.some(({ hasEntries }) => hasEntries)) {
      return (
        <EmptyView
          icon="clock"
          title="No hours in this period"
          message="Hours are recorded when someone taps Start and Stop in the phone app, or when you add time here."
        />
      );
    }
    if (view !== 'timesheet') {
      return view === 'entries' ? <EntriesView {...params} /> : <TotalsView {...params} />;
    }
    return (
      <TimesheetTable
        timesheet={timesheet}
        checks={checks.items}
        onOpenDay={({ userId, date, isEmpty }) =>
          isEmpty
            ? guardLeave(() => openNewEntry({ userId, date }))
            : pushParams({ view: 'entries', userId, from: date, to: date })
        }
      />
    );
  }

  // The totals wait for the checks, so that they are never read without them.
  return (
    <QueryView query={checksQuery}>
      {(checks) => (
        <>
          {checks.items.length > 0 && <ChecksCard checks={checks} params={params} />}
          <QueryView query={timesheetQuery}>
            {(timesheet) => renderView(timesheet, checks)}
          </QueryView>
          <TravelRuleButton />
        </>
      )}
    </QueryView>
  );
}
