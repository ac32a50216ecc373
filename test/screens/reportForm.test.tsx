import { randomUUID } from 'node:crypto';

import { reportsApi } from '@crewdocket/domain/api/reports';
import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Modal, Platform } from 'react-native';

import { buildField } from '@/test/support/templateFields';

import { asyncStorage } from './doubles/asyncStorage';
import { pressControl, setConnected } from './support/interactions';
import {
  openDraft,
  relaunchOnMyReports,
  sendPadTouch,
  submitDraft,
  typeAnswer,
} from './support/reportForm';

const NOTES = buildField('Notes');
const PRESSURE = buildField('Pressure', 'number');

test('text survives a kill while its field is focused', async () => {
  const { backend } = await openDraft(NOTES);
  await typeAnswer('Notes', 'valve');

  await relaunchOnMyReports(backend);
  await pressControl(/Draft/);

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('valve');
});

test('Save draft confirms the save', async () => {
  await openDraft(NOTES);

  await pressControl('Save draft');

  expect(screen.getByText('Draft saved on this phone')).toBeVisible();
});

test('a failed save warns and keeps the text', async () => {
  await openDraft(NOTES);
  const setItem = jest.spyOn(asyncStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await typeAnswer('Notes', 'valve');
  setItem.mockRestore();

  expect(screen.getByText(/Could not save on this phone/)).toBeVisible();
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('valve');
});

test('a keystroke renders no other field', async () => {
  await openDraft(NOTES, PRESSURE);
  const previousProps = screen.getByLabelText('Pressure').props;

  await typeAnswer('Notes', 'v');

  expect(screen.getByLabelText('Pressure').props).toBe(previousProps);
});

test('the last field of a long form can be answered', async () => {
  const fields = range(30).map((index) => buildField(`Check${index}`));
  const { backend } = await openDraft(...fields, NOTES);

  await typeAnswer('Notes', 'valve');
  await submitDraft();

  expect(backend.state.reports[0].values).toEqual({ notes: 'valve' });
});

test('"12,5" is submitted as 12.5 after a relaunch', async () => {
  const { backend } = await openDraft(PRESSURE);
  await typeAnswer('Pressure', '12,5');

  await relaunchOnMyReports(backend);
  await pressControl(/Draft/);
  await submitDraft();

  expect(backend.state.reports[0].values).toEqual({ pressure: 12.5 });
});

test('"1,.,2" stays in the draft with a visible error', async () => {
  const { backend } = await openDraft(PRESSURE);
  await typeAnswer('Pressure', '1,.,2');

  await relaunchOnMyReports(backend);
  await pressControl(/Draft/);

  expect(screen.getByLabelText('Pressure')).toHaveDisplayValue('1,.,2');
  expect(screen.getByText('Enter a number, such as 1250 or 12.5')).toBeVisible();
});

test('an error disappears when its answer changes', async () => {
  await openDraft({ ...NOTES, required: true }, { ...PRESSURE, required: true });
  await pressControl('Submit');

  await typeAnswer('Notes', 'valve');

  expect(screen.getAllByText('An answer is required')).toHaveLength(1);
});

test.each([
  ['date', '2027-03-01'],
  ['time', '00:30'],
])('the native %s picker stores the local %s', async (kind, expectedValue) => {
  const { backend } = await openDraft(buildField('When', kind));

  await pressControl(/^When/);
  fireEvent(
    screen.UNSAFE_getAllByProps({ mode: kind, isVisible: true })[0],
    'confirm',
    new Date(2027, 2, 1, 0, 30),
  );
  await submitDraft();

  expect(backend.state.reports[0].values).toEqual({ when: expectedValue });
});

test('a long list of options is chosen in a sheet', async () => {
  const options = ['Gas', 'Oil', 'Wood', 'Coal', 'Electric'];
  const { backend } = await openDraft(buildField('Fuel', 'choice', { options }));

  await pressControl(/^Fuel/);
  await pressControl('Wood', 'radio');
  await submitDraft();

  expect(backend.state.reports[0].values).toEqual({ fuel: 'Wood' });
});

test('pressing the selected answer of an optional field clears it', async () => {
  await openDraft(buildField('Solved', 'bool'));

  await pressControl('No', 'radio');
  await pressControl('No', 'radio');

  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('a second touch adds no point to a signature stroke', async () => {
  const { backend } = await openDraft(buildField('Signature', 'signature'));
  await pressControl(/tap to sign/);

  sendPadTouch('onResponderGrant', 10);
  sendPadTouch('onResponderMove', 300, 'palm');
  sendPadTouch('onResponderMove', 60);
  sendPadTouch('onResponderRelease', 60);
  await pressControl('Done');
  await submitDraft();

  expect(backend.state.reports[0].values.signature.strokes).toEqual([[10, 10, 60, 60]]);
});

if (Platform.OS === 'android') {
  test('the back gesture does not close the signature pad', async () => {
    await openDraft(buildField('Signature', 'signature'));
    await pressControl(/tap to sign/);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.getByLabelText('Signing area')).toBeVisible();
  });
}

test('a report submitted offline is read-only', async () => {
  const { backend } = await openDraft(NOTES);
  await setConnected(backend, false);
  await typeAnswer('Notes', 'valve');
  await submitDraft();

  await relaunchOnMyReports(backend);
  await pressControl(/Queued/);

  expect(screen.getByText('valve')).toBeVisible();
  expect(screen.queryByDisplayValue('valve')).toBeNull();
});

test('Mark done is offered after Submit', async () => {
  const { appointment } = await openDraft(NOTES);
  await submitDraft();
  expect(appointment.status).toBe('planned');

  await pressControl('Mark done');
  expect(screen.getByText('How did the visit end?')).toBeOnTheScreen();
  await pressControl('Mark done');

  expect(appointment.status).toBe('done');
});

test('a refused report can be edited and sent again', async () => {
  const { backend } = await openDraft(NOTES);
  backend.failRequests('invalid_input', { endpoint: reportsApi.submit, count: 1 });
  await submitDraft();

  await pressControl('Back');
  await pressControl('Back');
  await pressControl('1 report needs attention');
  await pressControl(/Needs attention/);
  await typeAnswer('Notes', 'valve');
  await submitDraft();

  expect(backend.state.reports).toMatchObject([{ values: { notes: 'valve' } }]);
});

test('Back returns from Alerts to the open draft', async () => {
  await openDraft(NOTES);
  await pressControl(/^Alerts/);

  await pressControl('Back');

  expect(screen.getByLabelText('Notes')).toBeVisible();
});

test('a draft is discarded after a confirmation', async () => {
  const { backend } = await openDraft(NOTES);

  await pressControl('Discard draft');
  await pressControl('Discard');
  await relaunchOnMyReports(backend);

  expect(screen.getByText('No reports yet')).toBeVisible();
});

test('a report known to phone and server is listed once', async () => {
  const { backend } = await openDraft(NOTES);
  await submitDraft();

  await relaunchOnMyReports(backend);

  expect(screen.getAllByRole('button', { name: /Boiler service/ })).toHaveLength(1);
});

test('reports older than the stored page are loaded on request', async () => {
  const { backend } = await openDraft(NOTES);
  await submitDraft();
  const { reports } = backend.state;
  while (reports.length < 60) {
    reports.push({ ...reports[0], id: randomUUID(), localId: randomUUID() });
  }
  await relaunchOnMyReports(backend);

  await pressControl('Show older reports');

  expect(screen.getByText('60')).toBeVisible();
});
