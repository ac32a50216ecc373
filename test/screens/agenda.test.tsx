import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';
import { Platform, RefreshControl } from 'react-native';

import { generateCredentials } from '@/test/support/factories';
import { getTestInstant } from '@/test/support/testClock';

import { closeApp, createTestCompany, launchApp, launchSignedInApp } from './support/app';
import {
  advanceTime,
  flushPendingWork,
  pressControl,
  setAppState,
  setConnected,
} from './support/interactions';

let backend;
let manager;
let user;

beforeEach(() => {
  ({ backend, manager, user } = createTestCompany());
});

function createAppointmentOnDay(title, days) {
  const times = { startsAt: getTestInstant({ days }), endsAt: getTestInstant({ days, hours: 1 }) };
  return manager.createAppointment([user], { title, ...times });
}

describe('access to the Agenda', () => {
  test('joining registers a pending device of this platform', async () => {
    const { username, password } = generateCredentials();
    await launchApp(backend);
    await pressControl('Join company');

    fireEvent.changeText(screen.getByLabelText('Company code'), backend.state.company.joinCode);
    fireEvent.changeText(screen.getByLabelText('Username'), username);
    fireEvent.changeText(screen.getByLabelText('Password'), password);
    await pressControl('Join');

    expect(screen.getByText('Pending approval')).toBeOnTheScreen();
    expect(backend.state.devices).toMatchObject([{ status: 'pending', platform: Platform.OS }]);
  });

  test('a 403 for an expired licence hides the agenda', async () => {
    manager.createAppointment([user]);
    await launchSignedInApp(backend, user);
    backend.state.devices[0].licenceExpiresAt = getTestInstant({ days: -1 });

    await pressControl('Refresh');

    expect(screen.getByText('Licence expired, ask your manager')).toBeOnTheScreen();
    expect(screen.queryByText('Boiler service')).toBeNull();
  });

  test('a 401 for the refresh returns to Welcome', async () => {
    await launchSignedInApp(backend, user);
    backend.failRequests('unauthenticated');

    await pressControl('Refresh');

    expect(screen.getByText('Join company')).toBeOnTheScreen();
  });

  test('a 5xx keeps the agenda and says that it is not synced', async () => {
    manager.createAppointment([user]);
    await launchSignedInApp(backend, user);
    backend.failRequests('internal_error');

    await pressControl('Refresh');

    expect(screen.getByText('Not synced.')).toBeOnTheScreen();
    expect(screen.getByText('Boiler service')).toBeOnTheScreen();
  });
});

describe('Agenda', () => {
  test('opens on today with the next appointment', async () => {
    manager.createAppointment([user, manager.createUser({ displayName: 'Sara Conti' })]);
    createAppointmentOnDay('Flue inspection', 1);

    await launchSignedInApp(backend, user);

    expect(screen.getByText('Next, in 1 h')).toBeOnTheScreen();
    expect(screen.getByText('10:00 – 11:00 · with Sara Conti')).toBeOnTheScreen();
    expect(screen.queryByText('Flue inspection')).toBeNull();
  });

  test('Next day shows tomorrow, and Today returns', async () => {
    createAppointmentOnDay('Flue inspection', 1);
    await launchSignedInApp(backend, user);

    await pressControl('Next day');
    expect(screen.getByText('Flue inspection')).toBeOnTheScreen();

    await pressControl('Today');
    expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
  });

  test('a date in the Month calendar opens that day', async () => {
    createAppointmentOnDay('Flue inspection', 9);
    await launchSignedInApp(backend, user);

    await pressControl('Month', 'radio');
    await pressControl(/19 March, 1 item/);

    expect(screen.getByRole('radio', { name: 'Day' })).toBeChecked();
    expect(screen.getByText('Flue inspection')).toBeOnTheScreen();
  });

  test('a month of 300 items renders only the rows near the viewport', async () => {
    range(300).forEach((index) => createAppointmentOnDay('Flue inspection', index % 20));
    await launchSignedInApp(backend, user);

    await pressControl('Month', 'radio');

    expect(screen.getAllByText('Flue inspection').length).toBeLessThan(30);
  });

  test('shows the new day after a night in the background', async () => {
    await launchSignedInApp(backend, user);
    await setAppState('background');

    jest.setSystemTime(new Date(getTestInstant({ days: 1 })));
    await setAppState('active');

    expect(screen.getByText('Today, 11 March')).toBeOnTheScreen();
  });

  test('pull-to-refresh downloads new work', async () => {
    await launchSignedInApp(backend, user);
    manager.createActivity([user]);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await flushPendingWork();

    expect(screen.getByText('Due 17:00')).toBeOnTheScreen();
  });

  test('links to overdue work from before the stored range', async () => {
    createAppointmentOnDay('Flue inspection', -45);
    await launchSignedInApp(backend, user);

    await pressControl('1 overdue item');

    expect(screen.getByText('Flue inspection')).toBeOnTheScreen();
  });

  test('a month that was never downloaded says so until the phone reconnects', async () => {
    createAppointmentOnDay('Flue inspection', 90);
    await launchSignedInApp(backend, user);
    await setConnected(backend, false);

    await pressControl('Month', 'radio');
    await pressControl('Next month');
    await pressControl('Next month');
    await pressControl('Next month');
    expect(screen.getByText('Not downloaded yet')).toBeOnTheScreen();

    await setConnected(backend, true);
    expect(screen.getByText('Flue inspection')).toBeOnTheScreen();
  });

  test('opens from the stored copy while requests time out', async () => {
    manager.createAppointment([user]);
    await launchSignedInApp(backend, user);
    closeApp();
    backend.failRequests('timeout');

    await launchApp(backend);
    expect(screen.getByText('Boiler service')).toBeOnTheScreen();

    await advanceTime(30_000);
    expect(screen.getByText(/Last synced 09:00/)).toBeOnTheScreen();
  });
});

describe('Alerts', () => {
  test('an alert opens its item and is marked read', async () => {
    manager.createActivity([user], { description: 'Order 4471' });
    await launchSignedInApp(backend, user, '/alerts');

    await pressControl(/New activity/);

    expect(screen.getByText('Order 4471')).toBeOnTheScreen();
    expect(backend.state.alerts[0].readAt).not.toBeNull();
  });

  test('an alert opens an appointment beyond the stored range', async () => {
    createAppointmentOnDay('Flue inspection', 200);
    await launchSignedInApp(backend, user, '/alerts');

    await pressControl(/New appointment/);

    expect(screen.getByRole('heading', { name: 'Flue inspection' })).toBeOnTheScreen();
  });

  test('opening an item from the agenda marks only its own alert read', async () => {
    manager.createActivity([user]);
    manager.createAppointment([user]);
    await launchSignedInApp(backend, user);

    await pressControl(/Boiler service/);

    expect(screen.getByRole('button', { name: 'Alerts, 1 unread' })).toBeOnTheScreen();
  });

  test.each(['Start', 'On my way'])('%s on the navy card counts as seen', async (label) => {
    const appointment = manager.createAppointment([user]);
    await launchSignedInApp(backend, user);

    await pressControl(label);

    expect(appointment.assignees[0].seen).toBe(true);
    expect(backend.state.alerts[0].readAt).not.toBeNull();
  });

  test('an alert names the client', async () => {
    manager.createAppointment([user]);

    await launchSignedInApp(backend, user, '/alerts');

    expect(screen.getByText(/Boiler service · Hotel Marina/)).toBeOnTheScreen();
  });

  test('Mark all read works offline', async () => {
    manager.cancelAppointment(manager.createAppointment([user]));
    await launchSignedInApp(backend, user, '/alerts');
    await setConnected(backend, false);
    expect(screen.getAllByLabelText('Unread')).toHaveLength(2);

    await pressControl('Mark all read');

    expect(screen.queryByLabelText('Unread')).toBeNull();
  });

  test('the alert of a deleted appointment opens an explanation', async () => {
    manager.deleteAppointment(manager.createAppointment([user]));
    await launchSignedInApp(backend, user, '/alerts');

    await pressControl(/Appointment cancelled/);

    expect(screen.getByText('Not on your agenda')).toBeOnTheScreen();
  });
});
