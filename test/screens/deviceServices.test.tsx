import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';
import { Platform } from 'react-native';

import { getTestInstant } from '@/test/support/testClock';

import { device } from './doubles/device';
import { deliverNotification } from './doubles/notifications';
import {
  closeApp,
  createTestCompany,
  launchApp,
  launchSignedInApp,
  runBackgroundTasks,
} from './support/app';
import {
  flushPendingWork,
  pressControl,
  setAppState,
  setConnected,
  tapNotification,
} from './support/interactions';

let backend;
let manager;
let user;
let appointment;

beforeEach(() => {
  ({ backend, manager, user } = createTestCompany());
  appointment = manager.createAppointment([user], { notes: 'Bring a ladder' });
});

function listReminderTimes() {
  return [...device.scheduledNotifications.values()].map(({ trigger }) =>
    trigger.date.toISOString(),
  );
}

function buildTimeSpan(hours) {
  return { startsAt: getTestInstant({ hours }), endsAt: getTestInstant({ hours: hours + 1 }) };
}

describe('reminders', () => {
  test('the soonest 60 of 100 appointments get a reminder 30 minutes ahead', async () => {
    range(2, 101).forEach((hours) => manager.createAppointment([user], buildTimeSpan(hours)));

    await launchSignedInApp(backend, user);

    expect(listReminderTimes()).toEqual(
      range(60).map((hours) => getTestInstant({ hours, minutes: 30 })),
    );
  });

  test('a reminder follows a moved appointment', async () => {
    await launchSignedInApp(backend, user);
    manager.moveAppointment(appointment, buildTimeSpan(5));

    await pressControl('Refresh');

    expect(listReminderTimes()).toEqual([getTestInstant({ hours: 4, minutes: 30 })]);
  });

  test('a reminder that is due in the foreground is shown and opens its appointment', async () => {
    await launchSignedInApp(backend, user);
    const [reminder] = device.scheduledNotifications.values();

    await deliverNotification(reminder);
    await tapNotification(device.deliveredNotifications[0]);

    expect(screen.getByText('Bring a ladder')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('a new lead time reschedules the reminders', async () => {
    await launchSignedInApp(backend, user, '/settings');

    await pressControl('15 min', 'radio');

    expect(listReminderTimes()).toEqual([getTestInstant({ minutes: 45 })]);
  });

  test('turning reminders off cancels them', async () => {
    await launchSignedInApp(backend, user, '/settings');

    fireEvent(screen.getByLabelText('Reminders'), 'valueChange', false);
    await flushPendingWork();

    expect(listReminderTimes()).toEqual([]);
  });

  test('a denied permission shows a banner that opens the system settings', async () => {
    device.notificationPromptAnswer = 'denied';
    await launchSignedInApp(backend, user, '/settings');

    await pressControl('Open settings');

    expect(device.openedUrls).toEqual(['app-settings:']);
  });

  test('the banner is removed once the permission is granted in the system settings', async () => {
    device.notificationPermission = 'denied';
    await launchSignedInApp(backend, user, '/settings');
    expect(screen.getByText('Open settings')).toBeOnTheScreen();

    device.notificationPermission = 'granted';
    await setAppState('active');

    expect(screen.queryByText('Open settings')).toBeNull();
  });

  if (Platform.OS === 'android') {
    test('links to the exact alarm permission', async () => {
      await launchSignedInApp(backend, user, '/settings');

      await pressControl('Open alarm settings');

      expect(device.startedActivities).toMatchObject([
        { action: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
      ]);
    });
  }

  test('the preferred navigation app survives a restart', async () => {
    device.installedSchemes.push('maps', 'geo', 'waze');
    await launchSignedInApp(backend, user, '/settings');
    await pressControl('Waze', 'radio');
    closeApp();

    await launchApp(backend);
    await pressControl('Navigate');

    expect(device.openedUrls).toEqual([expect.stringMatching(/^waze:/)]);
  });

  test('Delete my account names the unsent work that it would discard', async () => {
    await launchSignedInApp(backend, user);
    await setConnected(backend, false);
    await pressControl('Start');
    closeApp();
    await launchApp(backend, '/settings');

    await pressControl('Delete my account');

    expect(screen.getByText(/1 change/)).toBeOnTheScreen();
  });

  test('Sign out cancels the reminders and the background task', async () => {
    await launchSignedInApp(backend, user, '/settings');

    await pressControl('Sign out');
    await pressControl('Sign out');

    expect(screen.getByText('Join company')).toBeOnTheScreen();
    expect(listReminderTimes()).toEqual([]);
    expect(device.registeredTaskNames.size).toBe(0);
  });
});

describe('the background task', () => {
  test('announces a new assignment exactly once', async () => {
    await launchSignedInApp(backend, user);
    closeApp();
    manager.createActivity([user]);

    await runBackgroundTasks(backend);
    await runBackgroundTasks(backend);

    expect(device.deliveredNotifications).toMatchObject([{ content: { title: 'New activity' } }]);
  });

  test('a tap on its notification launches the app on the item', async () => {
    await launchSignedInApp(backend, user);
    closeApp();
    manager.createActivity([user], { description: 'Order 4471' });
    await runBackgroundTasks(backend);

    await tapNotification(device.deliveredNotifications[0]);
    await launchApp(backend);

    expect(screen.getByText('Order 4471')).toBeOnTheScreen();
  });

  test('sends the outbox while the phone is locked', async () => {
    await launchSignedInApp(backend, user);
    await setConnected(backend, false);
    await pressControl('Start');
    closeApp();
    device.isLocked = true;
    await setConnected(backend, true);

    await runBackgroundTasks(backend);

    expect(appointment.status).toBe('in_progress');
  });
});

describe('storage and network', () => {
  test('the refresh token is kept only in the secure store', async () => {
    await launchSignedInApp(backend, user);

    const [{ refreshToken }] = backend.state.sessions;
    expect(JSON.stringify([...device.secureStore])).toContain(refreshToken);
    expect(JSON.stringify([...device.asyncStorage])).not.toContain(refreshToken);
  });

  test('a reinstallation is signed out although the secure store outlives it', async () => {
    await launchSignedInApp(backend, user);
    closeApp();
    device.asyncStorage.clear();

    await launchApp(backend);

    expect(screen.getByText('Join company')).toBeOnTheScreen();
  });

  test("an agenda larger than Android's row limit opens offline", async () => {
    const notes = 'x'.repeat(10_000);
    range(24, 264).forEach((hours) =>
      manager.createAppointment([user], { ...buildTimeSpan(hours), notes }),
    );
    await launchSignedInApp(backend, user);
    closeApp();
    await setConnected(backend, false);

    await launchApp(backend);

    expect(screen.getByText('Boiler service')).toBeOnTheScreen();
  });

  test("the reachability check uses the app's own server", async () => {
    await launchApp(backend);

    expect(device.reachabilityUrl).toBe(`${backend.url}/api/health`);
  });
});
