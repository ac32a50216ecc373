import { act, fireEvent, screen } from '@testing-library/react-native';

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

export async function submitDraft() {
  await pressControl('Submit');
  await pressControl('Send report');
}

export function sendPadTouch(handlerName: string, position: number, identifier = 'finger') {
  const touch = {
    identifier,
    pageX: position,
    pageY: position,
    locationX: position,
    locationY: position,
  };
  const nativeEvent = { ...touch, changedTouches: [touch] };
  act(() => screen.getByLabelText('Signing area').props[handlerName]({ nativeEvent }));
}

export async function signDraft() {
  await pressControl(/tap to sign/);
  sendPadTouch('onResponderGrant', 10);
  sendPadTouch('onResponderMove', 60);
  sendPadTouch('onResponderRelease', 60);
  await pressControl('Done');
}

/** Leaves the field focused. */
export async function typeAnswer(label: string, text: string) {
  fireEvent(screen.getByLabelText(label), 'focus');
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushPendingWork();
}
