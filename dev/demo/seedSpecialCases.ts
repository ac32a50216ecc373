import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { reportsApi } from '@crewdocket/domain/api/reports';

import type { DemoCompany } from './demoCompany';
import { listReports } from './listReports';
import { getClientFields } from './seedClients';

/** Makes the newest report void, and marks the earlier ones as invoiced. */
async function invoiceReports({ manager }: DemoCompany): Promise<void> {
  const [newest, ...earlier] = await listReports(manager);
  await manager.request(reportsApi.markVoid, {
    params: { id: newest.id },
    body: { reason: 'Written for the wrong appointment' },
  });
  await manager.request(reportsApi.setInvoiced, {
    body: { selection: { ids: earlier.map(({ id }) => id) }, invoiced: true },
  });
}

/** An overdue and a cancelled appointment, a void report and invoiced ones. */
export async function seedSpecialCases(company: DemoCompany): Promise<void> {
  const { manager, employees, clients, timeline, roster } = company;
  await manager.request(appointmentsApi.create, {
    body: {
      title: 'Radiator leak, flat 6',
      ...roster.reserveSlot(employees.omar, -1, [17, 18]),
      ...getClientFields(clients.flats),
    },
  });

  const { id } = await manager.request(appointmentsApi.create, {
    body: {
      title: 'Move the thermostat',
      ...roster.reserveSlot(employees.sara, 0, [17, 18]),
      ...getClientFields(clients.dentist),
    },
  });
  timeline.addStep(timeline.getInstant(-1, 15), () =>
    manager.request(appointmentsApi.changeStatus, {
      params: { id },
      body: { status: 'cancelled' },
    }),
  );

  timeline.addStep(timeline.getInstant(-4, 17), () => invoiceReports(company));
}
