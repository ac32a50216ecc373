import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { seriesApi } from '@crewdocket/domain/api/series';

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

export async function listVisits(manager, query = {}) {
  const { items } = await manager.request(appointmentsApi.list, { query });
  return items;
}
