import { reportsApi } from '@crewdocket/domain/api/reports';
import { screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { expoSharing } from '@/services/implementations/phone/expoSharing';
import { buildField } from '@/test/support/templateFields';

import {
  emptyDirectory,
  File,
  listFileUris,
  moveContainer,
  Paths,
  UploadType,
} from './doubles/fileSystem';
import { media, readImage, resetMedia } from './doubles/photoModules';
import { closeApp, launchApp } from './support/app';
import { flushPendingWork, pressControl, setConnected } from './support/interactions';
import { openDraft, relaunchOnMyReports, submitDraft, typeAnswer } from './support/reportForm';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let backend;

beforeEach(async () => {
  resetMedia();
  ({ backend } = await openDraft(buildField('Notes'), buildField('Photos', 'photo')));
});

function buildImage(scene) {
  return { format: 'jpeg', width: 800, height: 600, scene };
}

function countThumbnails() {
  return screen.queryAllByRole('button', { name: /^Photo \d of/ }).length;
}

async function takePhoto() {
  await pressControl('Camera');
  await pressControl('Take photo');
  await pressControl('Done');
}

test('the camera stays open for the next photo', async () => {
  await pressControl('Camera');

  await pressControl('Take photo');

  expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

test('Done straight after the shutter does not lose the photo', async () => {
  let endExposure;
  media.exposure = new Promise((resolve) => (endExposure = resolve));
  await takePhoto();

  endExposure();
  await flushPendingWork();

  expect(countThumbnails()).toBe(1);
});

test('a rotated HEIC photo is stored as an upright JPEG of 1200 × 1600', async () => {
  media.selectedImages = [{ format: 'heic', width: 4000, height: 3000, orientation: 6 }];

  await pressControl('Gallery');

  const [uri] = listFileUris(Paths.document);
  expect(await readImage(uri)).toEqual({ format: 'jpeg', width: 1200, height: 1600 });
});

test.each([
  ['the cache is emptied', () => emptyDirectory(Paths.cache)],
  ['the documents directory moves', moveContainer],
])('a photo submitted offline uploads after %s', async (_description, changeDisk) => {
  await setConnected(backend, false);
  await takePhoto();
  await submitDraft();

  changeDisk();
  await relaunchOnMyReports(backend);
  await setConnected(backend, true);

  expect(backend.state.reports[0].photoUrls).toHaveLength(1);
});

test('a field takes at most five photos', async () => {
  media.selectedImages = [1, 2, 3, 4, 5, 6].map(buildImage);

  await pressControl('Gallery');

  expect(countThumbnails()).toBe(5);
  expect(screen.queryByRole('button', { name: 'Camera' })).toBeNull();
  expect(screen.getByText('A field holds 5 photos. The others were not added.')).toBeVisible();
});

test('a photo picked twice is added once', async () => {
  await pressControl('Gallery');
  await pressControl('Gallery');

  expect(countThumbnails()).toBe(1);
});

test('an unreadable image does not prevent the others from being added', async () => {
  media.selectedImages = [{ format: 'corrupt' }, buildImage('boiler')];

  await pressControl('Gallery');

  expect(countThumbnails()).toBe(1);
  expect(screen.getByText(/A photo could not be added/)).toBeVisible();
});

test('a photo is removed after a confirmation', async () => {
  await takePhoto();

  await pressControl('Photo 1 of 1');
  await pressControl('Remove photo');
  await pressControl('Yes, remove it');

  expect(countThumbnails()).toBe(0);
});

test('a denied camera permission is explained and the field stays empty', async () => {
  media.isPermissionGranted = false;

  await pressControl('Camera');

  expect(screen.getByText(/Allow it in Settings/)).toBeVisible();
  expect(countThumbnails()).toBe(0);
});

test('the gallery needs no permission', async () => {
  media.isPermissionGranted = false;

  await pressControl('Gallery');

  expect(countThumbnails()).toBe(1);
});

test.each([
  ['transparent', [0, 0, 0, 0], [255, 255, 255, 255]],
  ['translucent', [255, 0, 0, 102], [255, 153, 153, 255]],
  ['opaque', [10, 20, 30, 255], [10, 20, 30, 255]],
])(
  'a PNG that is %s is stored as it looks on white',
  async (_description, color, expectedColor) => {
    media.selectedImages = [{ format: 'png', width: 40, height: 30, color }];

    await pressControl('Gallery');

    const [uri] = listFileUris(Paths.document);
    expect(await readImage(uri)).toMatchObject({ format: 'jpeg', color: expectedColor });
  },
);

test('no original stays in the cache, not even an unreadable one', async () => {
  media.selectedImages = [{ format: 'corrupt' }, buildImage('boiler')];

  await takePhoto();
  await pressControl('Gallery');

  expect(listFileUris(Paths.cache)).toEqual([]);
});

describe('after Submit, while no upload has finished', () => {
  let upload;

  beforeEach(async () => {
    media.selectedImages = [1, 2, 3].map(buildImage);
    await pressControl('Gallery');
    upload = jest.spyOn(File.prototype, 'upload').mockReturnValue(new Promise(jest.fn()));
    await submitDraft();
  });

  afterEach(() => upload.mockRestore());

  test("every photo is with the system's background upload", () => {
    const expectedOptions = { sessionType: 'background', uploadType: UploadType.MULTIPART };

    expect(upload.mock.calls.map(([, options]) => options)).toMatchObject(
      Array(3).fill(expectedOptions),
    );
  });

  test('the report says whether the app must stay open', () => {
    const advice = Platform.OS === 'ios' ? /when you put the phone away/ : /Keep the app open/;

    expect(screen.getByText(advice)).toBeVisible();
  });
});

if (Platform.OS === 'android') {
  test('a kill behind the picker leaves the draft whole and the photo in its field', async () => {
    await typeAnswer('Notes', 'valve');
    media.isKilledBehindPicker = true;
    await pressControl('Gallery');

    closeApp();
    await launchApp(backend);

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('valve');
    expect(countThumbnails()).toBe(1);
  });

  test('after a low-memory kill behind the picker, the field says to pick again', async () => {
    media.isKilledBehindPicker = true;
    await pressControl('Gallery');
    media.pendingResult = null;

    closeApp();
    await launchApp(backend);

    expect(screen.getByText(/Choose them again/)).toBeVisible();
  });
}

test('My reports shows how many photos were sent', async () => {
  media.selectedImages = [1, 2, 3].map(buildImage);
  await pressControl('Gallery');
  backend.failRequests('unreachable', { endpoint: reportsApi.uploadPhoto, count: 1 });
  await submitDraft();

  backend.failRequests('unreachable', { endpoint: reportsApi.uploadPhoto });
  await relaunchOnMyReports(backend);

  expect(screen.getByText('2 of 3 photos sent')).toBeVisible();
});

test('a photo whose file is gone can be left out', async () => {
  await takePhoto();
  emptyDirectory(Paths.document);
  await submitDraft();

  await pressControl('Leave them out');
  await pressControl('Stop sending');
  await relaunchOnMyReports(backend);

  expect(screen.getByText('Submitted')).toBeVisible();
  expect(backend.state.reports).toMatchObject([
    { missingPhotos: [], lostPhotos: [expect.any(String)] },
  ]);
});

test('sharing a PDF again replaces its file', async () => {
  await expoSharing.sharePdf(new Blob(['first']), 'Report-1.pdf');
  await expoSharing.sharePdf(new Blob(['second']), 'Report-1.pdf');

  const [uri] = shareAsync.mock.lastCall;
  expect(Buffer.from(await new File(uri).bytes()).toString()).toBe('second');
});

test('a shared PDF is deleted at the next launch', async () => {
  await expoSharing.sharePdf(new Blob(['%PDF']), 'Report-1.pdf');

  await relaunchOnMyReports(backend);

  expect(listFileUris(Paths.cache)).toEqual([]);
});

test('a shared PDF is deleted at sign-out', async () => {
  closeApp();
  await launchApp(backend, '/settings');
  await expoSharing.sharePdf(new Blob(['%PDF']), 'Report-1.pdf');

  await pressControl('Sign out');
  await pressControl(/^Sign out/);

  expect(listFileUris(Paths.cache)).toEqual([]);
});
