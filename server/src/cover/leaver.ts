import { LIMITS } from '@crewdocket/domain/limits';
import type { Cover } from '@crewdocket/domain/schemas/cover';
import { groupBy, uniqBy } from 'es-toolkit';

import { proposeCover, toActivityVacancy } from './proposal';
import { listOpenActivities, listUnfinishedAppointments } from './queries';
import { listAppointmentsByIds } from '../appointments/queries';
import type { WriteContext } from '../context';
import { listCrewIds } from '../series/crew';
import { IS_LAST_OF_ENDLESS_SERIES, listOccurrences } from '../series/storage';

/** A successor must be free for this many appointments of a series. Nobody is for a whole year. */
const CHECKED_APPOINTMENT_COUNT = 8;

function getGroupId({ id, seriesId }: { id: string; seriesId: string | null }): string {
  return seriesId ?? id;
}

/** Works for anyone who ever had work, also after their account was deleted. */
export async function getLeaverCover(context: WriteContext, userId: string): Promise<Cover> {
  const { tx } = context;
  const rows = await listUnfinishedAppointments(tx, { userId });
  const rowsByGroup = groupBy(rows, getGroupId);
  const firstRows = uniqBy(rows, getGroupId).slice(0, LIMITS.bulkItemCount + 1);
  const firstAppointments = await listAppointmentsByIds(
    tx,
    firstRows.map(({ id }) => id),
  );

  // An endless series needs a successor even when nothing of the leaver's is booked now.
  const endlessTails = await listOccurrences(tx, IS_LAST_OF_ENDLESS_SERIES);
  const lastAppointments = endlessTails
    .filter(({ seriesValues }) => listCrewIds(seriesValues).includes(userId))
    .flatMap(({ appointment }) => appointment ?? []);

  const vacancies = uniqBy([...firstAppointments, ...lastAppointments], getGroupId).map((work) => {
    const spans = rowsByGroup[getGroupId(work)] ?? [];
    const isEndless = endlessTails.some(({ seriesId }) => seriesId === work.seriesId);
    return {
      work,
      spans: spans.slice(0, CHECKED_APPOINTMENT_COUNT),
      series:
        work.seriesId === null
          ? null
          : { id: work.seriesId, appointmentCount: spans.length, isEndless },
    };
  });
  const activities = await listOpenActivities(tx, { userId });
  return proposeCover(context, [...vacancies, ...activities.map(toActivityVacancy)]);
}
