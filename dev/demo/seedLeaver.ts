import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { usersApi } from '@crewdocket/domain/api/users';

import type { DemoCompany } from './demoCompany';
import { getClientFields } from './seedClients';

/** Someone who left last week, with a send-only phone and two appointments to hand over. */
export async function seedLeaver(company: DemoCompany): Promise<void> {
  const { manager, employees, leaver, clients, timeline, roster } = company;
  const appointments = [
    { title: 'Oil tank inspection', client: clients.farm, dayOffset: 4 },
    { title: 'Balance the radiators', client: clients.flats, dayOffset: 5 },
  ];
  for (const { title, client, dayOffset } of appointments) {
    const slot = roster.buildSlot([leaver], dayOffset, [14, 16]);
    await manager.request(appointmentsApi.create, {
      body: { title, ...slot, ...getClientFields(client) },
    });
    // Kept free, so that a colleague can take it over.
    roster.reserveSlot(employees.sara, dayOffset, [14, 16]);
  }

  timeline.addStep(timeline.getInstant(-5, 17), () =>
    manager.request(usersApi.deactivate, { params: { id: leaver.user.id } }),
  );
}
