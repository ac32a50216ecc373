import { randomUUID } from 'node:crypto';

import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { phoneAppointmentsApi } from '@crewdocket/domain/api/phoneAppointments';

import type { SeedClock } from './seedClock';
import type { DemoTeam } from './seedTeam';
import { getCyclicItem } from './seedWork';

const BLANK_FIELDS = { namedTemplateId: null, clientId: null, lat: null, lng: null, notes: '' };

/** Two jobs from a phone: one for a new client, and one at a known client that found no access. */
export async function seedCallOuts({ employees }: DemoTeam, clock: SeedClock): Promise<void> {
  const author = getCyclicItem(employees, 0);
  await author.request(phoneAppointmentsApi.create, {
    body: {
      ...BLANK_FIELDS,
      ...clock.getTimeSpan(1, 17.5, 18.5),
      id: randomUUID(),
      title: 'Dripping overflow',
      clientName: 'Mrs Patel',
      clientPhone: '+44 1632 960777',
      address: '12 Orchard Close, Ashford',
    },
  });

  const params = { id: randomUUID() };
  const { startsAt, endsAt } = clock.getTimeSpan(-1, 19, 20);
  const site = { clientName: 'Birch Dental', clientPhone: '', address: '18 Mill Lane' };
  await author.request(phoneAppointmentsApi.create, {
    body: {
      ...BLANK_FIELDS,
      ...params,
      ...site,
      title: 'No hot water',
      startsAt,
      endsAt,
      at: startsAt,
    },
  });
  await author.request(appointmentsApi.changeStatus, {
    params,
    body: { status: 'in_progress', at: startsAt },
  });
  const at = clock.getInstant(-1, 19.25).toISOString();
  await author.request(phoneAppointmentsApi.reportNoAccess, {
    params,
    body: { startsAt, at, note: 'Locked up for the night, and no answer on the phone.' },
  });
}
