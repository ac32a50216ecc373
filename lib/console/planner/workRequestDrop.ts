import { isConflict } from '@crewdocket/domain/rules/availability';
import { shiftInstant } from '@crewdocket/domain/rules/timeSpan';
import type { AppointmentSummary } from '@crewdocket/domain/schemas/appointment';
import type { Commitment } from '@crewdocket/domain/schemas/availability';
import type { WorkRequest } from '@crewdocket/domain/schemas/workRequest';
import { millisecondsInMinute } from 'date-fns/constants';
import { pick } from 'es-toolkit/object/pick';

import { findBoardTarget, findCellAt, getPointerPosition } from './boardElements';
import type { BoardLayout } from './boardLayout';
import type { MoveResult } from './boardMove';
import type { BoardRow } from './boardRows';
import type { Point } from './pointerDrag';

export interface BoardState {
  layout: BoardLayout;
  rows: BoardRow[];
  commitments: Commitment[];
}

function previewAppointment(
  request: WorkRequest,
  row: BoardRow,
  startsAt: string,
): AppointmentSummary {
  return {
    ...pick(request, ['id', 'title', 'client', 'clientPhone', 'address', 'revision']),
    startsAt,
    endsAt: shiftInstant(startsAt, request.durationMinutes * millisecondsInMinute),
    projectName: '',
    status: 'planned',
    assigneeIds: [row.personId],
    assignees: [{ userId: row.personId, displayName: row.personName, seen: false }],
  };
}

/** The appointment that dropping `request` at `point` would book. Undefined outside every slot. */
export function resolveRequestDrop(
  request: WorkRequest,
  point: Point,
  { layout, rows, commitments }: BoardState,
): MoveResult | undefined {
  const target = findBoardTarget(findCellAt(point), rows);
  const column = target && layout.columns[target.columnIndex];
  if (target === undefined || column === undefined || !target.row.isAssignable) {
    return undefined;
  }

  const { row, columnIndex } = target;
  const { stepsPerColumn } = layout;
  const slotStart = layout.getSlotStart({ column, items: row.items }, new Date());
  const before = previewAppointment(request, row, slotStart);
  const columnFraction = getPointerPosition(target, point.clientX) - columnIndex;
  const { span, extent } = layout.shiftCard({
    card: { item: before, start: columnIndex, length: 1, laneIndex: 0 },
    stepCount: Math.min(Math.floor(columnFraction * stepsPerColumn), stepsPerColumn - 1),
  });
  const after = { ...before, ...span };
  const conflictKind = commitments.find((commitment) => isConflict(after, commitment))?.kind;
  return { before, after, extent, conflictKind, personName: row.personName };
}
