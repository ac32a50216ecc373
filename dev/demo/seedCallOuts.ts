import { randomUUID } from 'node:crypto';

import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { phoneAppointmentsApi } from '@crewdocket/domain/api/phoneAppointments';
import { addMinutes } from 'date-fns/addMinutes';

import type { DemoCompany } from './demoCompany';

const BLANK_FIELDS = { namedTemplateId: null, clientId: null, lat: null, lng: null, notes: '' };

function seedNewClientCallOut({ employees: { luca }, timeline, roster }: DemoCompany): void {
  const { startsAt, endsAt } = roster.reserveSlot(luca, 1, [8, 9]);
  const body = {
    ...BLANK_FIELDS,
    id: randomUUID(),
    title: 'Dripping overflow',
    clientName: 'Mrs Patel',
    clientPhone: '+44 1632 960777',
    address: '12 Orchard Close, Ashford',
    startsAt,
    endsAt,
  };
  timeline.addStep(timeline.getInstant(-1, 13), () =>
    luca.request(phoneAppointmentsApi.create, { body }),
  );
}

function seedNoAccessCallOut({ employees: { tom }, clients, timeline, roster }: DemoCompany): void {
  const params = { id: randomUUID() };
  const { startsAt, endsAt } = roster.reserveSlot(tom, -1, [18, 19]);
  const site = { clientName: clients.dentist.name, clientPhone: '', address: '18 Mill Lane' };

  timeline.addStep(startsAt, async () => {
    await tom.request(phoneAppointmentsApi.create, {
      body: { ...BLANK_FIELDS, ...params, ...site, title: 'No hot water', startsAt, endsAt },
    });
    await tom.request(appointmentsApi.changeStatus, { params, body: { status: 'in_progress' } });
  });
  timeline.addStep(addMinutes(startsAt, 15), () =>
    tom.request(phoneAppointmentsApi.reportNoAccess, {
      params,
      body: { startsAt, note: 'Locked up for the night, and no answer on the phone.' },
    }),
  );
}

/** Two appointments from phones: one for a new client, and one that found no access. */
export function seedCallOuts(company: DemoCompany): void {
  seedNewClientCallOut(company);
  seedNoAccessCallOut(company);
}
