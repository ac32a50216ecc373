import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { seriesApi } from '@crewdocket/domain/api/series';
import { toInstant, toLocalDateTime } from '@crewdocket/domain/rules/zonedTime';
import { Database } from '@crewdocket/server/db/database';
import { extendSeriesJob } from '@crewdocket/server/series/extend';

import { TEST_TIME_ZONE } from './testClock';

/** Four Mondays from 22 March 2027, 15:00 to 16:00 in Paris, unless overridden. */
export function createSeries(manager, assignees, overrides = {}) {
  const body = {
    title: 'Filter change',
    startsAt: '2027-03-22T14:00:00.000Z',
    endsAt: '2027-03-22T15:00:00.000Z',
    assigneeIds: assignees.map(({ user }) => user.id),
    repeat: { unit: 'week', interval: 1, count: 4 },
    ...overrides,
  };
  return manager.request(seriesApi.create, { body });
}

export async function listAppointments(manager, query = {}) {
  const { items } = await manager.request(appointmentsApi.list, {
    query: { limit: 200, ...query },
  });
  return items;
}

export function editFollowing(
  manager,
  { id, revision },
  edits,
  endpoint = seriesApi.updateFollowing,
) {
  return manager.request(endpoint, { params: { id }, body: { revision, ...edits } });
}

export function buildSpan(date, startTime, endTime) {
  const [startsAt, endsAt] = [startTime, endTime].map((time) =>
    toInstant({ date, time }, TEST_TIME_ZONE),
  );
  return { startsAt, endsAt };
}

/** "03-22 15:00-16:00". */
export function formatSpan({ startsAt, endsAt }) {
  const [start, end] = [startsAt, endsAt].map((each) => toLocalDateTime(each, TEST_TIME_ZONE));
  return `${start.date.slice(5)} ${start.time}-${end.time}`;
}

/** The month and day of every appointment, as in "03-22". */
export async function listDays(manager, query = {}) {
  return (await listAppointments(manager, query)).map((each) => formatSpan(each).slice(0, 5));
}

/** Does what the job queue does within a minute. */
export async function extendEndlessSeries(server, { company }, instant) {
  const database = new Database(server.config.DATABASE_URL);
  const dependencies = { database, getCurrentTime: () => new Date(instant) };
  const jobs = await extendSeriesJob.listDueJobs(dependencies);
  const ownJobs = jobs.filter(({ companyId }) => companyId === company.id);
  // Twice, because the queue may run a job twice at once.
  await Promise.all(
    [...ownJobs, ...ownJobs].map((job) => extendSeriesJob.runJob(dependencies, job)),
  );
  await database.close();
}
