import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { buildField } from '@/test/support/templateFields';
import { TEST_START } from '@/test/support/testClock';

import { createTestCompany, launchSignedInApp } from './support/app';
import { pressControl, setAppState } from './support/interactions';
import { openDraft, sendPadTouch, signDraft, submitDraft, typeAnswer } from './support/reportForm';

const NOTES = buildField('Notes');
const SIGNATURE = buildField('Signature', 'signature');

test('Submit asks first, and names what is empty', async () => {
  const { backend } = await openDraft(NOTES, SIGNATURE);

  await pressControl('Submit');

  expect(screen.getByText(/Still empty: Signature · Notes/)).toBeVisible();
  expect(backend.state.reports).toEqual([]);
});

test('the text of a hidden field is back when it is shown again', async () => {
  await openDraft(buildField('Safe', 'bool'), {
    ...NOTES,
    condition: { key: 'safe', answers: [false] },
  });
  await pressControl('No', 'radio');
  await typeAnswer('Notes', 'capped');

  await pressControl('Yes', 'radio');
  expect(screen.queryByLabelText('Notes')).toBeNull();
  await pressControl('No', 'radio');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('capped');
});

test('a reading outside its normal range is flagged as it is typed', async () => {
  await openDraft(buildField('CO', 'number', { unit: 'ppm', normalMax: 200 }));

  await typeAnswer('CO', '450');

  expect(screen.getByText('Normal is up to 200 ppm.')).toBeVisible();
});

test('rows are added one after another', async () => {
  const { backend } = await openDraft(
    buildField('Parts', 'table', { columns: [buildField('Count', 'number')] }),
  );

  await pressControl('Add a row');
  await typeAnswer('Count', '1');
  await pressControl('Add another');
  await typeAnswer('Count', '2,5');
  await pressControl('Done');
  await submitDraft();

  expect(backend.state.reports[0].values).toEqual({ parts: [{ count: 1 }, { count: 2.5 }] });
});

describe('signing', () => {
  beforeEach(async () => {
    await openDraft(NOTES, SIGNATURE);
    await typeAnswer('Notes', 'valve');
  });

  test('shows the answers above the signature', async () => {
    await pressControl(/tap to sign/);

    expect(screen.getByText('valve')).toBeVisible();
  });

  test('takes no dot', async () => {
    await pressControl(/tap to sign/);
    sendPadTouch('onResponderGrant', 10);
    sendPadTouch('onResponderRelease', 10);

    await pressControl('Done');

    expect(screen.getByText(/A dot is not a signature/)).toBeVisible();
  });

  test.each([
    ['Keep as signed', 'valve', /signed, tap to change/],
    ['Clear signature', 'valves', /tap to sign/],
  ])('and then typing asks, and "%s" leaves "%s"', async (choice, text, signatureName) => {
    await signDraft();

    await typeAnswer('Notes', 'valves');
    await pressControl(choice);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(text);
    expect(screen.getByRole('button', { name: signatureName })).toBeVisible();
  });
});

test('a screen reader cannot add a photo to a signed report without the question', async () => {
  await openDraft(buildField('Photos', 'photo'), SIGNATURE);

  await signDraft();

  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  await pressControl('Change the signed answer to “Photos”');
  await pressControl('Clear signature');
  expect(screen.getByRole('button', { name: 'Camera' })).toBeVisible();
});

test('a draft says when its appointment was given another template', async () => {
  const { backend, manager, user } = createTestCompany();
  const { namedTemplateId } = manager.saveTemplate([NOTES], randomUUID());
  const appointment = manager.createAppointment([user], { namedTemplateId });
  await launchSignedInApp(backend, user, `/appointments/${appointment.id}`);
  await pressControl('Fill report');
  await typeAnswer('Notes', 'valve');
  expect(screen.queryByText(/To fill in the other form instead/)).toBeNull();

  appointment.namedTemplateId = manager.saveTemplate([SIGNATURE], randomUUID()).namedTemplateId;
  await setAppState('active');

  expect(screen.getByText(/To fill in the other form instead/)).toBeVisible();
});

test("last time's text is copied by a tap, and not before", async () => {
  const { backend, appointment } = await openDraft(NOTES);
  backend.state.earlierReports.push({
    id: randomUUID(),
    namedTemplateId: randomUUID(),
    number: 7,
    title: 'Service',
    authorName: 'Sara Conti',
    submittedAt: TEST_START,
    neededAt: TEST_START,
    appointmentIds: [appointment.id],
    fields: [NOTES],
    values: { notes: 'CL24-19' },
  });
  await setAppState('active');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');

  await pressControl('Last time: CL24-19');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('CL24-19');
});

test('after a cancellation, the alert and the draft say that the draft is kept', async () => {
  const { backend, appointment } = await openDraft(NOTES);
  await typeAnswer('Notes', 'valve');

  backend.manager.cancelAppointment(appointment);
  await setAppState('active');

  expect(screen.getByText(/Your draft is kept in My reports/)).toBeVisible();
  expect(screen.getByText(/you can still submit it/)).toBeVisible();
});

test('Mark done with a template that the app cannot read asks for an update', async () => {
  const { backend, manager, user } = createTestCompany();
  const { namedTemplateId } = manager.saveTemplate([buildField('Scan', 'hologram')], randomUUID());
  const { id } = manager.createAppointment([user], { namedTemplateId, status: 'in_progress' });
  await launchSignedInApp(backend, user, `/appointments/${id}`);

  await pressControl('Mark done');

  expect(screen.getByText('Update the app to fill in this report.')).toBeVisible();
});
