import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getTestInstant } from '@/test/support/testClock';

import { device } from './doubles/device';
import { createTestCompany, launchSignedInApp } from './support/app';
import { advanceTime, pressControl, setConnected } from './support/interactions';

const ENCODED_ADDRESS = '4%20Quay%20Road%2C%20Ashford';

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

async function openActivity(fields = {}) {
  const activity = manager.createActivity([user], fields);
  await launchSignedInApp(backend, user, `/activities/${activity.id}`);
  return activity;
}

describe('Appointment', () => {
  test('shows every detail', async () => {
    const fields = {
      projectName: 'Maintenance 2027',
      notes: 'Bring a ladder',
      accessNotes: 'Key at reception',
    };

    await openAppointment(fields, [manager.createUser({ displayName: 'Sara Conti' })]);

    const expectedTexts = [
      'Boiler service',
      'Planned',
      /10 Mar, 10:00 – 11:00/,
      'Hotel Marina',
      '4 Quay Road, Ashford',
      'Sara Conti',
      ...Object.values(fields),
    ];
    for (const text of expectedTexts) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('opening it sends the seen receipt', async () => {
    const appointment = await openAppointment();

    expect(appointment.assignees[0].seen).toBe(true);
  });

  test('an offline Start is shown as waiting and is sent on reconnect', async () => {
    const appointment = await openAppointment();
    await setConnected(backend, false);

    await pressControl('Start');
    expect(screen.getByText('In progress')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to send')).toBeOnTheScreen();

    await setConnected(backend, true);
    expect(appointment.status).toBe('in_progress');
    expect(screen.queryByText('Waiting to send')).toBeNull();
  });

  test('shows the running time until Stop', async () => {
    const appointment = await openAppointment();
    await pressControl('Start');

    jest.setSystemTime(new Date(getTestInstant({ minutes: 65 })));
    await advanceTime(30_000);
    expect(screen.getByText('Working, 1 h 5 min')).toBeOnTheScreen();

    await pressControl('Stop');
    expect(screen.getByText('Your clock is stopped')).toBeOnTheScreen();
    expect(appointment.assignees[0].clockStartedAt).toBeNull();
  });

  test('offers Start on an appointment that a colleague started', async () => {
    const appointment = await openAppointment({ status: 'in_progress' });

    await pressControl('Start');

    expect(appointment.assignees[0].clockStartedAt).not.toBeNull();
  });

  test('Mark done asks for a report while the template has a required field', async () => {
    const appointment = await openAppointment({ status: 'in_progress' });

    await pressControl('Mark done');

    expect(screen.getByText('Submit a report before marking this done.')).toBeOnTheScreen();
    expect(appointment.status).toBe('in_progress');
  });

  test("a colleague's report allows Mark done", async () => {
    const appointment = await openAppointment({ status: 'in_progress', hasReport: true });

    await pressControl('Mark done');
    await pressControl('Mark done');

    expect(appointment.status).toBe('done');
  });

  test('lists the draft that Fill report created', async () => {
    await openAppointment();
    await pressControl('Fill report');
    fireEvent.changeText(screen.getByLabelText(/Work done/), 'Replaced the valve');

    await pressControl('Back');

    expect(screen.getByRole('button', { name: /Your report/ })).toHaveTextContent(/Draft/);
  });

  test("Call dials the client's number", async () => {
    await openAppointment({ clientPhone: '+44 1233 555 010' });

    await pressControl('Call');

    expect(device.openedUrls).toEqual(['tel:+441233555010']);
  });

  test("Call offers a choice of two numbers, and adds the company's country code", async () => {
    await openAppointment({ clientPhone: '01 63 29 60 34, Ann: 06 39 98 12 34' });

    await pressControl('Call');
    await pressControl('06 39 98 12 34');

    expect(device.openedUrls).toEqual(['tel:+33639981234']);
  });
});

describe('Navigate', () => {
  test('Navigate hand-off', async () => {
    device.installedSchemes.push(Platform.select({ ios: 'maps', android: 'geo' }));
    await openAppointment();

    await pressControl('Navigate');

    const urlPrefix = Platform.select({ ios: 'maps://?daddr=', android: 'geo:0,0?q=' });
    expect(device.openedUrls).toEqual([urlPrefix + ENCODED_ADDRESS]);
  });

  test('the chooser lists only the installed apps', async () => {
    device.installedSchemes.push(
      ...Platform.select({ ios: ['maps', 'comgooglemaps'], android: ['geo'] }),
    );
    device.installedPackages.push('com.google.android.apps.maps');
    await openAppointment();

    await pressControl('Navigate');

    const otherAppLabel = Platform.select({ ios: 'Apple Maps', android: 'Another map app' });
    expect(screen.getByText(otherAppLabel)).toBeOnTheScreen();
    expect(screen.getByText('Google Maps')).toBeOnTheScreen();
    expect(screen.queryByText('Waze')).toBeNull();
  });

  test('a remembered app opens with one tap', async () => {
    device.installedSchemes.push('maps', 'geo', 'waze');
    await openAppointment();
    await pressControl('Navigate');
    await pressControl('Remember my choice', 'checkbox');
    await pressControl('Waze');

    await pressControl('Navigate');

    const expectedUrl = `waze://?q=${ENCODED_ADDRESS}&navigate=yes`;
    expect(device.openedUrls).toEqual([expectedUrl, expectedUrl]);
  });

  test('copies the address when no map app is installed', async () => {
    await openAppointment();

    await pressControl('Navigate');

    expect(device.clipboardText).toBe('4 Quay Road, Ashford');
    expect(screen.getByText('No map app is installed. Address copied.')).toBeOnTheScreen();
  });
});

describe('Activity', () => {
  test('Mark done reaches the backend', async () => {
    const activity = await openActivity();

    await pressControl('Mark done');
    await pressControl('Yes, mark done');

    expect(activity.status).toBe('done');
  });

  test('offers Fill report when it is linked to an appointment', async () => {
    const appointment = manager.createAppointment([manager.createUser()]);

    await openActivity({ appointmentId: appointment.id });

    expect(screen.getByRole('button', { name: 'Fill report' })).toBeOnTheScreen();
  });

  test('does not offer Fill report without an appointment', async () => {
    await openActivity();

    expect(screen.getByText('Collect valves')).toBeOnTheScreen();
    expect(screen.queryByText('Fill report')).toBeNull();
  });
});
