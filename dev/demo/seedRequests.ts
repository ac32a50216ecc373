import { workRequestsApi } from '@crewdocket/domain/api/workRequests';

import type { DemoCompany } from './demoCompany';
import { getClientFields } from './seedClients';

/** The requests that the office has put in To schedule. */
export function seedRequests({ manager, clients, timeline }: DemoCompany): void {
  const requests = [
    {
      ...getClientFields(clients.hotel),
      title: 'Replace diverter valve',
      durationMinutes: 120,
      reason: 'waiting_for_parts',
      notes: 'Ordered from the merchant, reference 88214.',
    },
    {
      ...getClientFields(clients.flats),
      title: 'Gas safety check',
      durationMinutes: 60,
      dueDate: timeline.getDate(4),
    },
    { ...getClientFields(clients.farm), title: 'Heat pump quote', durationMinutes: 45 },
  ] as const;
  for (const [index, body] of requests.entries()) {
    timeline.addStep(timeline.getInstant(index - requests.length, 11), () =>
      manager.request(workRequestsApi.create, { body }),
    );
  }
}
