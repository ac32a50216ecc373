// Each target is one company: `backend` is the HTTP client and `manager` arranges test data.
import { appointmentsApi } from '@crewdocket/domain/api/appointments';
import { devicesApi } from '@crewdocket/domain/api/devices';
import { templatesApi } from '@crewdocket/domain/api/templates';

import { createHttpBackend } from '@/services/implementations/httpBackend';
import { createActivity, createAppointment, createCompany } from '@/test/support/factories';

import { createInMemoryBackend } from '../inMemoryBackend';

export function createInMemoryTarget({ clock }) {
  const inMemoryBackend = createInMemoryBackend(() => clock.getTime());
  const { url, sendRequest, state, manager } = inMemoryBackend;
  const { username, password } = manager.createUser({ role: 'manager' });
  return {
    ...inMemoryBackend,
    backend: createHttpBackend(url, { sendRequest }),
    joinCode: state.company.joinCode,
    managerCredentials: { username, password },
  };
}

async function createServerTarget(server) {
  const client = await createCompany(server);
  const toAssignees = (users) => users.map((user) => ({ user }));
  return {
    backend: server.backend,
    joinCode: client.company.joinCode,
    managerCredentials: client.credentials,
    manager: {
      setDeviceStatus: (id, status) =>
        client.request(devicesApi.update, { params: { id }, body: { status } }),
      saveTemplate: (fields) => client.request(templatesApi.create, { body: { fields } }),
      createAppointment: (users, fields) => createAppointment(client, toAssignees(users), fields),
      createActivity: (users, fields) => createActivity(client, toAssignees(users), fields),
      cancelAppointment: ({ id }) =>
        client.request(appointmentsApi.changeStatus, {
          params: { id },
          body: { status: 'cancelled' },
        }),
      deleteAppointment: ({ id }) => client.request(appointmentsApi.delete, { params: { id } }),
    },
  };
}

export const TARGETS = [
  { name: 'the in-memory backend', createTarget: createInMemoryTarget },
  { name: 'the real server', createTarget: createServerTarget },
];
