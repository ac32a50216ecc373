import { timeOffApi } from '@crewdocket/domain/api/timeOff';

/** The whole test day, unless overridden. */
export function createTimeOff(manager, employee, overrides = {}) {
  const period = { firstDate: '2027-03-10', lastDate: '2027-03-10' };
  const body = { userId: employee.user.id, ...period, ...overrides };
  return manager.request(timeOffApi.create, { body });
}

export function createClosure(manager, firstDate, lastDate = firstDate) {
  const body = { userId: null, firstDate, lastDate, note: 'Stocktaking' };
  return manager.request(timeOffApi.create, { body });
}

export function deleteTimeOff(manager, { id }) {
  return manager.request(timeOffApi.delete, { params: { id } });
}
