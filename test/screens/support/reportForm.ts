import { fireEvent, screen } from '@testing-library/react-native';

import { closeApp, createTestCompany, launchApp, launchSignedInApp } from './app';
import { flushPendingWork, pressControl } from './interactions';

/** Launches the app and opens a new draft whose template has `fields`. */
export async function openDraft(...fields) {
  const { backend, manager, user } = createTestCompany();
  manager.saveTemplate(fields);
  const appointment = manager.createAppointment([user]);
  await launchSignedInApp(backend, user, `/appointments/${appointment.id}`);
  await pressControl('Fill report');
  return { backend, appointment };
}

export async function relaunchOnMyReports(backend) {
  closeApp();
  await launchApp(backend, '/reports');
}

/** Leaves the field focused. */
export async function typeAnswer(label: string, text: string) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPendingWork();
}
