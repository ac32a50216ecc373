import { randomUUID } from 'node:crypto';

import { phoneAppointmentsApi } from '@crewdocket/domain/api/phoneAppointments';
import { screen } from '@testing-library/react-native';

import { getTestInstant, TEST_START } from '@/test/support/testClock';

import { device } from './doubles/device';
import { createTestCompany, launchSignedInApp } from './support/app';
import { pressControl, setConnected } from './support/interactions';
import { typeAnswer } from './support/reportForm';

const CLIENT = {
  id: randomUUID(),
  name: 'Hotel Astoria',
  phone: '',
  address: '9 Park Lane',
  lat: null,
  lng: null,
};

let backend, manager, user;

beforeEach(() => {
  ({ backend, manager, user } = createTestCompany());
  backend.state.clients.push(CLIENT);
});

async function openNewAppointment() {
  await launchSignedInApp(backend, user);
  await pressControl('New job');
}

async function openOwnLaterAppointment() {
  await openNewAppointment();
  await typeAnswer('What', 'Burst pipe');
  await pressControl('Later', 'radio');
  await pressControl('Save');
  await pressControl(/Burst pipe/);
}

test('three taps lead from the agenda to a running clock, offline too', async () => {
  const template = manager.saveTemplate(backend.state.templates[0].fields, randomUUID());
  Object.assign(template, { name: 'Repair', durationMinutes: 90 });
  await openNewAppointment();
  await setConnected(backend, false);

  await pressControl('Repair', 'radio');
  await pressControl('Save and start');

  expect(screen.getByLabelText('Running clock')).toHaveTextContent(/Repair/);
  await setConnected(backend, true);
  expect(backend.state.appointments).toMatchObject([
    {
      namedTemplateId: template.namedTemplateId,
      status: 'in_progress',
      startsAt: TEST_START,
      endsAt: getTestInstant({ minutes: 90 }),
    },
  ]);
});

test('closing the sheet asks before typed text is lost', async () => {
  await openNewAppointment();
  await typeAnswer('Client', 'Elm Court');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Elm Court')).toBeOnTheScreen();
});

test("an employee's suggestions come only from the appointments on the phone", async () => {
  manager.createAppointment([user]);
  await openNewAppointment();

  await typeAnswer('Client', 'hotel');

  expect(screen.queryByText('Hotel Astoria')).toBeNull();
  await pressControl(/^Hotel Marina/);
  expect(screen.getByDisplayValue('4 Quay Road, Ashford')).toBeOnTheScreen();
});

test('the author edits an appointment for later', async () => {
  await openOwnLaterAppointment();

  await pressControl('Edit');
  await typeAnswer('Address', '31 Station Road');
  await pressControl('Save');

  expect(backend.state.appointments).toMatchObject([
    { address: '31 Station Road', startsAt: getTestInstant({ minutes: 30 }) },
  ]);
});

test('the author withdraws an appointment for later', async () => {
  await openOwnLaterAppointment();

  await pressControl('Withdraw');
  await pressControl('Yes, withdraw');

  expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
  expect(backend.state.appointments).toMatchObject([{ isDeleted: true }]);
});

test('a refused appointment is flagged on the agenda and can be sent again', async () => {
  await openNewAppointment();
  backend.failRequests('invalid_input', { endpoint: phoneAppointmentsApi.create, count: 1 });
  await typeAnswer('What', 'Burst pipe');
  await pressControl('Save and start');
  await pressControl('Back');

  await pressControl('“Burst pipe” was not sent');
  await pressControl('Send again');

  expect(backend.state.appointments).toMatchObject([{ status: 'in_progress' }]);
});

describe("a manager's phone", () => {
  beforeEach(() => {
    user.role = 'manager';
  });

  test('books a client from the client list', async () => {
    await openNewAppointment();
    await typeAnswer('What', 'Quote');
    await typeAnswer('Client', 'hotel');

    await pressControl(/^Hotel Astoria/);
    await pressControl('Save and start');

    expect(backend.state.appointments).toMatchObject([
      { clientId: CLIENT.id, address: CLIENT.address },
    ]);
  });

  test('says on Pending that they approve it themselves, and where', async () => {
    await launchSignedInApp(backend, user);
    manager.setDeviceStatus(backend.state.devices[0].id, 'pending');
    await pressControl('Refresh');

    await pressControl('Open the console');

    expect(screen.getByText(/you approve this phone yourself/)).toBeOnTheScreen();
    expect(device.openedUrls).toEqual([`${backend.url}/console/team`]);
  });
});
