import { LIMITS } from '@crewdocket/domain/limits';
import { isStartedOrReported } from '@crewdocket/domain/rules/repeat';
import { shiftInstant, spansOverlap, type TimeSpan } from '@crewdocket/domain/rules/timeSpan';
import { getScheduledAt } from '@crewdocket/domain/rules/workStatus';
import type { Activity } from '@crewdocket/domain/schemas/activity';
import type { Appointment } from '@crewdocket/domain/schemas/appointment';
import type { Commitment } from '@crewdocket/domain/schemas/availability';
import type { Cover, CoverItem } from '@crewdocket/domain/schemas/cover';
import { millisecondsInHour } from 'date-fns/constants';
import { compact, difference, minBy, sortBy, uniq } from 'es-toolkit';

import { listFamiliarPeople, listFieldWorkerIds } from './queries';
import { listCommitments } from '../availability/queries';
import type { WriteContext } from '../context';

/** Work within this distance of an item counts as a person's load on that day. */
const LOAD_MARGIN_MS = 12 * millisecondsInHour;

/** Work that lacks a person, who must be free in all of `spans`. */
export interface Vacancy extends Pick<CoverItem, 'series'> {
  work: Appointment | Activity;
  spans: TimeSpan[];
}

type BusyTime = TimeSpan & Pick<Commitment, 'kind' | 'userId'>;

/** An activity takes no time, so only being away at its due time rules a person out. */
export function toActivityVacancy(work: Activity): Vacancy {
  return {
    work,
    series: null,
    spans: [{ startsAt: work.dueAt, endsAt: shiftInstant(work.dueAt, 1) }],
  };
}

/** The earliest vacancies, as many as one bulk change can hold. */
export function limitVacancies(vacancies: Vacancy[]) {
  const sorted = sortBy(vacancies, [({ work }) => getScheduledAt(work)]);
  return {
    listed: sorted.slice(0, LIMITS.bulkItemCount),
    hasMore: sorted.length > LIMITS.bulkItemCount,
  };
}

function getClientName({ work }: Vacancy): string {
  return 'client' in work ? work.client : (work.appointmentHeading?.client ?? '');
}

function addLoadMargin({ startsAt, endsAt }: TimeSpan): TimeSpan {
  return {
    startsAt: shiftInstant(startsAt, -LOAD_MARGIN_MS),
    endsAt: shiftInstant(endsAt, LOAD_MARGIN_MS),
  };
}

/** A person's id once for each of their `busyTimes` of `kind` that overlaps `spans`. */
function listUserIds(busyTimes: BusyTime[], kind: BusyTime['kind'], spans: TimeSpan[]): string[] {
  return busyTimes
    .filter((time) => time.kind === kind && spans.some((span) => spansOverlap(span, time)))
    .flatMap(({ userId }) => userId ?? []);
}

/** A shared appointment stays, because its other assignees may manage alone. */
function proposeWithoutColleague({ work, series }: Vacancy): 'postpone' | 'keep' {
  const isUnstarted = 'startsAt' in work && !isStartedOrReported(work);
  return isUnstarted && series === null && work.assigneeIds.length === 1 ? 'postpone' : 'keep';
}

function proposeColleague(
  vacancy: Vacancy,
  { candidateIds, familiarIds }: Record<'candidateIds' | 'familiarIds', string[]>,
  busyTimes: BusyTime[],
): CoverItem {
  const { work, series, spans } = vacancy;
  const busyIds = 'startsAt' in work ? uniq(listUserIds(busyTimes, 'busy', spans)) : [];
  const awayIds = uniq(listUserIds(busyTimes, 'away', spans));
  const freeIds = difference(candidateIds, [...busyIds, ...awayIds, ...work.assigneeIds]);
  const loadedIds = listUserIds(busyTimes, 'busy', spans.map(addLoadMargin));
  const proposedUserId =
    familiarIds.find((id) => freeIds.includes(id)) ??
    minBy(freeIds, (id) => loadedIds.filter((loadedId) => loadedId === id).length) ??
    null;
  const proposedAction = proposedUserId === null ? proposeWithoutColleague(vacancy) : 'reassign';
  return { work, series, busyIds, awayIds, familiarIds, proposedAction, proposedUserId };
}

/** Proposes a free colleague who knows the client, or else the one with the least work that day. */
export async function proposeCover(context: WriteContext, vacancies: Vacancy[]): Promise<Cover> {
  const { tx } = context;
  const { listed, hasMore } = limitVacancies(vacancies);
  const [commitments, candidateIds, familiarPeople] = await Promise.all([
    listCommitments(
      tx,
      listed.flatMap(({ spans }) => spans.map(addLoadMargin)),
    ),
    listFieldWorkerIds(tx),
    listFamiliarPeople(context, compact(uniq(listed.map(getClientName)))),
  ]);

  const proposedTimes: BusyTime[] = [];
  const items = listed.map((vacancy) => {
    const familiarIds = familiarPeople
      .filter(({ client }) => client === getClientName(vacancy))
      .map(({ userId }) => userId);
    const loadSpans = vacancy.spans.map(addLoadMargin);
    const nearby = commitments.filter((each) => loadSpans.some((span) => spansOverlap(span, each)));
    const busyTimes = [...nearby, ...proposedTimes];
    const item = proposeColleague(vacancy, { candidateIds, familiarIds }, busyTimes);
    if (!('startsAt' in vacancy.work)) {
      return item;
    }
    // The proposal takes this person's time from the later ones.
    const userId = item.proposedUserId;
    proposedTimes.push(
      ...vacancy.spans.map((span) => ({ ...span, kind: 'busy' as const, userId })),
    );
    // The manager may choose otherwise, so the result names only who is busy already.
    return { ...item, busyIds: uniq(listUserIds(nearby, 'busy', vacancy.spans)) };
  });
  return { items, hasMore, nextOpenDate: null };
}
