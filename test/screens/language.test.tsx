import { fireEvent, screen } from '@testing-library/react-native';

import { buildField } from '@/test/support/templateFields';

import { device } from './doubles/device';
import {
  closeApp,
  createTestCompany,
  launchApp,
  launchSignedInApp,
  runBackgroundTasks,
} from './support/app';
import { pressControl, setAppState } from './support/interactions';
import { typeAnswer } from './support/reportForm';

let backend;
let manager;
let user;

beforeEach(() => {
  ({ backend, manager, user } = createTestCompany());
});

async function chooseLanguage(name) {
  await pressControl('Language: English');
  await pressControl(name, 'radio');
}

test('a phone in Portuguese has Portuguese words and dates', async () => {
  device.locales = ['pt-PT'];

  await launchSignedInApp(backend, user);

  expect(screen.getByText('Hoje, 10 de março')).toBeOnTheScreen();
});

test('a phone in a language without a catalog has English words and dates', async () => {
  device.locales = ['nl-NL'];

  await launchSignedInApp(backend, user);

  expect(screen.getByText('Today, 10 March')).toBeOnTheScreen();
});

test("the app follows a change of the phone's language", async () => {
  await launchApp(backend);
  device.locales = ['fr-FR'];

  await setAppState('active');

  expect(screen.getByText('Bienvenue')).toBeOnTheScreen();
});

test('a choice on Welcome outlasts a restart', async () => {
  await launchApp(backend);
  await chooseLanguage('Deutsch');

  closeApp();
  await launchApp(backend);

  expect(screen.getByText('Willkommen')).toBeOnTheScreen();
});

describe('a sign-in in Spanish', () => {
  beforeEach(async () => {
    device.locales = ['es-ES'];
    await launchApp(backend, '/sign-in');
    fireEvent.changeText(screen.getByLabelText('Usuario'), user.username);
  });

  test('names a missing value in Spanish', async () => {
    await pressControl('Iniciar sesión');

    expect(screen.getByText('Escribe tu contraseña')).toBeOnTheScreen();
  });

  test("shows the server's refusal in Spanish", async () => {
    fireEvent.changeText(screen.getByLabelText('Contraseña'), `${user.password}x`);

    await pressControl('Iniciar sesión');

    expect(screen.getByText('Usuario o contraseña incorrectos')).toBeOnTheScreen();
  });
});

describe('a choice in Settings', () => {
  beforeEach(async () => {
    manager.createAppointment([user]);
    await launchSignedInApp(backend, user, '/settings');
    await chooseLanguage('Italiano');
  });

  test('rewrites the scheduled reminders', () => {
    const [reminder] = device.scheduledNotifications.values();

    expect(reminder.content.body).toContain('Inizia alle 10:00');
  });

  test('holds for the notifications of a closed app', async () => {
    closeApp();
    manager.createActivity([user]);

    await runBackgroundTasks(backend);

    expect(device.deliveredNotifications).toMatchObject([{ content: { title: 'Nuova attività' } }]);
  });
});

describe('the signature pad of an English phone, in a company whose documents are German', () => {
  beforeEach(async () => {
    Object.assign(backend.state.company, { documentLanguage: 'de', country: 'DE' });
    manager.saveTemplate([buildField('Druck', 'number'), buildField('Kunde', 'signature')]);
    const { id } = manager.createAppointment([user]);
    await launchSignedInApp(backend, user, `/appointments/${id}`);
    await pressControl('Fill report');
    await typeAnswer('Druck', '1.125');
    await pressControl(/tap to sign/);
  });

  test('is in German', () => {
    expect(screen.getByText('Bitte lesen und unterschreiben')).toBeOnTheScreen();
  });

  test('shows the number that was typed in the format of the PDF', () => {
    expect(screen.getByText('1,125')).toBeOnTheScreen();
  });
});
