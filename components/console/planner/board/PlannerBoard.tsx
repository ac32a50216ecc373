import { useMemo } from 'react';

import { useLeaveGuard } from '@/components/console/LeaveGuard';
import { Button } from '@/components/ui/Button';
import { EmptyView, ErrorView, LoadingView } from '@/components/ui/States';
import { useAccount } from '@/contexts/AccountContext';
import { useFormatter } from '@/contexts/FormatterContext';
import { useOptimisticMoves } from '@/hooks/console/planner/useOptimisticMoves';
import { usePlannerParams } from '@/hooks/console/planner/usePlannerParams';
import { useSchedule } from '@/hooks/console/planner/useSchedule';
import { useUndoShortcut } from '@/hooks/console/planner/useUndoShortcut';
import { useUsers } from '@/hooks/console/users';
import { formatPeriod, shiftPeriod } from '@/lib/console/planner/boardPeriod';
import { buildBoardRows } from '@/lib/console/planner/boardRows';
import { createDayLayout } from '@/lib/console/planner/dayLayout';
import type { BoardView } from '@/lib/console/planner/plannerParams';
import { createWeekLayout } from '@/lib/console/planner/weekLayout';

import { BoardGrid } from './BoardGrid';

const LAYOUT_FACTORIES = { day: createDayLayout, week: createWeekLayout };

export function PlannerBoard({ view }: { view: BoardView }) {
  const formatter = useFormatter();
  const guardLeave = useLeaveGuard();
  const { timeZone, weekStartsOn } = useAccount().company;
  const { params, pushParams, openItem, openPanel } = usePlannerParams();
  const { date, search } = params;
  const users = useUsers();
  const schedule = useSchedule({ view, date, weekStartsOn });
  const { items, saveMove, undoLastMove } = useOptimisticMoves(schedule.data);
  useUndoShortcut(undoLastMove);

  const layout = useMemo(
    () => LAYOUT_FACTORIES[view]({ date, weekStartsOn, items, timeZone, formatter }),
    [view, date, weekStartsOn, items, timeZone, formatter],
  );
  const rows = useMemo(
    () => buildBoardRows(layout, { users: users.data ?? [], items, search }),
    [layout, users.data, items, search],
  );

  const failedQuery = [users, schedule].find(({ isLoadingError }) => isLoadingError);
  if (failedQuery !== undefined) {
    return <ErrorView error={failedQuery.error} onRetry={() => void failedQuery.refetch()} />;
  }
  if (users.isPending) {
    return <LoadingView />;
  }
  if (rows.length === 0 && !schedule.isPending) {
    const searchAllDates = () => pushParams({ view: 'list', from: undefined, to: undefined });
    return (
      <EmptyView
        icon="search"
        title={`No matches in this ${view}`}
        message="Search by person, title, client, address or project."
        action={<Button label="Search all dates" variant="secondary" onPress={searchAllDates} />}
      />
    );
  }
  return (
    <BoardGrid
      label={formatPeriod({ view, date, weekStartsOn })}
      layout={layout}
      rows={rows}
      isLoading={schedule.isPending}
      openItemId={params.appointment ?? params.activity}
      openSlot={params}
      onOpen={(item) => guardLeave(() => openItem(item))}
      onBook={(slot) => guardLeave(() => openPanel({ appointment: 'new', ...slot }))}
      onMove={saveMove}
      onShiftPeriod={(count) =>
        pushParams({ date: shiftPeriod({ view, date, weekStartsOn }, count).date })
      }
    />
  );
}
