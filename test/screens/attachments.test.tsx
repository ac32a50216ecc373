import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createPdfBlob } from '@/test/support/attachments';
import { TEST_START } from '@/test/support/testClock';

import { device } from './doubles/device';
import { File, moveContainer } from './doubles/fileSystem';
import { createTestCompany, launchSignedInApp } from './support/app';
import { pressControl, setConnected } from './support/interactions';

const CONTENT = createPdfBlob();
const ATTACHMENT = {
  id: randomUUID(),
  name: 'Plant room #2.pdf',
  contentType: 'application/pdf',
  byteCount: CONTENT.size,
  createdAt: TEST_START,
  content: CONTENT,
};

async function openAppointmentWithFile() {
  const { backend, manager, user } = createTestCompany();
  const { id } = manager.createAppointment([user], { attachments: [ATTACHMENT] });
  await launchSignedInApp(backend, user, `/appointments/${id}`);
  return backend;
}

function getViewedUri() {
  return Platform.OS === 'ios'
    ? screen.UNSAFE_getByType('WebView').props.source.uri
    : device.startedActivities[0].data.replace('content:', 'file:');
}

test('a file opens with no signal, also after an update has moved the app', async () => {
  await setConnected(await openAppointmentWithFile(), false);
  moveContainer();

  await pressControl(/On this phone/);

  const uri = getViewedUri();
  expect(new File(uri).name).toBe('Plant-room-2.pdf');
  expect(await new File(uri).text()).toBe(await CONTENT.text());
});

if (Platform.OS === 'android') {
  test('a phone without a viewer says so', async () => {
    await openAppointmentWithFile();
    device.hasDocumentViewer = false;

    await pressControl(/Plant room/);

    expect(screen.getByText(/No app on this phone can open this file/)).toBeOnTheScreen();
  });
}

test('a return visit shows its note, and leads to the previous visit', async () => {
  const { backend, manager, user } = createTestCompany();
  const note = { id: randomUUID(), reason: 'return_visit', createdAt: TEST_START };
  const returnVisit = {
    sourceAppointment: manager.createAppointment([user], { title: 'First look' }),
    followUpNotes: [{ ...note, authorName: 'Sara Conti', text: 'New fan needed' }],
  };
  const { id } = manager.createAppointment([user], { returnVisit });
  await launchSignedInApp(backend, user, `/appointments/${id}`);
  expect(screen.getByText('New fan needed')).toBeOnTheScreen();

  await pressControl('Open the previous visit');

  expect(screen.getByRole('heading', { name: 'First look' })).toBeOnTheScreen();
});
