// Whom a series books. It remembers a leaver, so that a hand-over or a reactivation fills the gap.
import { and } from 'drizzle-orm';
import { difference, intersection, union, uniq } from 'es-toolkit';

import type { Occurrence } from './occurrence';
import type { SeriesValues } from './values';
import type { Transaction } from '../db/database';
import { filterByIds } from '../db/filters';
import { users } from '../db/schema/users';
import { IS_ACTIVE_USER } from '../users/queries';

type Crew = Pick<SeriesValues, 'assigneeIds' | 'leaverIds'>;

export function listCrewIds({ assigneeIds, leaverIds }: Crew): string[] {
  return union(assigneeIds, leaverIds);
}

/** Edits the leavers too, so that whoever replaces one of them is booked. */
export function editCrew(crew: Crew, editAssignees: (userIds: string[]) => string[]): Crew {
  const crewIds = editAssignees(listCrewIds(crew));
  const assigneeIds = union(editAssignees(crew.assigneeIds), difference(crewIds, crew.leaverIds));
  return { assigneeIds, leaverIds: difference(crewIds, assigneeIds) };
}

/** If nobody remains, the leavers stay booked, which lists the work under Needs attention. */
function separateLeavers(crew: Crew, activeIds: string[]): Crew {
  const crewIds = listCrewIds(crew);
  const remainingIds = intersection(crewIds, activeIds);
  const assigneeIds = remainingIds.length > 0 ? remainingIds : crew.assigneeIds;
  return { assigneeIds, leaverIds: difference(crewIds, assigneeIds) };
}

/** Takes the leavers off those of `occurrences` that book a new appointment. */
export async function excludeLeavers(
  tx: Transaction,
  occurrences: Occurrence[],
): Promise<Occurrence[]> {
  const crewIds = uniq(occurrences.flatMap(({ seriesValues }) => listCrewIds(seriesValues)));
  const activeUsers = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(filterByIds(users.id, crewIds), IS_ACTIVE_USER));
  const activeIds = activeUsers.map(({ id }) => id);

  return occurrences.map((occurrence) => {
    const { newAppointmentId, seriesValues } = occurrence;
    const crew = newAppointmentId === undefined ? {} : separateLeavers(seriesValues, activeIds);
    return { ...occurrence, seriesValues: { ...seriesValues, ...crew } };
  });
}
