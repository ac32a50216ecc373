import { projectsApi } from '@crewdocket/domain/api/projects';
import { seriesApi } from '@crewdocket/domain/api/series';
import { timeOffApi } from '@crewdocket/domain/api/timeOff';

import type { DemoCompany } from './demoCompany';
import { getClientFields } from './seedClients';

/** A past day off, time off that needs cover, part of a day, and a closed day. */
export async function seedTimeOff(company: DemoCompany): Promise<void> {
  const { manager, employees, timeline, roster } = company;
  const { luca, sara, omar, ivy } = employees;
  const getPeriod = (firstOffset: number, lastOffset = firstOffset) => ({
    firstDate: timeline.getDate(firstOffset),
    lastDate: timeline.getDate(lastOffset),
  });
  roster.reserveSlot(sara, -4, [7, 18]);
  roster.reserveSlot(sara, 2, [14, 18]);
  // Kept free, so that colleagues can cover most of the course.
  roster.reserveSlot(ivy, 1, [7, 13]);
  roster.reserveSlot(sara, 1, [14, 18]);
  roster.reserveSlot(luca, 2, [14, 18]);

  const entries = [
    { ...getPeriod(-4), userId: sara.user.id, note: 'Day off' },
    { ...getPeriod(1, 2), userId: omar.user.id, note: 'Gas safety course' },
    { ...getPeriod(2), userId: sara.user.id, startTime: '14:00', note: 'Dentist' },
    { ...getPeriod(8), userId: null, note: 'Stocktaking' },
  ];
  for (const body of entries) {
    await manager.request(timeOffApi.create, { body });
  }
}

/** A contract of twelve appointments with its own project, and a series with no end. */
export async function seedSeries(company: DemoCompany): Promise<void> {
  const { manager, employees, clients, roster } = company;
  const contract = await manager.request(projectsApi.create, {
    body: { name: 'Pool plant contract', client: clients.hotel.name, clientId: clients.hotel.id },
  });
  await manager.request(seriesApi.create, {
    body: {
      title: 'Pool heating check',
      ...roster.reserveSlot(employees.luca, 1, [14, 16]),
      ...getClientFields(clients.hotel),
      projectId: contract.id,
      repeat: { unit: 'week', interval: 2, count: 12 },
    },
  });
  await manager.request(seriesApi.create, {
    body: {
      title: 'Plant room round',
      ...roster.reserveSlot(employees.tom, 2, [8, 9]),
      ...getClientFields(clients.flats),
      repeat: { unit: 'week', interval: 1, endless: true, skipClosedDays: true },
    },
  });
}
