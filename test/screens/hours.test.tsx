import { fireEvent, screen } from '@testing-library/react-native';

import { getTestInstant } from '@/test/support/testClock';

import { createTestCompany, launchSignedInApp } from './support/app';
import { advanceTime, pressControl, setConnected } from './support/interactions';

let backend;
let manager;
let user;

beforeEach(() => {
  ({ backend, manager, user } = createTestCompany());
});

async function openAppointment(fields = {}, colleagues = []) {
  const appointment = manager.createAppointment([user, ...colleagues], fields);
  await launchSignedInApp(backend, user, `/appointments/${appointment.id}`);
  return appointment;
}

async function triggerSync() {
  await setConnected(backend, false);
  await setConnected(backend, true);
}

test('the clock of a deleted appointment stays in sight until Stop', async () => {
  const appointment = await openAppointment();
  await pressControl('Start');
  manager.deleteAppointment(appointment);
  await triggerSync();
  expect(screen.getByLabelText('Running clock')).toHaveTextContent(/Boiler service.*no longer/);

  await pressControl('Stop');

  expect(screen.queryByLabelText('Running clock')).toBeNull();
});

test('Sign out mentions the running clock', async () => {
  manager.createAppointment([user]);
  await launchSignedInApp(backend, user);
  await pressControl('On my way');

  await pressControl('Menu');
  await pressControl('Sign out');

  // The dialog is rendered inside the menu, which it hides.
  const options = { includeHiddenElements: true };
  expect(screen.getByText(/Your clock is still running/, options)).toBeOnTheScreen();
});

test('Start on an appointment five weeks ahead asks first', async () => {
  const [startsAt, endsAt] = [1, 2].map((hours) => getTestInstant({ days: 35, hours }));
  const appointment = await openAppointment({ startsAt, endsAt });
  await pressControl('Start');
  expect(appointment.status).toBe('planned');

  await pressControl('Start anyway');

  expect(appointment.status).toBe('in_progress');
});

test('Mark done says that it closes the appointment for a colleague too', async () => {
  const colleague = manager.createUser({ displayName: 'Sara Conti' });
  await openAppointment({ status: 'in_progress', hasReport: true }, [colleague]);

  await pressControl('Mark done');

  expect(screen.getByText(/closes it for Sara Conti too/)).toBeOnTheScreen();
});

test("after a colleague's Mark done the bar offers Stop", async () => {
  const appointment = await openAppointment();
  await pressControl('Start');

  appointment.status = 'done';
  await triggerSync();

  expect(screen.getByLabelText('Running clock')).toHaveTextContent(/This job is done.*Stop/);
});

test('My hours counts other work that was recorded offline', async () => {
  await launchSignedInApp(backend, user, '/my-hours');
  await setConnected(backend, false);
  await pressControl('Other work');
  fireEvent.changeText(screen.getByLabelText('What are you doing?'), 'Loading the van');
  await pressControl('Start the clock');
  jest.setSystemTime(new Date(getTestInstant({ minutes: 65 })));
  await advanceTime(30_000);

  await pressControl('Stop');

  expect(screen.getByText('Loading the van')).toBeOnTheScreen();
  // The week, the day and the entry.
  expect(screen.getAllByText('1 h 05')).toHaveLength(3);
});
