import { seriesApi } from '@crewdocket/domain/api/series';
import { timeOffApi } from '@crewdocket/domain/api/timeOff';
import { usersApi } from '@crewdocket/domain/api/users';
import { isWeekendDate, toCalendarDate } from '@crewdocket/domain/rules/zonedTime';
import type { Client } from '@crewdocket/domain/schemas/client';
import { range } from 'es-toolkit';

import { getClientFields } from './seedClients';
import type { SeedClock } from './seedClock';
import type { DemoTeam } from './seedTeam';
import { getCyclicItem } from './seedWork';

/** Phone numbers, time off that needs cover, a closed day, and a contract with no end. */
export async function seedPlanning(
  { manager, employees }: DemoTeam,
  clients: Client[],
  clock: SeedClock,
): Promise<void> {
  for (const [index, { user }] of employees.entries()) {
    await manager.request(usersApi.update, {
      params: { id: user.id },
      body: { phone: `07700 90010${index}` },
    });
  }

  const workingDates = range(1, 15)
    .map((dayOffset) => toCalendarDate(clock.getInstant(dayOffset, 12), clock.timeZone))
    .filter((date) => !isWeekendDate(date));
  const getUserId = (index: number) => getCyclicItem(employees, index).user.id;
  const getPeriod = (firstIndex: number, lastIndex = firstIndex) => ({
    firstDate: getCyclicItem(workingDates, firstIndex),
    lastDate: getCyclicItem(workingDates, lastIndex),
  });
  const entries = [
    { ...getPeriod(1, 2), userId: getUserId(2), note: 'Gas safety course' },
    { ...getPeriod(0), userId: getUserId(1), startTime: '16:30', note: 'Dentist' },
    { ...getPeriod(8), userId: null, note: 'Stocktaking' },
  ];
  for (const body of entries) {
    await manager.request(timeOffApi.create, { body });
  }

  await manager.request(seriesApi.create, {
    body: {
      title: 'Plant room round',
      ...clock.getTimeSpan(1, 7, 7.75),
      ...getClientFields(getCyclicItem(clients, 2)),
      assigneeIds: [getUserId(4)],
      repeat: {
        unit: 'week',
        interval: 1,
        weekdays: [1, 3, 5],
        endless: true,
        skipClosedDays: true,
      },
    },
  });
}
