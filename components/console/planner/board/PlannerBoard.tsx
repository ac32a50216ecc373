import type { TimeOff } from '@crewdocket/domain/schemas/timeOff';
import { useMemo } from 'react';

import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { EmptyView, ErrorView, LoadingView } from '@/components/ui/States';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useOptimisticMoves } from '@/hooks/console/planner/useOptimisticMoves';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { useRequestDrag } from '@/hooks/console/planner/useRequestDrag';
import { useSchedule } from '@/hooks/console/planner/useSchedule';
import { useUsers } from '@/hooks/console/users';
import { useBreakpoint } from '@/hooks/useBreakpoint';
import { formatPeriod, shiftPeriod } from '@/lib/console/planner/boardPeriod';
import { buildBoardRows, listBoardCommitments } from '@/lib/console/planner/boardRows';
import { createDayLayout } from '@/lib/console/planner/dayLayout';
import type { BoardView } from '@/lib/console/planner/plannerParams';
import { createWeekLayout } from '@/lib/console/planner/weekLayout';
import type { WorkItem } from '@/lib/console/planner/workItem';

import { BoardGrid } from './BoardGrid';
import { DayList } from './DayList';
import { WorkRequestTray } from '../requests/WorkRequestTray';

const LAYOUT_FACTORIES = { day: createDayLayout, week: createWeekLayout };
const NO_TIME_OFF: TimeOff[] = [];

export function PlannerBoard({ view, isPanelOpen }: { view: BoardView; isPanelOpen: boolean }) {
  const formatter = useFormatter();
  const guardLeave = useLeaveGuard();
  const isNarrow = useBreakpoint() === 'narrow';
  const { timeZone, weekStartsOn } = useAccount().company;
  const { params, pushParams, openItem, openPanel } = usePlannerParams();
  const { date, search } = params;
  const period = { view, date, weekStartsOn };
  const users = useUsers();
  const { schedule, timeOffList } = useSchedule(period);
  const timeOff = timeOffList.data ?? NO_TIME_OFF;
  const { items, saveMove } = useOptimisticMoves(schedule.data);
  const openWork = (item: WorkItem) => guardLeave(() => openItem(item));

  const layout = useMemo(
    () => LAYOUT_FACTORIES[view]({ date, weekStartsOn, items, timeOff, timeZone, formatter }),
    [view, date, weekStartsOn, items, timeOff, timeZone, formatter],
  );
  const commitments = useMemo(
    () => listBoardCommitments(items, timeOff, timeZone),
    [items, timeOff, timeZone],
  );
  const rows = useMemo(
    () => buildBoardRows(layout, { users: users.data ?? [], items, timeOff, commitments, search }),
    [layout, users.data, items, timeOff, commitments, search],
  );
  const requestDrag = useRequestDrag({ layout, rows, commitments });

  const failedQuery = [users, schedule, timeOffList].find(({ isLoadingError }) => isLoadingError);
  if (failedQuery !== undefined) {
    return <ErrorView error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />;
  }
  if (users.isPending || (isNarrow && (schedule.isPending || timeOffList.isPending))) {
    return <LoadingView />;
  }
  if (rows.length === 0 && !schedule.isPending) {
    const searchAllDates = () =>
      pushParams({ view: 'list', type: undefined, from: undefined, to: undefined });
    return (
      <EmptyView
        icon="search"
        title={`No matches in this ${view}`}
        message="Search by person, title, client, address or project."
        action={<Button label="Search all dates" variant="secondary" onPress={searchAllDates} />}
      />
    );
  }
  if (isNarrow) {
    const dates = [...new Set(layout.columns.map((column) => column.date))];
    return <DayList key={dates.join()} {...{ dates, items, timeOff, search }} onOpen={openWork} />;
  }
  return (
    <Row fill gap={12} align="stretch">
      <BoardGrid
        label={formatPeriod(period)}
        layout={layout}
        rows={rows}
        commitments={commitments}
        requestDrop={requestDrag.drop}
        isLoading={schedule.isPending}
        openItemId={params.appointment ?? params.activity}
        openSlot={params}
        onOpen={openWork}
        onOpenTimeOff={({ id }) => guardLeave(() => openPanel({ timeOff: id }))}
        onBook={(slot) => guardLeave(() => openPanel({ appointment: 'new', ...slot }))}
        onMove={saveMove}
        onShiftPeriod={(count) => pushParams({ date: shiftPeriod(period, count).date })}
      />
      <WorkRequestTray drag={requestDrag} isPanelOpen={isPanelOpen} />
    </Row>
  );
}
