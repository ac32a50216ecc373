import { screen } from '@testing-library/react-native';

import { device } from './doubles/device';
import { createTestCompany, launchSignedInApp } from './support/app';
import { pressControl } from './support/interactions';
import { typeAnswer } from './support/reportForm';

let backend, manager, user, appointment;

beforeEach(() => {
  ({ backend, manager, user } = createTestCompany());
  appointment = manager.createAppointment([user], { lat: 51.1, lng: 0.9 });
});

function openAppointment(fields = {}) {
  Object.assign(appointment, fields);
  return launchSignedInApp(backend, user, `/appointments/${appointment.id}`);
}

test('Needs another visit asks for a note, and then marks the appointment done', async () => {
  await openAppointment({ status: 'in_progress', hasReport: true });
  await pressControl('Mark done');
  await pressControl(/Needs another visit/, 'radio');
  await pressControl('Mark done and tell the office');
  expect(screen.getByText('Say what is still needed')).toBeOnTheScreen();

  await typeAnswer('Note for the office', 'New fan');
  await pressControl('Mark done and tell the office');

  expect(appointment).toMatchObject({ status: 'done', outcomeNote: 'New fan' });
});

test('No access needs neither a Start nor a report', async () => {
  await openAppointment();

  await pressControl('No access');
  await pressControl('Cancel visit and tell the office');

  expect(appointment).toMatchObject({ status: 'cancelled', outcome: 'no_access' });
  expect(screen.queryByText('The office cancelled this appointment.')).toBeNull();
});

test('a link and a phone number in the notes can be tapped', async () => {
  await openAppointment({ notes: 'See https://example.com/plan or ring 06 39 98 12 34.' });

  await pressControl('https://example.com/plan', 'link');
  await pressControl('06 39 98 12 34', 'link');

  expect(device.openedUrls).toEqual(['https://example.com/plan', 'tel:+33639981234']);
});

describe('a linked activity', () => {
  let activity;

  beforeEach(() => {
    activity = manager.createActivity([user], { appointmentId: appointment.id });
  });

  test('is ticked off on the appointment page', async () => {
    await openAppointment();

    await pressControl('Collect valves', 'checkbox');
    await pressControl('Yes, mark done');

    expect(activity.status).toBe('done');
  });

  test('says that its appointment was cancelled', async () => {
    manager.cancelAppointment(appointment);

    await launchSignedInApp(backend, user, `/activities/${activity.id}`);

    expect(screen.getByText('The appointment for this activity was cancelled.')).toBeOnTheScreen();
  });

  test("navigates to its appointment's coordinates", async () => {
    device.installedSchemes.push('waze');
    await launchSignedInApp(backend, user, `/activities/${activity.id}`);

    await pressControl('Navigate');

    expect(device.openedUrls).toEqual(['waze://?ll=51.100000,0.900000&navigate=yes']);
  });
});
